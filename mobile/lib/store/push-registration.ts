import { notificationEndpoints } from '@rumfa/contract/notifications/endpoints';

import type { PushGateway } from '@/lib/ports/notifications';

import { sendRequest } from './send-request';
import type { AppThunk } from './store-hooks';

/** Push only supplements the socket and polling, so the user is not shown its failures. */
function logGatewayError(error: unknown): void {
  console.warn('A PushGateway call failed.', error);
}

export function registerDevice(push: PushGateway, sessionToken: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { data } = await dispatch(
      sendRequest(({ backend }) =>
        backend.callEndpoint(notificationEndpoints.deviceTokenIssue, {}, sessionToken),
      ),
    );
    if (data && getState().session.token === sessionToken)
      await push.register(data.deviceToken).catch(logGatewayError);
  };
}

/** Android also unmounts the app when it destroys the activity, and pushes must continue then. */
export function unregisterDeviceIfSignedOut(push: PushGateway, sessionToken: string): AppThunk {
  return (_dispatch, getState) => {
    if (getState().session.token !== sessionToken) push.unregister().catch(logGatewayError);
  };
}
