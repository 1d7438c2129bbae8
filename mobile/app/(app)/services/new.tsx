export { ServiceEditorPage as default } from '@/components/features/services/ServiceEditorPage';
