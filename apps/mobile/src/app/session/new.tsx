export { NewSessionScreen as default } from '@/features/history/NewSessionScreen';
