import type { Collection } from '@rumfa/contract/collections/schemas';

import type { BadgeProps } from '@/components/ui/Badge';
import type { GlyphName } from '@/components/ui/Icon';

export const SOURCE_LABELS: Record<Collection['source'], string> = {
  public_page: 'QR code',
  counter: 'Counter',
};

type StatusStyle = BadgeProps & { icon: GlyphName };

const STATUS_STYLES: Record<Collection['status'], StatusStyle> = {
  awaiting: { label: 'Awaiting payment', tone: 'caution', icon: 'time-outline' },
  paid: { label: 'Paid', tone: 'good', icon: 'checkmark' },
  refunded: { label: 'Refunded', tone: 'bad', icon: 'arrow-undo-outline' },
  expired: { label: 'Expired', tone: 'neutral', icon: 'hourglass-outline' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close' },
};

export function getStatusStyle({ status, refundedKobo }: Collection): StatusStyle {
  const isPartlyRefunded = status === 'paid' && refundedKobo > 0;
  return isPartlyRefunded
    ? { ...STATUS_STYLES.paid, label: 'Partly refunded' }
    : STATUS_STYLES[status];
}
