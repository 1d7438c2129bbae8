import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** An id that is stable while the caller is mounted, so that a retried create is idempotent. */
export function useRequestId(): string {
  const [requestId] = useState(randomUUID);
  return requestId;
}
