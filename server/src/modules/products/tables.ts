import type { Variation } from '@rumfa/contract/products/schemas';
import type { Generated, Selectable } from 'kysely';

import type { Json, Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    products: {
      id: string;
      branchId: string;
      name: string;
      searchName: string;
      categoryName: string;
      priceKobo: number;
      images: Generated<string[]>;
      variations: Json<Variation[]>;
      stock: number | null;
      lowStockAt: number;
      lowStockLeft: number | null;
      switchedOn: boolean;
      deletedAt: Date | null;
    };
  }
}

export type ProductRow = Selectable<Tables['products']>;
