export { QrCodePage as default } from '@/components/features/public-pages/QrCodePage';
