export { HomePage as default } from '@/components/features/home/HomePage';
