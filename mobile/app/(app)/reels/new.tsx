export { ReelEditorPage as default } from '@/components/features/reels/ReelEditorPage';
