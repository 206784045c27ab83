export { MergeScreen as default } from '@/features/problems/page/MergeScreen';
