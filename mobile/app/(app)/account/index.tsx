export { AccountPage as default } from '@/components/features/account/AccountPage';
