export { EditGymScreen as default } from '@/features/gyms/GymScreens';
