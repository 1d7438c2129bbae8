import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';

import { NEW_PRODUCT_KEY, type ProductDraft } from './use-product-drafts';

interface ProductDraftRowProps {
  draftKey: string;
  draft: ProductDraft;
  onDiscard(): void;
}

export function ProductDraftRow({ draftKey, draft, onDiscard }: ProductDraftRowProps): ReactNode {
  const name = draft.values.name.trim() || 'Unnamed product';
  return (
    <Row
      title={name}
      caption={
        draftKey === NEW_PRODUCT_KEY ? 'Draft · not on sale yet' : 'Draft · changes not saved'
      }
      leading={<IconDisc icon="create-outline" />}
      control={
        <IconButton
          icon="trash-outline"
          label={`Discard the draft of ${name}`}
          fill="grey"
          onPress={onDiscard}
        />
      }
      onPress={() => router.push(`/products/${draftKey}`)}
    />
  );
}
