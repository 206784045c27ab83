export { EditProblemScreen as default } from '@/features/problems/form/EditProblemScreen';
