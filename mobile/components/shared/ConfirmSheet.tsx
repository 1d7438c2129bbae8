import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { GlyphName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { MutationButton } from './MutationButton';

interface ConfirmSheetProps {
  icon: GlyphName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** True for an action that changes only this device, which stays enabled offline. */
  isLocal?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Go back',
  isDestructive,
  isLocal,
  isLoading,
  children,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const ConfirmButton = isLocal ? Button : MutationButton;
  const footer = (
    <>
      <ConfirmButton
        label={confirmLabel}
        fill={isDestructive ? 'danger' : 'brand'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} fill="grey" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <View className="items-center gap-3">
        <IconDisc icon={icon} tone={isDestructive ? 'bad' : 'brand'} size={64} />
        <Text variant="lead" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </Sheet>
  );
}
