export { ViewsScreen as default } from '@/features/problems/views/ViewsScreen';
