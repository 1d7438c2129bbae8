import type { ChatMessage, ChatThread } from '@rumfa/contract/chat/schemas';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';

import { useDraft } from '@/hooks/use-draft';
import { useAccount } from '@/hooks/use-workplace';
import {
  chatMessageDelivery,
  getOutboxDraftKey,
  type OutgoingMessage,
  updateOutbox,
} from '@/lib/chat/outbox';
import { usePorts } from '@/lib/ports/ports-context';
import { useAppDispatch } from '@/lib/store/store-hooks';
import { showToast } from '@/lib/toast';

interface Outbox {
  /** Newest first. */
  messages: OutgoingMessage[];
  addMessage(content: Pick<OutgoingMessage, 'text' | 'photoUri'>): void;
  sendMessage(message: OutgoingMessage): Promise<void>;
  removeMessage(message: OutgoingMessage): void;
}

/** An acknowledged message may be on an earlier page than those in `fetchedMessages`. */
function isFetched(
  { id, sequence = Infinity }: OutgoingMessage,
  fetchedMessages: ChatMessage[],
): boolean {
  return fetchedMessages.some((fetched) => fetched.id === id || fetched.sequence >= sequence);
}

/** The user's messages to `thread` that are not yet among `fetchedMessages`. */
export function useOutbox(thread: ChatThread, fetchedMessages: ChatMessage[]): Outbox {
  const dispatch = useAppDispatch();
  const { backend, localFiles } = usePorts();
  const key = { userId: useAccount().user.id, branchId: thread.branchId, threadId: thread.id };
  const storedMessages = useDraft<OutgoingMessage[]>(getOutboxDraftKey(thread.id)).value ?? [];

  async function sendMessage(message: OutgoingMessage): Promise<void> {
    const { error } = await dispatch(
      chatMessageDelivery.initiate({ key, message }, { fixedCacheKey: message.id }),
    );
    // The user may have left the page by now.
    if (error) showToast('bad', `Your message to ${thread.customerName} was not sent.`);
  }

  function addMessage(content: Pick<OutgoingMessage, 'text' | 'photoUri'>): void {
    const createdAt = new Date(Date.now() + backend.getClockOffsetMs()).toISOString();
    const message = { ...content, id: randomUUID(), createdAt };
    dispatch(updateOutbox(key, (messages) => [message, ...messages]));
    void sendMessage(message);
  }

  function removeMessage({ id, photoUri }: OutgoingMessage): void {
    dispatch(updateOutbox(key, (messages) => messages.filter((message) => message.id !== id)));
    if (photoUri) void localFiles.deleteFile(photoUri);
  }

  const deliveredMessage = storedMessages.find((message) => isFetched(message, fetchedMessages));
  const handleDelivered = useEffectEvent(removeMessage);
  useEffect(() => {
    if (deliveredMessage) handleDelivered(deliveredMessage);
  }, [deliveredMessage]);

  return {
    messages: storedMessages.filter((message) => !isFetched(message, fetchedMessages)),
    addMessage,
    sendMessage,
    removeMessage,
  };
}
