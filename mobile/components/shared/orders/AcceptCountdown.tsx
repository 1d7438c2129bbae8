import { SECOND_MS } from '@rumfa/contract/core/lagos-time';
import { ACCEPT_WINDOW_MINUTES } from '@rumfa/contract/orders/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';

import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { useServerTime } from '@/hooks/use-server-time';

const WINDOW_SECONDS = ACCEPT_WINDOW_MINUTES * 60;
const URGENT_SECONDS = 3 * 60;

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function CountdownRing({ acceptBy }: { acceptBy: string }): ReactNode {
  const now = useServerTime();
  const remainingSeconds = Math.min(
    WINDOW_SECONDS,
    Math.max(0, (Date.parse(acceptBy) - now) / SECOND_MS),
  );
  return (
    <CountdownCircleTimer
      // The timer counts animation frames, which stop in the background. Remounting resynchronises it.
      key={now}
      isPlaying
      duration={WINDOW_SECONDS}
      initialRemainingTime={remainingSeconds}
      updateInterval={1}
      size={56}
      strokeWidth={5}
      trailColor={COLORS.canvas}
      colors={[COLORS.ink, COLORS.bad, COLORS.bad]}
      colorsTime={[WINDOW_SECONDS, URGENT_SECONDS, 0]}
      isSmoothColorTransition={false}
    >
      {({ remainingTime }) => (
        <View accessible role="timer" aria-label={`${formatCountdown(remainingTime)} left`}>
          <Text
            variant="badge"
            isTabular
            maxFontSizeMultiplier={1.1}
            color={remainingTime < URGENT_SECONDS ? 'bad' : 'ink'}
          >
            {formatCountdown(remainingTime)}
          </Text>
        </View>
      )}
    </CountdownCircleTimer>
  );
}

/** Counts down to `acceptBy`. The key restarts the ring when a list recycles it for another order. */
export function AcceptCountdown({ acceptBy }: { acceptBy: string }): ReactNode {
  return <CountdownRing key={acceptBy} acceptBy={acceptBy} />;
}
