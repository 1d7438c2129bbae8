import type { Collection } from '@rumfa/contract/collections/schemas';
import { describeMoment } from '@rumfa/contract/core/lagos-time';
import type { ReactNode } from 'react';

import { CopyReferenceButton } from '@/components/shared/CopyReferenceButton';
import { Card } from '@/components/ui/Card';
import { Totals, type TotalsLine } from '@/components/ui/Totals';
import { useServerTime } from '@/hooks/use-server-time';

import { SOURCE_LABELS } from './collection-labels';

function getDetailLines(collection: Collection, now: number): TotalsLine[] {
  const { status, note, requestedBy, paidAt, clearsAt, cleared } = collection;
  const lines = [{ label: 'From', value: collection.payerName }];
  if (note) lines.push({ label: 'For', value: note });
  lines.push({ label: 'Through', value: SOURCE_LABELS[collection.source] });
  if (requestedBy) lines.push({ label: 'Asked for by', value: requestedBy });
  if (status === 'awaiting')
    lines.push({ label: 'Link ends', value: describeMoment(collection.expiresAt, now) });
  if (paidAt) lines.push({ label: 'Paid at', value: describeMoment(paidAt, now) });
  if (status === 'paid' && clearsAt)
    lines.push({ label: cleared ? 'Cleared' : 'Clears', value: describeMoment(clearsAt, now) });
  return lines;
}

export function CollectionDetailsCard({ collection }: { collection: Collection }): ReactNode {
  const now = useServerTime();
  return (
    <Card>
      <Totals lines={getDetailLines(collection, now)} />
      {collection.paidAt !== null && <CopyReferenceButton reference={collection.paymentRef} />}
    </Card>
  );
}
