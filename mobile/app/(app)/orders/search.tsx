export { OrderSearchPage as default } from '@/components/features/orders/OrderSearchPage';
