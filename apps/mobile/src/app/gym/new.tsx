export { NewGymScreen as default } from '@/features/gyms/GymScreens';
