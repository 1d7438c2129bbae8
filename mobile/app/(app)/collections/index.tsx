export { CollectionsPage as default } from '@/components/features/collections/CollectionsPage';
