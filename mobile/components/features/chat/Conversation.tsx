import type { ChatMessage, ChatThread } from '@rumfa/contract/chat/schemas';
import { type ReactNode, useRef, useState } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { PhotoSourceSheet } from '@/components/shared/media/PhotoSourceSheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useDraft } from '@/hooks/use-draft';
import type { OutgoingMessage } from '@/lib/chat/outbox';
import { resolveMediaUri } from '@/lib/media-uri';
import { usePorts } from '@/lib/ports/ports-context';
import type { PagedQueryState } from '@/lib/store/define-paged-query';

import { type ChatItem, createChatItems, isStoredMessage } from './chat-items';
import { ChatComposer } from './ChatComposer';
import { MessageList, type MessageListRef } from './MessageList';
import { OutgoingMessageRow } from './OutgoingMessageRow';
import { StoredMessageRow } from './StoredMessageRow';
import { useOutbox } from './use-outbox';
import { useReadMark } from './use-read-mark';

interface ConversationProps {
  thread: ChatThread;
  messagesQuery: PagedQueryState<ChatMessage>;
}

export function Conversation({ thread, messagesQuery }: ConversationProps): ReactNode {
  const { backend, photos, localFiles } = usePorts();
  const messages = messagesQuery.data ?? [];
  const outbox = useOutbox(thread, messages);
  const photoDraft = useDraft<string>(`chat-photo:${thread.id}`);
  const photoSheet = useDisclosure();
  const listRef = useRef<MessageListRef['current']>(null);
  const [viewedPhotoUri, setViewedPhotoUri] = useState<string | null>(null);
  const [messageToDelete, setMessageToDelete] = useState<OutgoingMessage | null>(null);
  useReadMark(thread, messages[0]);

  function sendDraft(text: string): void {
    outbox.addMessage({ text, photoUri: photoDraft.value });
    photoDraft.deleteValue();
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function removePhoto(photoUri: string): void {
    photoDraft.deleteValue();
    void localFiles.deleteFile(photoUri);
  }

  function deleteMessage(message: OutgoingMessage): void {
    outbox.removeMessage(message);
    setMessageToDelete(null);
  }

  function renderMessage(message: ChatItem['message']): ReactNode {
    return isStoredMessage(message) ? (
      <StoredMessageRow
        message={message}
        customerReadSequence={thread.customerReadSequence}
        onViewPhoto={setViewedPhotoUri}
      />
    ) : (
      <OutgoingMessageRow
        message={message}
        onRetry={outbox.sendMessage}
        onDelete={setMessageToDelete}
        onViewPhoto={setViewedPhotoUri}
      />
    );
  }

  return (
    <>
      <MessageList
        listRef={listRef as MessageListRef}
        items={createChatItems([...outbox.messages, ...messages])}
        query={messagesQuery}
        renderMessage={renderMessage}
        composer={
          <ChatComposer
            threadId={thread.id}
            photoUri={photoDraft.value}
            onAddPhoto={photoSheet.open}
            onRemovePhoto={removePhoto}
            onSend={sendDraft}
          />
        }
      />
      {photoSheet.isOpen && (
        <PhotoSourceSheet
          maxCount={1}
          onPick={([uri]) => uri && photoDraft.saveValue(uri)}
          onClose={photoSheet.close}
        />
      )}
      {viewedPhotoUri !== null && (
        <photos.Viewer
          uris={[resolveMediaUri(backend, viewedPhotoUri)]}
          initialIndex={0}
          onClose={() => setViewedPhotoUri(null)}
        />
      )}
      {messageToDelete && (
        <ConfirmSheet
          icon="trash-outline"
          title="Delete this message?"
          message="It is removed from this phone, and you cannot retry it."
          confirmLabel="Delete message"
          isDestructive
          isLocal
          onConfirm={() => deleteMessage(messageToDelete)}
          onClose={() => setMessageToDelete(null)}
        />
      )}
    </>
  );
}
