import { Refusal } from '@rumfa/contract/core/refusal';

import type { RequestResult } from '@/lib/backend/request-errors';
import type { Ports } from '@/lib/ports/ports';

import { updateConnection } from './connection-slice';
import { endSession } from './end-session';
import { updatePreferences } from './preferences-slice';
import type { AppThunk } from './store-hooks';

/** Smaller differences between measurements are network latency. */
const CLOCK_TOLERANCE_MS = 2000;

function syncClockOffset(): AppThunk {
  return (dispatch, getState, { backend }) => {
    const clockOffsetMs = backend.getClockOffsetMs();
    if (Math.abs(clockOffsetMs - getState().preferences.clockOffsetMs) > CLOCK_TOLERANCE_MS)
      dispatch(updatePreferences({ clockOffsetMs }));
  };
}

/** Runs `request` with the session token. Tracks whether the server is reachable and handles 401. */
export function sendRequest<Data>(
  request: (ports: Ports, token: string | null) => Promise<Data>,
): AppThunk<Promise<RequestResult<Data>>> {
  return async (dispatch, getState, ports) => {
    const { token } = getState().session;
    try {
      const data = await request(ports, token);
      dispatch(updateConnection({ isOnline: true }));
      dispatch(syncClockOffset());
      return { data };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === 'network_error' || error.code === 'timeout')
        dispatch(updateConnection({ isOnline: false }));
      const isCurrentSession = token !== null && token === getState().session.token;
      if (error.status === 401 && isCurrentSession) dispatch(endSession());
      return { error: { ...error.body, status: error.status } };
    }
  };
}
