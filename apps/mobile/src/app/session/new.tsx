export { EnterSessionScreen as default } from '@/features/history/enter/EnterSessionScreen';
