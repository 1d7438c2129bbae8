export { ProductsPage as default } from '@/components/features/products/ProductsPage';
