import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_SCREEN_OPTIONS } from '@/constants/navigation';

export default function PushedPagesLayout(): ReactNode {
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
