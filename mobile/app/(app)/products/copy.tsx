export { CopyCataloguePage as default } from '@/components/features/products/bulk/CopyCataloguePage';
