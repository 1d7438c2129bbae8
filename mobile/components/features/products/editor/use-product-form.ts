import { zodResolver } from '@hookform/resolvers/zod';
import { type EditConflict, mergeProductEdit } from '@rumfa/contract/products/merge-edit';
import {
  DEFAULT_PRODUCT_FIELDS,
  pickProductFields,
  type ProductFields,
  validProductFields,
} from '@rumfa/contract/products/schemas';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useRequestId } from '@/hooks/use-request-id';

import { NEW_PRODUCT_KEY, useProductDrafts } from '../use-product-drafts';

/** FormNumber shows NaN as an empty field. */
const EMPTY_VALUES: ProductFields = { ...DEFAULT_PRODUCT_FIELDS, priceKobo: NaN };

export type StoredProduct = ProductFields & { id: string };
export type ConflictSide = 'edited' | 'current';

export interface ProductFormState {
  form: UseFormReturn<ProductFields>;
  /** For a new product, the id that it is created with. */
  productId: string;
  hasDraft: boolean;
  conflicts: EditConflict[];
  getBase(): ProductFields;
  resolveConflicts(winningSide: ConflictSide): void;
  discardEdits(): void;
  /** Deletes the draft and stops saving it. Call it after a save or a delete. */
  closeDraft(): void;
}

/** A product form that saves a draft on each change, and whose unedited fields follow `product`. */
export function useProductForm(product: StoredProduct | undefined): ProductFormState {
  const { draftsByKey, saveDraft, deleteDraft } = useProductDrafts();
  const requestId = useRequestId();
  const draftKey = product?.id ?? NEW_PRODUCT_KEY;
  const draft = draftsByKey[draftKey];
  const productId = product?.id ?? draft?.productId ?? requestId;
  const current = product ? pickProductFields(product) : EMPTY_VALUES;

  const baseRef = useRef(draft?.base ?? current);
  const isClosedRef = useRef(false);
  const form = useForm<ProductFields>({
    resolver: zodResolver(validProductFields),
    defaultValues: draft?.values ?? current,
  });

  const syncDraft = useEffectEvent((values: ProductFields) => {
    if (isClosedRef.current) return;
    if (isEqual(values, baseRef.current)) deleteDraft(draftKey);
    else saveDraft(draftKey, { productId, base: baseRef.current, values });
  });
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => syncDraft(values) }),
    [form],
  );

  function rebaseForm(values: ProductFields): void {
    baseRef.current = current;
    form.reset(values);
  }

  // With a conflict the base stays as it is, so that the save asks which value to keep.
  const mergeStoredChanges = useEffectEvent(() => {
    if (isEqual(current, baseRef.current)) return;
    const { fields, conflicts } = mergeProductEdit({
      base: baseRef.current,
      edited: form.getValues(),
      current,
    });
    if (conflicts.length === 0) rebaseForm(fields);
  });
  useEffect(() => {
    if (product) mergeStoredChanges();
  }, [product]);

  function resolveConflicts(winningSide: ConflictSide): void {
    const edited = form.getValues();
    // The merge prefers `edited`, so swapping the sides makes it prefer the stored values.
    const sides =
      winningSide === 'edited' ? { edited, current } : { edited: current, current: edited };
    rebaseForm(mergeProductEdit({ base: baseRef.current, ...sides }).fields);
  }

  function closeDraft(): void {
    isClosedRef.current = true;
    deleteDraft(draftKey);
  }

  return {
    form,
    productId,
    hasDraft: draft !== undefined,
    conflicts:
      product && draft
        ? mergeProductEdit({ base: draft.base, edited: draft.values, current }).conflicts
        : [],
    getBase: () => baseRef.current,
    resolveConflicts,
    discardEdits: () => rebaseForm(current),
    closeDraft,
  };
}
