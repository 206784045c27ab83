export { NewProblemScreen as default } from '@/features/problems/form/NewProblemScreen';
