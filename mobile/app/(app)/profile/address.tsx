export { AddressPage as default } from '@/components/features/profile/AddressPage';
