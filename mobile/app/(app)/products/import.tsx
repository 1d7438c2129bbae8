export { ImportPage as default } from '@/components/features/products/bulk/ImportPage';
