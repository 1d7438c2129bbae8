export { NotificationsPage as default } from '@/components/features/notifications/NotificationsPage';
