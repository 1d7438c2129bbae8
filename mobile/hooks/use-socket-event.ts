import { useEffect, useEffectEvent } from 'react';
import type { z } from 'zod';

import { usePorts } from '@/lib/ports/ports-context';

/** Calls `handler` with the payload of each `event`, whichever of the user's branches it is for. */
export function useSocketEvent<Schema extends z.ZodType>(
  event: { name: string; payload: Schema },
  handler: (payload: z.input<Schema>) => void,
): void {
  const { realtime } = usePorts();
  const handleEvent = useEffectEvent((eventName: string, payload: unknown) => {
    if (eventName === event.name) handler(payload as z.input<Schema>);
  });

  useEffect(
    () => realtime.addListener((eventName, payload) => handleEvent(eventName, payload)),
    [realtime],
  );
}
