export { ProblemScreen as default } from '@/features/problems/page/ProblemScreen';
