export { PhotosPage as default } from '@/components/features/profile/PhotosPage';
