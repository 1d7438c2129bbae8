import { formatNaira } from '@rumfa/contract/core/money';
import { PRODUCT_LIMITS, type ProductFields } from '@rumfa/contract/products/schemas';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';

import { FormNumber } from '@/components/shared/form/FormNumber';
import { FormText } from '@/components/shared/form/FormText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';

import { FieldRow } from './FieldRow';

/** The decimal keypad has no minus sign, and `inputMode` would override `keyboardType`. */
const SIGNED_NUMBER_KEYBOARD = {
  inputMode: undefined,
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} satisfies TextInputProps;

interface VariationFieldsProps {
  control: Control<ProductFields>;
  index: number;
  onRemove(): void;
}

function VariationFields({ control, index, onRemove }: VariationFieldsProps): ReactNode {
  const [priceKobo, priceDeltaKobo] = useWatch({
    control,
    name: ['priceKobo', `variations.${index}.priceDeltaKobo`],
  });
  const totalKobo = priceKobo + priceDeltaKobo;
  const label = `Variation ${index + 1}`;
  return (
    <>
      <Divider />
      <FieldRow removeButton={{ label: `Remove variation ${index + 1}`, onPress: onRemove }}>
        <FormText
          control={control}
          name={`variations.${index}.name`}
          label={label}
          placeholder="Such as Large"
        />
      </FieldRow>
      <FieldRow>
        <FormNumber
          control={control}
          name={`variations.${index}.priceDeltaKobo`}
          format="naira"
          label="Price difference"
          aria-label={`Price difference, ${label}`}
          hint={totalKobo >= 0 ? `Sells for ${formatNaira(totalKobo)}` : undefined}
          selectTextOnFocus
          {...SIGNED_NUMBER_KEYBOARD}
        />
        <FormNumber
          control={control}
          name={`variations.${index}.stock`}
          format="integer"
          label="Own stock"
          aria-label={`Own stock, ${label}`}
          placeholder="Shared"
        />
      </FieldRow>
    </>
  );
}

export function VariationsCard({ control }: { control: Control<ProductFields> }): ReactNode {
  // The default keyName replaces `id` on each reset, which would remount a field while it has focus.
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'variations',
    keyName: 'fieldKey',
  });
  return (
    <Card title="Variations">
      <Text variant="caption">
        Sizes or kinds. The customer picks one. A variation without its own stock shares the
        product’s.
      </Text>
      {fields.map(({ id }, index) => (
        <VariationFields key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < PRODUCT_LIMITS.variations && (
        <Button
          label="Add variation"
          icon="add"
          shape="compact"
          fill="grey"
          onPress={() => append({ id: randomUUID(), name: '', priceDeltaKobo: 0, stock: null })}
        />
      )}
    </Card>
  );
}
