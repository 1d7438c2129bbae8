export { CreateBusinessPage as default } from '@/components/features/businesses/CreateBusinessPage';
