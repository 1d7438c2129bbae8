export { BusinessDetailsPage as default } from '@/components/features/profile/BusinessDetailsPage';
