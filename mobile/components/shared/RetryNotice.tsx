import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

/** An inline error for a failed request that the user can repeat. */
export function RetryNotice({ message, onRetry }: { message: string; onRetry(): void }): ReactNode {
  return (
    <Notice
      tone="bad"
      icon="alert-circle-outline"
      message={message}
      control={<Button label="Try again" shape="compact" fill="white" onPress={onRetry} />}
    />
  );
}
