export { HolidaysPage as default } from '@/components/features/profile/HolidaysPage';
