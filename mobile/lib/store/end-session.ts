import { identityEndpoints } from '@rumfa/contract/identity/endpoints';

import { api } from './api';
import { deleteAllDrafts } from './drafts-slice';
import { clearSession } from './session-slice';
import type { AppThunk } from './store-hooks';

/** Deletes the token, cached responses and shown notifications. Drafts stay for the same user. */
export function endSession(): AppThunk {
  return (dispatch, _getState, { notifications }) => {
    dispatch(clearSession());
    dispatch(api.util.resetApiState());
    void notifications.dismissAllNotifications();
  };
}

/** Also deletes drafts. Does not wait for the server, so that it works offline. */
export function signOut(): AppThunk {
  return (dispatch, getState, { backend, localFiles }) => {
    const { token } = getState().session;
    dispatch(endSession());
    dispatch(deleteAllDrafts());
    void Promise.allSettled([
      backend.callEndpoint(identityEndpoints.sessionEnd, { body: { everywhere: false } }, token),
      localFiles.deleteDraftFiles(),
    ]);
  };
}
