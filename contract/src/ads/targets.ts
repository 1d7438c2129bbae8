import { formatLagos, type Moment } from '../core/lagos-time';
import type { Reel, ReelStatus } from '../reels/schemas';
import type { AdTarget } from './schemas';

const MAX_NAME_LENGTH = 60;

const AVAILABILITY_BY_STATUS: Record<ReelStatus, AdTarget['availability']> = {
  processing: 'unavailable',
  live: 'available',
  rejected: 'deleted',
  removed: 'deleted',
};

function truncateCaption(caption: string): string {
  const characters = Array.from(caption.replace(/\s+/g, ' '));
  const name = characters.slice(0, MAX_NAME_LENGTH).join('');
  return characters.length > MAX_NAME_LENGTH ? `${name.trimEnd()}…` : name;
}

export function convertReelToTarget(
  reel: Pick<Reel, 'id' | 'caption' | 'thumbUrl' | 'status'> & { createdAt: Moment },
): AdTarget {
  return {
    type: 'reel',
    id: reel.id,
    name: truncateCaption(reel.caption) || `Reel of ${formatLagos(reel.createdAt, 'D MMMM')}`,
    imageUrl: reel.thumbUrl,
    availability: AVAILABILITY_BY_STATUS[reel.status],
  };
}
