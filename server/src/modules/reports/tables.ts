import type { Period } from '@rumfa/contract/reports/periods';
import type { BestSeller } from '@rumfa/contract/reports/schemas';

interface ItemSale extends Omit<BestSeller, 'id'> {
  businessId: string;
  branchId: string;
  itemId: string;
}

declare module '../../platform/database' {
  interface Tables {
    stagedItemSales: ItemSale & { soldAt: Date };
    itemSales: ItemSale & { period: Period; periodStart: string; lastSoldAt: Date };
  }
}
