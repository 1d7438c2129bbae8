import { deleteDraft, saveDraft } from '@/lib/store/drafts-slice';
import { useAppDispatch, useAppSelector } from '@/lib/store/store-hooks';

import { useAccount } from './use-workplace';

interface Draft<Value> {
  value: Value | undefined;
  saveValue(value: Value): void;
  deleteValue(): void;
}

/** The signed-in user's persisted draft under `key`. `Value` must be JSON-serializable. */
export function useDraft<Value>(key: string): Draft<Value> {
  const dispatch = useAppDispatch();
  const userId = useAccount().user.id;
  const value = useAppSelector((state) => state.drafts.draftsByUserId[userId]?.[key]);

  return {
    value: value as Value | undefined,
    // The store freezes what it holds, and react-hook-form mutates its values in place.
    saveValue: (newValue) => dispatch(saveDraft({ userId, key, value: structuredClone(newValue) })),
    deleteValue: () => dispatch(deleteDraft({ userId, key })),
  };
}
