export { NamePage as default } from '@/components/features/identity/NamePage';
