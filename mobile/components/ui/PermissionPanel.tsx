import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { GlyphName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface PermissionPanelProps {
  icon: GlyphName;
  title: string;
  message: string;
  /** The way to continue without the permission. */
  alternative: { label: string; onPress(): void };
  onOpenSettings(): void;
}

export function PermissionPanel({
  icon,
  title,
  message,
  alternative,
  onOpenSettings,
}: PermissionPanelProps): ReactNode {
  return (
    <View className="gap-2 rounded-24 bg-night px-5 pb-2 pt-5">
      <IconDisc icon={icon} />
      <Text role="heading" variant="heading" color="paper">
        {title}
      </Text>
      <Text color="night-quiet">{message}</Text>
      <Button label="Open Settings" shape="compactPill" className="mt-2" onPress={onOpenSettings} />
      <Button shape="compactPill" fill="noneOnDark" {...alternative} />
    </View>
  );
}
