import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type GlyphName, Icon } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';

function getStarIcon(position: number, rating: number): GlyphName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (position <= roundedRating) return 'star';
  return position - 0.5 === roundedRating ? 'star-half' : 'star-outline';
}

export function RatingStars({ rating, color }: { rating: number; color: ColorName }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`${rating} out of 5 stars`}
      className="flex-row gap-0.5"
    >
      {[1, 2, 3, 4, 5].map((position) => (
        <Icon key={position} name={getStarIcon(position, rating)} size={16} color={color} />
      ))}
    </View>
  );
}
