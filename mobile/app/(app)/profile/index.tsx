export { ProfilePage as default } from '@/components/features/profile/ProfilePage';
