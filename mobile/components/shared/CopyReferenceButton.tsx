import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { copyText } from '@/lib/links';

/** Copies the reference by which support finds a transaction. */
export function CopyReferenceButton({ reference }: { reference: string }): ReactNode {
  return (
    <Button
      label="Copy reference"
      icon="copy-outline"
      shape="compact"
      fill="grey"
      onPress={() => copyText(reference, 'Reference copied.')}
    />
  );
}
