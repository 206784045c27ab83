export { GymListScreen as default } from '@/features/gyms/GymListScreen';
