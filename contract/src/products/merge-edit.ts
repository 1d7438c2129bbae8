import isEqual from 'fast-deep-equal';

import type { ProductFields, Variation } from './schemas';

/** `base` is the value when editing began, and `current` is the stored value now. */
interface Versions<Value> {
  base: Value | undefined;
  edited: Value;
  current: Value;
}

interface FieldLocation {
  /** `variations` stands for a whole variation, which one side removed and the other changed. */
  field: keyof ProductFields | 'priceDeltaKobo';
  variationName?: string;
}

export interface EditConflict extends FieldLocation {
  edited: unknown;
  current: unknown;
}

function mergeValue<Value>(
  { base, edited, current }: Versions<Value>,
  location: FieldLocation,
  conflicts: EditConflict[],
): Value {
  if (isEqual(edited, base)) return current;
  if (!isEqual(current, base) && !isEqual(current, edited))
    conflicts.push({ ...location, edited, current });
  return edited;
}

function selectField<Value, Field extends keyof Value>(
  { base, edited, current }: Versions<Value>,
  field: Field,
): Versions<Value[Field]> {
  return { base: base?.[field], edited: edited[field], current: current[field] };
}

function mergeVariation(
  versions: Versions<Variation | undefined>,
  conflicts: EditConflict[],
): Variation | undefined {
  const { base, edited, current } = versions;
  const variationName = (edited ?? current)?.name;
  if (!edited || !current)
    return mergeValue(versions, { field: 'variations', variationName }, conflicts);

  const mergeField = <Field extends Exclude<keyof Variation, 'id'>>(
    field: Field,
  ): Variation[Field] =>
    mergeValue(selectField({ base, edited, current }, field), { field, variationName }, conflicts);
  return {
    id: edited.id,
    name: mergeField('name'),
    priceDeltaKobo: mergeField('priceDeltaKobo'),
    stock: mergeField('stock'),
  };
}

function mergeVariations(
  { base, edited, current }: Versions<Variation[]>,
  conflicts: EditConflict[],
): Variation[] {
  if (isEqual(edited, base)) return current;
  const variationIds = new Set([...edited, ...current].map(({ id }) => id));
  return [...variationIds].flatMap((variationId) => {
    const hasId = ({ id }: Variation): boolean => id === variationId;
    return (
      mergeVariation(
        { base: base?.find(hasId), edited: edited.find(hasId), current: current.find(hasId) },
        conflicts,
      ) ?? []
    );
  });
}

/**
 * A three-way merge, field by field and variation by variation. Where both sides changed a field
 * to different values, `fields` holds the edited value and `conflicts` reports it.
 */
export function mergeProductEdit(versions: Versions<ProductFields>): {
  fields: ProductFields;
  conflicts: EditConflict[];
} {
  const conflicts: EditConflict[] = [];
  const mergeField = <Field extends keyof ProductFields>(field: Field): ProductFields[Field] =>
    mergeValue(selectField(versions, field), { field }, conflicts);
  const fields = {
    name: mergeField('name'),
    categoryName: mergeField('categoryName'),
    priceKobo: mergeField('priceKobo'),
    images: mergeField('images'),
    variations: mergeVariations(selectField(versions, 'variations'), conflicts),
    optionGroups: mergeField('optionGroups'),
    stock: mergeField('stock'),
    lowStockAt: mergeField('lowStockAt'),
    switchedOn: mergeField('switchedOn'),
  };
  return { fields, conflicts };
}
