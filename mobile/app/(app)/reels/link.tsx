export { ReelLinkPage as default } from '@/components/features/reels/ReelLinkPage';
