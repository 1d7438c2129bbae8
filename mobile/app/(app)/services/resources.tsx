export { ResourcesPage as default } from '@/components/features/services/ResourcesPage';
