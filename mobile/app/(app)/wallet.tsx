export { WalletPage as default } from '@/components/features/wallet/WalletPage';
