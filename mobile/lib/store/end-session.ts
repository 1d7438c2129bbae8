import { identityEndpoints } from '@rumfa/contract/identity/endpoints';

import { api } from './api';
import { deleteAllDrafts } from './drafts-slice';
import { clearSession } from './session-slice';
import type { AppThunk } from './store-hooks';

/** Deletes the token and all cached responses. Drafts stay for the same user's next session. */
export function endSession(): AppThunk {
  return (dispatch) => {
    dispatch(clearSession());
    dispatch(api.util.resetApiState());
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
