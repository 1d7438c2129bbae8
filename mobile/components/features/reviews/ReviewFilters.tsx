import { countOf } from '@rumfa/contract/core/words';
import { RATINGS, type ReviewQuery } from '@rumfa/contract/reviews/schemas';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { ChipTabs } from '@/components/ui/ChipTabs';
import { GutterContext } from '@/components/ui/gutter-context';
import { Segments } from '@/components/ui/Segments';

export type ReviewFilterValues = Pick<ReviewQuery, 'filter' | 'rating'>;

const RATING_OPTIONS = [
  { value: undefined, label: 'Any rating' },
  ...RATINGS.map((rating) => ({ value: rating, label: countOf(rating, 'star') })),
];

interface ReviewFiltersProps {
  values: ReviewFilterValues;
  unansweredCount: number;
  onChange(values: ReviewFilterValues): void;
}

export function ReviewFilters({
  values,
  unansweredCount,
  onChange,
}: ReviewFiltersProps): ReactNode {
  const gutter = use(GutterContext);
  const filterOptions = [
    { value: 'all', label: 'All' },
    {
      value: 'unanswered',
      label: unansweredCount > 0 ? `Unanswered ${unansweredCount}` : 'Unanswered',
    },
  ] as const;
  return (
    <>
      <Segments
        label="Reviews to show"
        options={filterOptions}
        value={values.filter}
        onChange={(filter) => onChange({ ...values, filter })}
      />
      <View className="-mb-3" style={{ marginHorizontal: -gutter }}>
        <ChipTabs
          label="Rating"
          options={RATING_OPTIONS}
          value={values.rating}
          onChange={(rating) => onChange({ ...values, rating })}
        />
      </View>
    </>
  );
}
