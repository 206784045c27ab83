export { StillUpScreen as default } from '@/features/problems/reset/StillUpScreen';
