import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  token: string | null;
  userId: string | null;
  /** The branch selected on this device. When null, the account's last branch is used. */
  branchId: string | null;
}

const initialState: SessionState = { token: null, userId: null, branchId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, { payload }: PayloadAction<{ token: string; userId: string }>) => ({
      ...payload,
      branchId: null,
    }),
    clearSession: () => initialState,
    setBranchId(state, { payload }: PayloadAction<string>) {
      state.branchId = payload;
    },
  },
});

export const { startSession, clearSession, setBranchId } = sessionSlice.actions;
