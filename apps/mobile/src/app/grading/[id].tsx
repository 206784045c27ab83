export { EditSystemScreen as default } from '@/features/grading/EditSystemScreen';
