import { useNavigation } from 'expo-router';

import { navigateBack } from '@/lib/navigation';

/**
 * Returns a function that leaves the caller's page after a request. The router acts on the topmost
 * page, which may be an order opened meanwhile, so `leave` waits until this page is focused.
 */
export function useLeavePage(): (leave?: () => void) => void {
  const navigation = useNavigation();

  return (leave = navigateBack) => {
    if (navigation.isFocused()) return leave();
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      leave();
    });
  };
}
