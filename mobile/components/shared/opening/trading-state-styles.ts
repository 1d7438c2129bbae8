import type { TradingState } from '@rumfa/contract/opening/rules';

import type { GlyphName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const TRADING_STATE_STYLES: Record<
  TradingState,
  { title: string; icon: GlyphName; tone: Tone }
> = {
  open: { title: 'Open', icon: 'storefront', tone: 'good' },
  paused: { title: 'Paused', icon: 'pause', tone: 'caution' },
  closing: { title: 'Closing', icon: 'moon', tone: 'caution' },
  closed: { title: 'Closed', icon: 'storefront-outline', tone: 'neutral' },
};
