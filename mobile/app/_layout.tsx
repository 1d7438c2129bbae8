export { CrashPage as ErrorBoundary } from '@/components/features/shell/CrashPage';
export { RootLayout as default } from '@/components/features/shell/RootLayout';
