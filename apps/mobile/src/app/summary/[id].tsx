export { SummaryScreen as default } from '@/features/history/SummaryScreen';
