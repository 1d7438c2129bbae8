import { deleteDraft, saveDraft } from '@/lib/store/drafts-slice';
import { useAppDispatch, useAppSelector } from '@/lib/store/store-hooks';

import { useAccount } from './use-workplace';

interface Draft<Value> {
  value: Value | undefined;
  saveValue(value: Value): void;
  deleteValue(): void;
}

export interface DraftGroup<Value> {
  /** The keys do not include the group's prefix. */
  draftsByKey: Record<string, Value>;
  saveDraft(key: string, value: Value): void;
  deleteDraft(key: string): void;
}

/** The signed-in user's persisted drafts under `keyPrefix`. `Value` must be JSON-serializable. */
export function useDraftGroup<Value>(keyPrefix: string): DraftGroup<Value> {
  const dispatch = useAppDispatch();
  const userId = useAccount().user.id;
  const userDrafts = useAppSelector((state) => state.drafts.draftsByUserId[userId]);
  const entries = Object.entries(userDrafts ?? {})
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([key, value]) => [key.slice(keyPrefix.length), value]);

  return {
    draftsByKey: Object.fromEntries(entries),
    // The store freezes what it holds, and react-hook-form mutates its values in place.
    saveDraft: (key, value) =>
      dispatch(saveDraft({ userId, key: keyPrefix + key, value: structuredClone(value) })),
    deleteDraft: (key) => dispatch(deleteDraft({ userId, key: keyPrefix + key })),
  };
}

/** The signed-in user's persisted draft under `key`. */
export function useDraft<Value>(key: string): Draft<Value> {
  const { draftsByKey, saveDraft: saveByKey, deleteDraft: deleteByKey } = useDraftGroup<Value>('');
  return {
    value: draftsByKey[key],
    saveValue: (value) => saveByKey(key, value),
    deleteValue: () => deleteByKey(key),
  };
}
