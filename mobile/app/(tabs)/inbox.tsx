export { InboxPage as default } from '@/components/features/chat/InboxPage';
