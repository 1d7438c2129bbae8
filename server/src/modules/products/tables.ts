import type { OptionGroup, Variation } from '@rumfa/contract/products/schemas';
import type { Selectable } from 'kysely';

import type { Json, Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    products: {
      id: string;
      branchId: string;
      name: string;
      searchName: string;
      categoryName: string;
      categoryKey: string;
      priceKobo: number;
      images: string[];
      variations: Json<Variation[]>;
      optionGroups: Json<OptionGroup[]>;
      stock: number | null;
      lowStockAt: number;
      lowStockLeft: number | null;
      switchedOn: boolean;
      deletedAt: Date | null;
    };
    productImports: { branchId: string; id: string; addedCount: number; changedCount: number };
  }
}

export type ProductRow = Selectable<Tables['products']>;
