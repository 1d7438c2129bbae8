export { InviteMemberPage as default } from '@/components/features/staff/InviteMemberPage';
