import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/lib/ports/notifications';

/** The state of each channel by which an update can reach the user. */
export interface ConnectionState {
  isOnline: boolean;
  isSocketConnected: boolean;
  notificationPermission: NotificationPermission;
}

const initialState: ConnectionState = {
  isOnline: true,
  isSocketConnected: false,
  notificationPermission: 'undetermined',
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    updateConnection(state, { payload }: PayloadAction<Partial<ConnectionState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { updateConnection } = connectionSlice.actions;
