export { ReviewsPage as default } from '@/components/features/reviews/ReviewsPage';
