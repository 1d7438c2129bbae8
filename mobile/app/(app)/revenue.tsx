export { RevenuePage as default } from '@/components/features/reports/RevenuePage';
