export { OrdersPage as default } from '@/components/features/orders/OrdersPage';
