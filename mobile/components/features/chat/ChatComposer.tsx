import { MAX_MESSAGE_CHARACTERS } from '@rumfa/contract/chat/schemas';
import { countCharacters } from '@rumfa/contract/core/fields';
import { countOf } from '@rumfa/contract/core/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/shared/media/Thumbnail';
import { BareInput } from '@/components/ui/BareInput';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useDraft } from '@/hooks/use-draft';
import { useIsOnline } from '@/hooks/use-is-online';

interface ChatComposerProps {
  threadId: string;
  photoUri: string | undefined;
  onAddPhoto(): void;
  onRemovePhoto(photoUri: string): void;
  onSend(text: string): void;
}

/** Owns the typed text, so that a keystroke does not re-render the message list. */
export function ChatComposer({
  threadId,
  photoUri,
  onAddPhoto,
  onRemovePhoto,
  onSend,
}: ChatComposerProps): ReactNode {
  const isOnline = useIsOnline();
  const draft = useDraft<string>(`chat-text:${threadId}`);
  const text = draft.value?.trim() ?? '';
  const excessCount = countCharacters(text) - MAX_MESSAGE_CHARACTERS;
  const hasContent = text !== '' || photoUri !== undefined;

  function submitMessage(): void {
    onSend(text);
    draft.deleteValue();
  }

  return (
    <View className="gap-2 px-4 pb-3 pt-2">
      {photoUri !== undefined && (
        <Row
          leading={<Thumbnail uri={photoUri} size={44} />}
          title="Photo"
          caption="Ready to send"
          control={
            <IconButton
              icon="close"
              label="Remove photo"
              fill="grey"
              onPress={() => onRemovePhoto(photoUri)}
            />
          }
        />
      )}
      {excessCount > 0 && (
        <Notice
          tone="bad"
          message={`This message is ${countOf(excessCount, 'character')} too long.`}
        />
      )}
      <View className="flex-row items-end gap-2 rounded-28 border border-edge bg-paper p-1.5">
        <IconButton
          icon="camera-outline"
          label="Add a photo"
          fill="grey"
          disabled={photoUri !== undefined}
          onPress={onAddPhoto}
        />
        <BareInput
          aria-label="Message"
          placeholder="Write a message"
          multiline
          textAlignVertical="center"
          value={draft.value ?? ''}
          onChangeText={(value) => (value === '' ? draft.deleteValue() : draft.saveValue(value))}
          className="max-h-[124px] min-h-[44px] flex-1 py-[11px] font-400 text-[16px] web:[field-sizing:content]"
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          fill="brand"
          disabled={!isOnline || !hasContent || excessCount > 0}
          onPress={submitMessage}
        />
      </View>
    </View>
  );
}
