export { RestoreFileScreen as default } from '@/features/data/ImportScreen';
