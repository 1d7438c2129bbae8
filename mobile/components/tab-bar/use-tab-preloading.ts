import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useEffectEvent } from 'react';

const PRELOAD_INTERVAL_MS = 500;

/** Mounts the other tabs one at a time after launch, so that a first visit shows content at once. */
export function useTabPreloading({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>): void {
  const tabCount = state.routes.length;
  const preloadTab = useEffectEvent((index: number) => {
    const route = state.routes[index];
    // Preloading resets a route's params, so a tab that already has some is left alone.
    if (route && index !== state.index && !route.params) navigation.preload(route.name);
  });

  useEffect(() => {
    const timers = Array.from({ length: tabCount }, (_, index) =>
      setTimeout(() => preloadTab(index), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [tabCount]);
}
