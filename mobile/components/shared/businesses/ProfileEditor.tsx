import { zodResolver } from '@hookform/resolvers/zod';
import type { ProfileUpdate } from '@rumfa/contract/businesses/profile';
import isEqual from 'fast-deep-equal';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldValues, useForm, useFormState } from 'react-hook-form';
import type { z } from 'zod';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { UnsavedChangesGuard } from '@/components/shared/form/UnsavedChangesGuard';
import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { PageScroll } from '@/components/ui/PageScroll';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { RequestError } from '@/lib/backend/request-errors';
import { showValidationToast } from '@/lib/forms';
import { showRequestError } from '@/lib/store/define-mutation';
import { showToast } from '@/lib/toast';

export interface ProfileEditorProps<Values extends FieldValues> {
  title: string;
  schema: z.ZodType<Values, Values>;
  /** The server's latest values. The form follows them until the user edits it. */
  savedValues: Values;
  renderFields(control: Control<Values>): ReactNode;
  /** Resolves with null after a failure. */
  onSave(update: ProfileUpdate<Values>, onError: (error: RequestError) => void): Promise<unknown>;
}

function createUpdate<Values extends FieldValues>(
  initialValues: Values,
  editedValues: Values,
): ProfileUpdate<Values> {
  const update: ProfileUpdate<Values> = { changes: {}, expected: {} };
  for (const field of Object.keys(initialValues) as (keyof Values)[]) {
    if (isEqual(initialValues[field], editedValues[field])) continue;
    update.changes[field] = editedValues[field];
    update.expected[field] = initialValues[field];
  }
  return update;
}

/** A page that edits some fields of a business or branch, and reports a conflicting edit. */
export function ProfileEditor<Values extends FieldValues>({
  title,
  schema,
  savedValues,
  renderFields,
  onSave,
}: ProfileEditorProps<Values>): ReactNode {
  const [initialValues, setInitialValues] = useState(savedValues);
  const [isSaved, setIsSaved] = useState(false);
  const conflictSheet = useDisclosure();
  const { control, handleSubmit, getValues } = useForm<Values>({
    resolver: zodResolver(schema),
    values: initialValues,
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  if (!isDirty && !isEqual(initialValues, savedValues)) setInitialValues(savedValues);

  function handleError(error: RequestError): void {
    if (error.code === 'changed_meanwhile') conflictSheet.open();
    else showRequestError(error);
  }

  async function saveChanges(): Promise<void> {
    if (!(await onSave(createUpdate(initialValues, getValues()), handleError))) return;
    showToast('good', 'Your changes are saved.');
    setIsSaved(true);
  }

  function loadSavedValues(): void {
    setInitialValues(savedValues);
    conflictSheet.close();
  }

  return (
    <StackPage
      title={title}
      footer={
        <MutationButton
          label="Save changes"
          shape="block"
          disabled={!isDirty}
          isLoading={isSubmitting}
          onPress={handleSubmit(saveChanges, showValidationToast)}
        />
      }
    >
      <PageScroll>{renderFields(control)}</PageScroll>
      {conflictSheet.isOpen && (
        <ConfirmSheet
          icon="people-outline"
          title="Someone else changed this"
          message="They saved while you were editing, so your change was not saved. Load their version, then make your change again."
          confirmLabel="Load their version"
          onConfirm={loadSavedValues}
          onClose={conflictSheet.close}
        />
      )}
      <UnsavedChangesGuard isDirty={isDirty} isFinished={isSaved} />
    </StackPage>
  );
}
