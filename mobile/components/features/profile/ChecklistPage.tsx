import {
  type BranchProfile,
  branchProfileSchema,
  MAX_READINESS_ITEMS,
} from '@rumfa/contract/businesses/profile';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { BranchProfileEditor } from '@/components/shared/businesses/BranchProfileEditor';
import { FormText } from '@/components/shared/form/FormText';
import { FormToggle } from '@/components/shared/form/FormToggle';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

const checklistSchema = branchProfileSchema.pick({ readinessItems: true });

function ChecklistFields({
  control,
}: {
  control: Control<Pick<BranchProfile, 'readinessItems'>>;
}): ReactNode {
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: 'readinessItems',
    keyName: 'key',
  });
  return (
    <>
      <Text variant="caption" className="px-2">
        Whoever opens the branch must tick every required check first.
      </Text>
      {fields.map(({ key }, index) => (
        <Card key={key}>
          <FormText
            control={control}
            name={`readinessItems.${index}.label`}
            label={`Check ${index + 1}`}
            placeholder="Generator fuelled"
          />
          <View className="flex-row items-center gap-2">
            <View className="flex-1 pl-1 pr-4">
              <FormToggle
                control={control}
                name={`readinessItems.${index}.required`}
                label="Required"
              />
            </View>
            <IconButton
              icon="arrow-up"
              label={`Move check ${index + 1} up`}
              fill="grey"
              disabled={index === 0}
              onPress={() => move(index, index - 1)}
            />
            <IconButton
              icon="trash-outline"
              label={`Remove check ${index + 1}`}
              fill="grey"
              onPress={() => remove(index)}
            />
          </View>
        </Card>
      ))}
      {fields.length < MAX_READINESS_ITEMS && (
        <Button
          label="Add a check"
          icon="add"
          fill="white"
          onPress={() => append({ id: randomUUID(), label: '', required: true })}
        />
      )}
    </>
  );
}

export function ChecklistPage(): ReactNode {
  return (
    <BranchProfileEditor
      title="Readiness checklist"
      schema={checklistSchema}
      selectValues={({ readinessItems }) => ({ readinessItems })}
      renderFields={(control) => <ChecklistFields control={control} />}
    />
  );
}
