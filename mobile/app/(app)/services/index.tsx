export { ServicesPage as default } from '@/components/features/services/ServicesPage';
