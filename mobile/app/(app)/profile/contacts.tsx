export { ContactsPage as default } from '@/components/features/profile/ContactsPage';
