import { useAppSelector } from '@/lib/store/store-hooks';

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connection.isOnline);
}
