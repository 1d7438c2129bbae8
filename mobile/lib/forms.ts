import type { FieldErrors, FieldValues, Path, UseFormSetError } from 'react-hook-form';

import type { RequestError } from '@/lib/backend/request-errors';
import { showRequestError } from '@/lib/store/define-mutation';
import { showToast } from '@/lib/toast';

/** Returns an `onError` for `mutate` that also puts the server's field errors beside their fields. */
export function createFormErrorHandler<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
): (error: RequestError) => void {
  return (error) => {
    for (const [path, message] of Object.entries(error.fields ?? {}))
      setError(path as Path<Values>, { message });
    showRequestError(error);
  };
}

/** An `onInvalid` for `handleSubmit` on a long form, where the invalid field may be off screen. */
export function showValidationToast(errors: FieldErrors): void {
  showToast(
    'bad',
    Object.keys(errors).length === 1
      ? 'Check the field marked in red.'
      : 'Check the fields marked in red.',
  );
}
