export { ProblemsScreen as default } from '@/features/problems/list/ProblemsScreen';
