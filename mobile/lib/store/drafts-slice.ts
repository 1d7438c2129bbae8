import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface DraftsState {
  /** Keyed by user, so that drafts left by an expired session return only to their author. */
  draftsByUserId: Record<string, Record<string, unknown>>;
}

interface DraftId {
  userId: string;
  key: string;
}

const initialState: DraftsState = { draftsByUserId: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    saveDraft({ draftsByUserId }, { payload }: PayloadAction<DraftId & { value: unknown }>) {
      draftsByUserId[payload.userId] = {
        ...draftsByUserId[payload.userId],
        [payload.key]: payload.value,
      };
    },
    deleteDraft({ draftsByUserId }, { payload }: PayloadAction<DraftId>) {
      delete draftsByUserId[payload.userId]?.[payload.key];
    },
    deleteAllDrafts: () => initialState,
  },
});

export const { saveDraft, deleteDraft, deleteAllDrafts } = draftsSlice.actions;
