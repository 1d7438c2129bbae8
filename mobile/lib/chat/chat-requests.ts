import { chatEndpoints } from '@rumfa/contract/chat/endpoints';
import { chatRead, chatSend } from '@rumfa/contract/chat/events';
import type { ChatMessage, NewMessage } from '@rumfa/contract/chat/schemas';
import type { AnswerOf, Endpoint, InputOf } from '@rumfa/contract/core/endpoint';
import type { ClientEvent } from '@rumfa/contract/core/events';
import { Refusal } from '@rumfa/contract/core/refusal';

import { NO_RESPONSE_STATUS, type RequestResult } from '@/lib/backend/request-errors';
import { api } from '@/lib/store/api';
import { sendRequest } from '@/lib/store/send-request';
import type { AppThunk } from '@/lib/store/store-hooks';

export interface ThreadKey {
  branchId: string;
  threadId: string;
}

/**
 * Emits `event`, and calls the equivalent `endpoint` when no acknowledgement arrives. Both are
 * idempotent. Only a failure of the second attempt marks the app as offline.
 */
function emitWithRestFallback<E extends Endpoint>(
  event: ClientEvent,
  endpoint: E,
  input: InputOf<E> & ThreadKey & { body: object },
): AppThunk<Promise<RequestResult<AnswerOf<E>>>> {
  const { branchId, threadId, body } = input;
  return sendRequest(async ({ realtime, backend }, token) => {
    try {
      return (await realtime.emitEvent(event.name, { branchId, threadId, ...body })) as AnswerOf<E>;
    } catch (error) {
      const isUnacknowledged = error instanceof Refusal && error.status === NO_RESPONSE_STATUS;
      if (!isUnacknowledged) throw error;
      return backend.callEndpoint(endpoint, input, token);
    }
  });
}

export function sendChatMessage(
  { branchId, threadId }: ThreadKey,
  body: NewMessage,
): AppThunk<Promise<RequestResult<ChatMessage>>> {
  return emitWithRestFallback(chatSend, chatEndpoints.chatMessageSend, {
    branchId,
    threadId,
    body,
  });
}

export function markThreadRead(
  { branchId, threadId }: ThreadKey,
  sequence: number,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(
      emitWithRestFallback(chatRead, chatEndpoints.chatThreadMarkRead, {
        branchId,
        threadId,
        body: { sequence },
      }),
    );
    if (!error) dispatch(api.util.invalidateTags(['chat', 'notification']));
  };
}
