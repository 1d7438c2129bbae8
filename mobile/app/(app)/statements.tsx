export { StatementPage as default } from '@/components/features/wallet/StatementPage';
