import { TXN_STATUS_LABELS } from '@rumfa/contract/wallet/labels';
import type { TxnFilter } from '@rumfa/contract/wallet/schemas';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useBranchOptions } from '@/hooks/use-branch-options';

import { DateRangeFields } from './DateRangeFields';

const STATUS_OPTIONS: { value: TxnFilter['status']; label: string }[] = [
  { value: undefined, label: 'Any' },
  { value: 'available', label: TXN_STATUS_LABELS.available },
  { value: 'pending', label: TXN_STATUS_LABELS.pending },
];

interface TxnFilterSheetProps {
  initialFilter: TxnFilter;
  onApply(filter: TxnFilter): void;
  onClose(): void;
}

export function TxnFilterSheet({
  initialFilter,
  onApply,
  onClose,
}: TxnFilterSheetProps): ReactNode {
  const [filter, setFilter] = useState(initialFilter);
  const branchOptions = useBranchOptions();

  function updateFilter(changes: TxnFilter): void {
    setFilter({ ...filter, ...changes });
  }

  function applyFilter(nextFilter: TxnFilter): void {
    onApply(nextFilter);
    onClose();
  }

  const footer = (
    <>
      <Button label="Show transactions" onPress={() => applyFilter(filter)} />
      <Button label="Clear filters" fill="grey" onPress={() => applyFilter({})} />
    </>
  );
  return (
    <Sheet title="Filters" footer={footer} onClose={onClose}>
      <Segments
        label="Status"
        track="grey"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => updateFilter({ status })}
      />
      {branchOptions.length > 1 && (
        <SelectField
          label="Branch"
          options={[{ value: undefined, label: 'All branches' }, ...branchOptions]}
          value={filter.branchId}
          onChange={(branchId) => updateFilter({ branchId })}
        />
      )}
      <DateRangeFields value={filter} onChange={updateFilter} />
    </Sheet>
  );
}
