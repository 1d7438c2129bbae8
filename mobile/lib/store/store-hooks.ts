import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import type { Ports } from '@/lib/ports/ports';

import type { ConnectionState } from './connection-slice';
import type { DraftsState } from './drafts-slice';
import type { OfflineCacheState } from './offline-cache-slice';
import type { PreferencesState } from './preferences-slice';
import type { SessionState } from './session-slice';

export interface RootState {
  session: SessionState;
  connection: ConnectionState;
  offlineCache: OfflineCacheState;
  drafts: DraftsState;
  preferences: PreferencesState;
}

export type AppDispatch = ThunkDispatch<RootState, Ports, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Ports, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
