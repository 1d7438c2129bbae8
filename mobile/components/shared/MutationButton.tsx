import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/use-is-online';

/** A button that changes server state. It is disabled while offline. */
export function MutationButton({ disabled, ...buttonProps }: ButtonProps): ReactNode {
  const isOnline = useIsOnline();
  return <Button {...buttonProps} disabled={disabled || !isOnline} />;
}
