import { foldForSearch } from '@rumfa/contract/core/words';
import type { ProductFields } from '@rumfa/contract/products/schemas';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import { useWorkplace } from '@/hooks/use-workplace';
import { useProductCategoryList } from '@/lib/endpoints/products';

const MAX_SUGGESTION_COUNT = 6;

/** Free text, with the branch's matching categories as suggestions. */
export function CategoryField({ control }: { control: Control<ProductFields> }): ReactNode {
  const { branchId } = useWorkplace();
  const categoryNames = useProductCategoryList({ branchId }).data?.names ?? [];
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'categoryName' });
  const suggestions = categoryNames
    .filter((name) => name !== value && foldForSearch(name).includes(foldForSearch(value)))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((name) => ({ value: name, label: name }));

  return (
    <>
      <TextField
        label="Category"
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {suggestions.length > 0 && (
        <ChipGroup
          label="Your categories"
          options={suggestions}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
