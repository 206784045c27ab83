export { ImportScreen as default } from '@/features/data/ImportScreen';
