export { NewProductPage as default } from '@/components/features/products/editor/ProductEditorPage';
