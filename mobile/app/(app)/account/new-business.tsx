export { AddBusinessPage as default } from '@/components/features/businesses/AddBusinessPage';
