import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Settings of this device. They hold no personal data and outlive a sign-out. */
export interface PreferencesState {
  lastPrepMinutes: number;
  keepsScreenAwake: boolean;
  /** The server's clock minus the device's. Persisted, so that deadlines are right offline too. */
  clockOffsetMs: number;
}

const initialState: PreferencesState = {
  lastPrepMinutes: 20,
  keepsScreenAwake: true,
  clockOffsetMs: 0,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences(state, { payload }: PayloadAction<Partial<PreferencesState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { updatePreferences } = preferencesSlice.actions;
