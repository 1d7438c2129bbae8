import { type Assignment, ROLE_NAMES } from '@rumfa/contract/staff/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckRow } from '@/components/ui/CheckRow';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SelectField } from '@/components/ui/SelectField';
import { useBranchOptions } from '@/hooks/use-branch-options';

const ROLE_OPTIONS = [
  { role: 'staff', caption: 'Handles orders, bookings and chat, and collects payments.' },
  {
    role: 'manager',
    caption:
      'Also opens the branch, edits what it sells, refunds and sees revenue. Cannot withdraw money.',
  },
] as const;

interface AssignmentFieldsProps {
  value: Assignment;
  onChange(changes: Partial<Assignment>): void;
}

export function AssignmentFields({ value, onChange }: AssignmentFieldsProps): ReactNode {
  const branchOptions = useBranchOptions();

  return (
    <>
      <SelectField
        label="Branch"
        options={branchOptions}
        value={value.branchId}
        onChange={(branchId) => onChange({ branchId })}
      />
      <FieldFrame label="Role">
        <View role="radiogroup" aria-label="Role" className="gap-1">
          {ROLE_OPTIONS.map(({ role, caption }) => (
            <CheckRow
              key={role}
              role="radio"
              label={ROLE_NAMES[role]}
              caption={caption}
              isChecked={role === value.role}
              onPress={() => onChange({ role })}
            />
          ))}
        </View>
      </FieldFrame>
    </>
  );
}
