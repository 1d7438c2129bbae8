export { HoursPage as default } from '@/components/features/profile/HoursPage';
