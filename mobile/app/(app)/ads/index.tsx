export { AdsPage as default } from '@/components/features/ads/AdsPage';
