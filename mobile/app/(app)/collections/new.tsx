export { NewCollectionPage as default } from '@/components/features/collections/NewCollectionPage';
