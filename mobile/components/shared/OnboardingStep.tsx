import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GutterContext } from '@/components/ui/gutter-context';
import { IconButton } from '@/components/ui/IconButton';
import { PageScroll } from '@/components/ui/PageScroll';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';

const GRADIENT_HEIGHT = 200;

interface OnboardingStepProps {
  title: string;
  subtitle: string;
  backLabel?: string;
  children: ReactNode;
  onBack(): void;
}

/** The frame of each sign-in step after the first. */
export function OnboardingStep({
  title,
  subtitle,
  backLabel = 'Back',
  children,
  onBack,
}: OnboardingStepProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-paper" style={{ paddingBottom: insets.bottom }}>
      <View className="bg-brand" style={{ height: insets.top }} />
      <GutterContext value={20}>
        <PageScroll>
          <LinearGradient
            colors={[COLORS.brand, COLORS.paper]}
            style={[StyleSheet.absoluteFill, { height: GRADIENT_HEIGHT }]}
          />
          <View className="gap-4 pt-4">
            <IconButton icon="chevron-back" label={backLabel} onPress={onBack} />
            <View className="gap-1 py-3">
              <Text role="heading" variant="stepTitle">
                {title}
              </Text>
              <Text variant="lead">{subtitle}</Text>
            </View>
            {children}
          </View>
        </PageScroll>
      </GutterContext>
    </View>
  );
}
