export { NewSystemScreen as default } from '@/features/grading/NewSystemScreen';
