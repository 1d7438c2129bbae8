import type { Review } from '@rumfa/contract/reviews/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MutationButton } from '@/components/shared/MutationButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InitialsDisc } from '@/components/ui/InitialsDisc';
import { Text } from '@/components/ui/Text';
import { formatListTime } from '@/lib/format-list-time';
import { getSaleHref } from '@/lib/sale-href';

import { RatingStars } from './RatingStars';

interface ReviewCardProps {
  review: Review;
  now: number;
  onReply(): void;
}

export function ReviewCard({ review, now, onReply }: ReviewCardProps): ReactNode {
  const { customerName, purchase, rating, text, reply, repliedAt, createdAt } = review;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <InitialsDisc name={customerName} tone={reply ? 'neutral' : 'brand'} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="heading" numberOfLines={1} className="flex-1">
              {customerName}
            </Text>
            <Text variant="caption">{formatListTime(createdAt, now)}</Text>
          </View>
          <View className="flex-row items-center gap-2">
            <RatingStars rating={rating} color="ink" />
            <Text variant="caption" numberOfLines={1} className="flex-1">
              {purchase.label}
            </Text>
          </View>
        </View>
      </View>
      {text ? <Text>{text}</Text> : null}
      {repliedAt !== null && (
        <View className="gap-0.5 border-l-[3px] border-brand pl-3">
          <Text variant="label">Your reply · {formatListTime(repliedAt, now)}</Text>
          <Text>{reply}</Text>
        </View>
      )}
      <View className="flex-row gap-2">
        <Button
          label={purchase.type === 'order' ? 'View order' : 'View booking'}
          shape="compact"
          fill="grey"
          className="flex-1"
          onPress={() => router.push(getSaleHref(purchase.type, purchase.id))}
        />
        <MutationButton
          label={reply ? 'Edit reply' : 'Reply'}
          shape="compact"
          fill={reply ? 'grey' : 'brand'}
          className="flex-1"
          onPress={onReply}
        />
      </View>
    </Card>
  );
}
