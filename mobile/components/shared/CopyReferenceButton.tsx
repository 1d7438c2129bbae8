import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { showToast } from '@/lib/toast';

/** Copies the reference by which support finds a transaction. */
export function CopyReferenceButton({ reference }: { reference: string }): ReactNode {
  async function copyReference(): Promise<void> {
    await setStringAsync(reference);
    showToast('good', 'Reference copied.');
  }

  return (
    <Button
      label="Copy reference"
      icon="copy-outline"
      shape="compact"
      fill="grey"
      onPress={copyReference}
    />
  );
}
