export { SignInPage as default } from '@/components/features/identity/SignInPage';
