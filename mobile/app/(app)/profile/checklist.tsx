export { ChecklistPage as default } from '@/components/features/profile/ChecklistPage';
