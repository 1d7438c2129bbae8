import { formatNaira } from '@rumfa/contract/core/money';
import { countOf } from '@rumfa/contract/core/words';
import type { EditConflict } from '@rumfa/contract/products/merge-edit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MutationButton } from '@/components/shared/MutationButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Totals } from '@/components/ui/Totals';

import type { ConflictSide } from './use-product-form';

const FIELD_LABELS: Record<EditConflict['field'], string> = {
  name: 'Name',
  categoryName: 'Category',
  priceKobo: 'Price',
  priceDeltaKobo: 'Price difference',
  images: 'Photos',
  variations: 'Variation',
  optionGroups: 'Options',
  stock: 'Stock count',
  lowStockAt: 'Stock alert',
  switchedOn: 'Available',
};

function formatValue(field: EditConflict['field'], value: unknown): string {
  if (field === 'variations') return value ? 'Changed' : 'Removed';
  if (Array.isArray(value)) return countOf(value.length, field === 'images' ? 'photo' : 'group');
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (!value && value !== 0) return 'Empty';
  return field === 'priceKobo' || field === 'priceDeltaKobo'
    ? formatNaira(Number(value))
    : String(value);
}

interface EditConflictSheetProps {
  conflicts: EditConflict[];
  onResolve(winningSide: ConflictSide): void;
  onClose(): void;
}

export function EditConflictSheet({
  conflicts,
  onResolve,
  onClose,
}: EditConflictSheetProps): ReactNode {
  const footer = (
    <>
      <MutationButton label="Keep what it is now" onPress={() => onResolve('current')} />
      <MutationButton label="Use what I entered" fill="dark" onPress={() => onResolve('edited')} />
    </>
  );
  return (
    <Sheet title="Which is right?" footer={footer} onClose={onClose}>
      <Text variant="lead" className="text-center">
        A sale or another person changed this while you were editing. Your other changes are saved
        either way.
      </Text>
      {conflicts.map(({ field, variationName, edited, current }, index) => (
        <View key={index} className="gap-2 rounded-16 bg-canvas p-4">
          <Text variant="heading">
            {variationName ? `${FIELD_LABELS[field]} (${variationName})` : FIELD_LABELS[field]}
          </Text>
          <Totals
            lines={[
              { label: 'It is now', value: formatValue(field, current) },
              { label: 'You entered', value: formatValue(field, edited) },
            ]}
          />
        </View>
      ))}
    </Sheet>
  );
}
