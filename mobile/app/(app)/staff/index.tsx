export { StaffPage as default } from '@/components/features/staff/StaffPage';
