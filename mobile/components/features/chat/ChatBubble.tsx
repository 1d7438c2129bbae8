import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Thumbnail } from '@/components/shared/media/Thumbnail';
import { type GlyphName, Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const PHOTO_SIZE = 160;

const STYLES_BY_SENDER = {
  customer: {
    classes: 'self-start rounded-br-18 rounded-bl-[6px] bg-paper',
    textColor: 'ink',
    captionColor: 'ink-quiet',
  },
  branch: {
    classes: 'self-end rounded-bl-18 rounded-br-[6px] bg-night',
    textColor: 'paper',
    captionColor: 'night-quiet',
  },
} as const;

interface ChatBubbleProps {
  sender: keyof typeof STYLES_BY_SENDER;
  text: string;
  photoUri: string | null | undefined;
  caption: string;
  status?: { label: string; icon: GlyphName };
  onViewPhoto(uri: string): void;
}

export function ChatBubble({
  sender,
  text,
  photoUri,
  caption,
  status,
  onViewPhoto,
}: ChatBubbleProps): ReactNode {
  const { classes, textColor, captionColor } = STYLES_BY_SENDER[sender];
  return (
    <View className={clsx('max-w-[84%] rounded-t-18 p-1', classes)}>
      {photoUri ? (
        <Pressable
          role="button"
          aria-label="View photo"
          onPress={() => onViewPhoto(photoUri)}
          className="active:opacity-70"
        >
          <Thumbnail uri={photoUri} size={PHOTO_SIZE} />
        </Pressable>
      ) : null}
      <View className="gap-1 px-2.5 py-1.5" style={photoUri ? { width: PHOTO_SIZE } : undefined}>
        {text ? (
          <Text variant="lead" color={textColor} selectable>
            {text}
          </Text>
        ) : null}
        <View accessible className="flex-row flex-wrap items-center justify-end gap-x-1">
          <Text variant="tabLabel" color={captionColor} numberOfLines={1}>
            {status ? `${caption} · ${status.label}` : caption}
          </Text>
          {status && <Icon name={status.icon} size={14} color={captionColor} />}
        </View>
      </View>
    </View>
  );
}
