import { PRODUCT_LIMITS } from '@rumfa/contract/products/schemas';
import { type ReactNode, useState } from 'react';

import { FormNumber } from '@/components/shared/form/FormNumber';
import { FormPhotos } from '@/components/shared/form/FormPhotos';
import { FormText } from '@/components/shared/form/FormText';
import { FormToggle } from '@/components/shared/form/FormToggle';
import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/PageScroll';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/use-disclosure';

import { DiscardDraftSheet } from '../DiscardDraftSheet';
import { CategoryField } from './CategoryField';
import { DeleteProductSheet } from './DeleteProductSheet';
import { EditConflictSheet } from './EditConflictSheet';
import { OptionGroupsCard } from './OptionGroupsCard';
import { type ConflictSide, type StoredProduct, useProductForm } from './use-product-form';
import { useSaveProduct } from './use-save-product';
import { VariationsCard } from './VariationsCard';

export function ProductForm({ product }: { product?: StoredProduct }): ReactNode {
  const conflictSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const discardSheet = useDisclosure();
  const formState = useProductForm(product);
  const { form, hasDraft, conflicts, resolveConflicts, discardEdits, closeDraft } = formState;
  const { control } = form;
  const { saveProduct, isSaving } = useSaveProduct(formState, {
    isNew: !product,
    onConflict: conflictSheet.open,
  });
  const [wasDraftRestored] = useState(hasDraft);

  function resolveAndSave(winningSide: ConflictSide): void {
    conflictSheet.close();
    resolveConflicts(winningSide);
    void saveProduct();
  }

  return (
    <StackPage
      title={product ? 'Edit product' : 'New product'}
      action={
        product && (
          <IconButton icon="trash-outline" label="Delete product" onPress={deleteSheet.open} />
        )
      }
      footer={
        <>
          {hasDraft && (
            <Text variant="caption" className="text-center">
              Kept as a draft on this phone until you save.
            </Text>
          )}
          <MutationButton
            label="Save product"
            shape="block"
            isLoading={isSaving}
            onPress={conflicts.length > 0 ? conflictSheet.open : saveProduct}
          />
        </>
      }
    >
      <PageScroll>
        {wasDraftRestored && hasDraft && (
          <Notice
            icon="create-outline"
            message="You are continuing a draft."
            control={
              <Button label="Discard" shape="compact" fill="white" onPress={discardSheet.open} />
            }
          />
        )}
        <Card>
          <FormPhotos
            control={control}
            name="images"
            label="Photos"
            hint={`Up to ${PRODUCT_LIMITS.images}. Customers see the first one in lists.`}
            maxCount={PRODUCT_LIMITS.images}
            keepsLocalFiles
          />
          <FormText control={control} name="name" label="Name" />
          <FormNumber control={control} name="priceKobo" format="naira" label="Price" />
          <CategoryField control={control} />
        </Card>
        <Card title="Stock">
          <FormNumber
            control={control}
            name="stock"
            format="integer"
            label="Stock count"
            hint="Leave empty if you do not count it."
          />
          <FormNumber
            control={control}
            name="lowStockAt"
            format="integer"
            label="Alert me when stock falls to"
          />
          <FormToggle
            control={control}
            name="switchedOn"
            label="Available"
            caption="Switch off to stop selling it for now."
          />
        </Card>
        <VariationsCard control={control} />
        <OptionGroupsCard control={control} />
      </PageScroll>
      {conflictSheet.isOpen && conflicts.length > 0 && (
        <EditConflictSheet
          conflicts={conflicts}
          onResolve={resolveAndSave}
          onClose={conflictSheet.close}
        />
      )}
      {deleteSheet.isOpen && product && (
        <DeleteProductSheet product={product} onDeleted={closeDraft} onClose={deleteSheet.close} />
      )}
      {discardSheet.isOpen && (
        <DiscardDraftSheet onDiscard={discardEdits} onClose={discardSheet.close} />
      )}
    </StackPage>
  );
}
