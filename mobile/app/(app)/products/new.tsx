export { ProductEditorPage as default } from '@/components/features/products/ProductEditorPage';
