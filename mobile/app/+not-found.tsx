export { NotFoundPage as default } from '@/components/features/shell/NotFoundPage';
