import { foldForSearch } from '@rumfa/contract/core/words';

/** Identifies a product where ids do not apply: in another branch, or in a CSV file. */
export function getNaturalKey({
  name,
  categoryName = '',
}: {
  name: string;
  categoryName?: string;
}): string {
  return `${foldForSearch(name)}\n${foldForSearch(categoryName)}`;
}
