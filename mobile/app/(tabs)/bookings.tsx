export { BookingsPage as default } from '@/components/features/bookings/calendar/BookingsPage';
