export { SignInLayout as default } from '@/components/features/identity/SignInLayout';
