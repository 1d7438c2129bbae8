export { ReelsPage as default } from '@/components/features/reels/ReelsPage';
