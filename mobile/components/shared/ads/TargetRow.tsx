import type { AdTarget, AdTargetType } from '@rumfa/contract/ads/schemas';
import type { ComponentProps, ReactNode } from 'react';

import { Thumbnail } from '@/components/shared/media/Thumbnail';
import type { GlyphName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

const PLACEHOLDER_ICONS: Record<AdTargetType, GlyphName> = {
  reel: 'videocam-outline',
  product: 'pricetag-outline',
  service: 'calendar-outline',
};

interface TargetRowProps extends Omit<ComponentProps<typeof Row>, 'title' | 'leading'> {
  target: AdTarget;
}

/** A reel, product or service with its picture. */
export function TargetRow({ target, ...rowProps }: TargetRowProps): ReactNode {
  return (
    <Row
      {...rowProps}
      title={target.name}
      leading={
        <Thumbnail
          uri={target.imageUrl}
          size={64}
          placeholderIcon={PLACEHOLDER_ICONS[target.type]}
        />
      }
    />
  );
}
