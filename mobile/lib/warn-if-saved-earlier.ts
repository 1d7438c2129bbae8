import isDeepEqual from 'fast-deep-equal';

import { showToast } from './toast';

/**
 * A create that is retried after a timeout returns the first attempt's `record`. If that differs
 * from `submittedFields`, this shows `message` and `advice` and returns true. Pass undefined for a
 * field that the server may adjust.
 */
export function warnIfSavedEarlier<SavedRecord extends object>(
  record: SavedRecord,
  submittedFields: NoInfer<Partial<SavedRecord>>,
  message: string,
  advice: string = 'Your later changes were not applied.',
): boolean {
  const isSavedEarlier = Object.entries(submittedFields).some(
    ([name, value]) =>
      value !== undefined && !isDeepEqual(record[name as keyof SavedRecord], value),
  );
  if (isSavedEarlier) showToast('caution', `${message} ${advice}`);
  return isSavedEarlier;
}
