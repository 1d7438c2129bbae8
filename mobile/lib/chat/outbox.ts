import type { ChatMessage } from '@rumfa/contract/chat/schemas';
import { mediaEndpoints } from '@rumfa/contract/media/endpoints';

import type { RequestResult } from '@/lib/backend/request-errors';
import { api } from '@/lib/store/api';
import { deleteDraft, saveDraft } from '@/lib/store/drafts-slice';
import type { AppThunk } from '@/lib/store/store-hooks';
import { uploadFile } from '@/lib/store/upload-file';

import { sendChatMessage, type ThreadKey } from './chat-requests';

/** A message from the press on Send until it appears in the thread's fetched messages. */
export interface OutgoingMessage {
  id: string;
  text: string;
  createdAt: string;
  /** The local file of the attached photo. */
  photoUri?: string;
  /** From 0 to 1. */
  uploadProgress?: number;
  /** Set after the upload, so that a retry does not repeat it. */
  imageUrl?: string;
  /** Set by the server's acknowledgement. */
  sequence?: number;
}

interface OutboxKey extends ThreadKey {
  userId: string;
}

/** The outbox is stored as a draft, so it survives navigation and restarts. */
export function getOutboxDraftKey(threadId: string): string {
  return `chat-outbox:${threadId}`;
}

export function updateOutbox(
  { userId, threadId }: OutboxKey,
  update: (messages: OutgoingMessage[]) => OutgoingMessage[],
): AppThunk {
  return (dispatch, getState) => {
    const key = getOutboxDraftKey(threadId);
    const storedMessages = getState().drafts.draftsByUserId[userId]?.[key] ?? [];
    const value = update(storedMessages as OutgoingMessage[]);
    dispatch(value.length > 0 ? saveDraft({ userId, key, value }) : deleteDraft({ userId, key }));
  };
}

function deliverMessage(
  key: OutboxKey,
  message: OutgoingMessage,
): AppThunk<Promise<RequestResult<ChatMessage>>> {
  return async (dispatch) => {
    function updateMessage(changes: Partial<OutgoingMessage>): void {
      dispatch(
        updateOutbox(key, (messages) =>
          messages.map((stored) => (stored.id === message.id ? { ...stored, ...changes } : stored)),
        ),
      );
    }

    let { imageUrl } = message;
    if (message.photoUri && !imageUrl) {
      const upload = await dispatch(
        uploadFile(
          mediaEndpoints.mediaUpload,
          { query: { kind: 'private_photo' } },
          {
            fileUri: message.photoUri,
            // Never aborted: the upload continues after the user leaves the page.
            signal: new AbortController().signal,
            onProgress: (uploadProgress) => updateMessage({ uploadProgress }),
          },
        ),
      );
      if (upload.error) return upload;
      imageUrl = upload.data?.url;
      updateMessage({ imageUrl });
    }

    const result = await dispatch(
      sendChatMessage(key, { id: message.id, text: message.text, imageUrl }),
    );
    if (result.data) updateMessage({ sequence: result.data.sequence });
    return result;
  };
}

/**
 * Initiate it with the message's id as `fixedCacheKey`. Its status is not persisted, so a message
 * that was in flight at a restart reads as not sent.
 */
export const { chatMessageDelivery } = api.injectEndpoints({
  overrideExisting: true,
  endpoints: (build) => ({
    chatMessageDelivery: build.mutation<ChatMessage, { key: OutboxKey; message: OutgoingMessage }>({
      query: ({ key, message }) => deliverMessage(key, message),
      invalidatesTags: ['chat'],
    }),
  }),
}).endpoints;
