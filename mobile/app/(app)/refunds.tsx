export { RefundsPage as default } from '@/components/features/refunds/RefundsPage';
