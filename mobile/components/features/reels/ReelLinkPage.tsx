import type { CatalogueItem } from '@rumfa/contract/reels/schemas';
import { type ReactNode, useState } from 'react';

import {
  CATALOGUE_TYPE_OPTIONS,
  CataloguePicker,
  getDefaultCatalogueType,
} from '@/components/shared/ads/CataloguePicker';
import { StackPage } from '@/components/shared/StackPage';
import { Segments } from '@/components/ui/Segments';
import { useWorkplace } from '@/hooks/use-workplace';
import { navigateBack } from '@/lib/navigation';

import { useReelDraft } from './use-reel-draft';

export function ReelLinkPage(): ReactNode {
  const { category } = useWorkplace();
  const { draft, updateDetails } = useReelDraft();
  const [type, setType] = useState(draft.linkedItem?.type ?? getDefaultCatalogueType(category));

  function linkItem(linkedItem: CatalogueItem): void {
    updateDetails({ linkedItem });
    navigateBack();
  }

  return (
    <StackPage title="Link your reel">
      <CataloguePicker
        type={type}
        header={
          <Segments
            label="Kind of link"
            options={CATALOGUE_TYPE_OPTIONS}
            value={type}
            onChange={setType}
          />
        }
        selectedId={draft.linkedItem?.id}
        onSelect={linkItem}
      />
    </StackPage>
  );
}
