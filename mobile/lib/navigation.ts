import { router } from 'expo-router';

/** Goes to Home when the stack has no earlier page, as after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
