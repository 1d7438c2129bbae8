export { PayoutsPage as default } from '@/components/features/payouts/PayoutsPage';
