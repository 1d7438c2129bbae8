export { ReadinessPage as default } from '@/components/features/opening/ReadinessPage';
