import { CATEGORY_NAMES, categorySchema } from '@rumfa/contract/businesses/schemas';

export const CATEGORY_OPTIONS = categorySchema.options.map((value) => ({
  value,
  label: CATEGORY_NAMES[value],
}));
