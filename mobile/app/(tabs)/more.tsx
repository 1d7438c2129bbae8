export { MorePage as default } from '@/components/features/menu/MorePage';
