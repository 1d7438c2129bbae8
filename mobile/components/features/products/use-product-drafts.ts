import { isMediaUrl } from '@rumfa/contract/media/schemas';
import type { ProductFields } from '@rumfa/contract/products/schemas';

import { type DraftGroup, useDraftGroup } from '@/hooks/use-draft';
import { useWorkplace } from '@/hooks/use-workplace';
import { usePorts } from '@/lib/ports/ports-context';

/** A draft's key is the last segment of its editor's route: a product id, or this value. */
export const NEW_PRODUCT_KEY = 'new';

export interface ProductDraft {
  productId: string;
  /** The stored values that the edit started from. */
  base: ProductFields;
  values: ProductFields;
}

/** The unsaved product edits in the current branch. */
export function useProductDrafts(): DraftGroup<ProductDraft> {
  const { branchId } = useWorkplace();
  const { localFiles } = usePorts();
  const drafts = useDraftGroup<ProductDraft>(`product:${branchId}:`);

  function deleteDraftWithPhotos(key: string): void {
    const localUris =
      drafts.draftsByKey[key]?.values.images.filter((uri) => !isMediaUrl(uri)) ?? [];
    drafts.deleteDraft(key);
    for (const uri of localUris) void localFiles.deleteFile(uri);
  }

  return { ...drafts, deleteDraft: deleteDraftWithPhotos };
}
