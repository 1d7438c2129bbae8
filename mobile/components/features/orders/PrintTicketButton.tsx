import type { Order } from '@rumfa/contract/orders/schemas';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useDocuments } from '@/hooks/use-documents';
import { useWorkplace } from '@/hooks/use-workplace';

import { renderTicket } from './render-ticket';

const PAPER_WIDTHS_MM = [58, 80];
const POINTS_PER_MM = 72 / 25.4;

export function PrintTicketButton({ order }: { order: Order }): ReactNode {
  const { businessName } = useWorkplace();
  const { printHtml, isBusy } = useDocuments();
  const sheet = useDisclosure();

  async function printTicket(paperWidthMm: number): Promise<void> {
    await printHtml(
      renderTicket(order, businessName, paperWidthMm),
      Math.round(paperWidthMm * POINTS_PER_MM),
    );
    sheet.close();
  }

  return (
    <>
      <IconButton icon="print-outline" label="Print ticket" onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title="Print ticket" onClose={sheet.close}>
          {PAPER_WIDTHS_MM.map((widthMm) => (
            <Button
              key={widthMm}
              label={`${widthMm} mm paper`}
              icon="print-outline"
              fill="grey"
              disabled={isBusy}
              onPress={() => printTicket(widthMm)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
