export { DeleteAccountPage as default } from '@/components/features/account/DeleteAccountPage';
