import {
  type OptionGroup,
  PRODUCT_LIMITS,
  type ProductFields,
} from '@rumfa/contract/products/schemas';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { FormNumber } from '@/components/shared/form/FormNumber';
import { FormText } from '@/components/shared/form/FormText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';

import { FieldRow } from './FieldRow';

function createEmptyOption(): OptionGroup['options'][number] {
  return { id: randomUUID(), name: '', priceKobo: 0 };
}

function createEmptyGroup(): OptionGroup {
  return {
    id: randomUUID(),
    name: '',
    minChoices: 0,
    maxChoices: 1,
    options: [createEmptyOption()],
  };
}

interface OptionGroupFieldsProps {
  control: Control<ProductFields>;
  groupIndex: number;
  onRemove(): void;
}

function OptionGroupFields({ control, groupIndex, onRemove }: OptionGroupFieldsProps): ReactNode {
  const path = `optionGroups.${groupIndex}` as const;
  const { fields, append, remove } = useFieldArray({
    control,
    name: `${path}.options`,
    keyName: 'fieldKey',
  });
  const groupLabel = `Group ${groupIndex + 1}`;
  return (
    <>
      <Divider />
      <FieldRow removeButton={{ label: `Remove group ${groupIndex + 1}`, onPress: onRemove }}>
        <FormText
          control={control}
          name={`${path}.name`}
          label={groupLabel}
          placeholder="Such as Protein"
        />
      </FieldRow>
      <FieldRow>
        <FormNumber
          control={control}
          name={`${path}.minChoices`}
          format="integer"
          label="Choose at least"
          aria-label={`Choose at least, ${groupLabel}`}
          hint="0 makes it optional."
          selectTextOnFocus
        />
        <FormNumber
          control={control}
          name={`${path}.maxChoices`}
          format="integer"
          label="Choose at most"
          aria-label={`Choose at most, ${groupLabel}`}
          selectTextOnFocus
        />
      </FieldRow>
      {fields.map(({ id }, index) => (
        <FieldRow
          key={id}
          removeButton={{
            label: `Remove option ${index + 1}, ${groupLabel}`,
            disabled: fields.length === 1,
            onPress: () => remove(index),
          }}
        >
          <FormText
            control={control}
            name={`${path}.options.${index}.name`}
            label={`Option ${index + 1}`}
            aria-label={`Option ${index + 1}, ${groupLabel}`}
          />
          <FormNumber
            control={control}
            name={`${path}.options.${index}.priceKobo`}
            format="naira"
            prefix=""
            label="Extra (₦)"
            aria-label={`Extra price, Option ${index + 1}, ${groupLabel}`}
            selectTextOnFocus
          />
        </FieldRow>
      ))}
      {fields.length < PRODUCT_LIMITS.optionsPerGroup && (
        <View className="items-start">
          <Button
            label="Add option"
            accessibleLabel={`Add option, ${groupLabel}`}
            icon="add"
            shape="compact"
            fill="none"
            onPress={() => append(createEmptyOption())}
          />
        </View>
      )}
    </>
  );
}

export function OptionGroupsCard({ control }: { control: Control<ProductFields> }): ReactNode {
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'optionGroups',
    keyName: 'fieldKey',
  });
  return (
    <Card title="Options">
      <Text variant="caption">
        Extras that the customer adds, such as one protein or up to two sides.
      </Text>
      {fields.map(({ id }, index) => (
        <OptionGroupFields
          key={id}
          control={control}
          groupIndex={index}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < PRODUCT_LIMITS.optionGroups && (
        <Button
          label="Add option group"
          icon="add"
          shape="compact"
          fill="grey"
          onPress={() => append(createEmptyGroup())}
        />
      )}
    </Card>
  );
}
