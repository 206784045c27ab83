export { WallResetScreen as default } from '@/features/problems/reset/WallResetScreen';
