export { InvitationPage as default } from '@/components/features/staff/InvitationPage';
