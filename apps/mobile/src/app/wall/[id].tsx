export { WallPhotoScreen as default } from '@/features/photos/WallPhotoScreen';
