import { type PricedLine, PRODUCT_LIMITS, productRefusal } from '@rumfa/contract/products/schemas';
import { lowStockLeft, stockHolder } from '@rumfa/contract/products/stock';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';

import { json } from '../../platform/database';
import { type Placeholders, precompile } from '../../platform/precompile';
import type { Tx } from '../../platform/runtime';
import { notify } from '../notifications/notify';
import { type ProductIdParams, selectProductsById } from './queries';
import type { ProductRow } from './tables';
import { emitProductEvent } from './write-products';

const STOCK_COLUMNS = ['id', 'name', 'stock', 'variations', 'lowStockAt', 'switchedOn'] as const;

type StockLine = Pick<PricedLine, 'productId' | 'variationId' | 'qty'>;

interface StockMove {
  name: string;
  before: number;
  after: number;
}

/** Takes the product's share of `lines` from the row in hand. A negative quantity puts back. */
export function countOut(
  product: Pick<ProductRow, (typeof STOCK_COLUMNS)[number]>,
  lines: StockLine[],
): StockMove[] {
  const wanted = new Map<{ name: string; stock: number | null }, number>();
  for (const line of lines.filter(({ productId }) => productId === product.id)) {
    const holder = stockHolder(product, line.variationId);
    wanted.set(holder, (wanted.get(holder) ?? 0) + line.qty);
  }
  return [...wanted].flatMap(([holder, qty]) => {
    const before = holder.stock;
    if (before === null) return [];
    const name = holder === product ? product.name : `${product.name} (${holder.name})`;
    if (before < qty) {
      const left = before === 0 ? 'is sold out' : `has only ${before} left`;
      throw productRefusal('out_of_stock', `${name} ${left}, and this order needs ${qty}.`);
    }
    holder.stock = Math.min(before - qty, PRODUCT_LIMITS.stock);
    return [{ name, before, after: holder.stock }];
  });
}

function stockAlert({ name, before, after }: StockMove, threshold: number): string | null {
  if (after === 0) return `${name} is sold out`;
  return before > threshold && after <= threshold ? `${name} is running low: ${after} left` : null;
}

const lockStockQuery = precompile((db, params: ProductIdParams) =>
  selectProductsById(db, params).clearSelect().select(STOCK_COLUMNS).orderBy('id').forUpdate(),
);

const updateStockQuery = precompile(
  (_db, { counts, productIds }: Placeholders<{ counts: string; productIds: string[] }>) => sql`
    update products
    set stock = counts.stock, variations = counts.variations, low_stock_left = counts.low
    from jsonb_to_recordset(${counts}) as counts (id uuid, stock int, variations jsonb, low int)
    where products.id = counts.id and products.id in (${sql.join(productIds)})`,
);

/** Takes stock for all the lines or for none. A negative quantity puts stock back. */
export async function moveStock(
  tx: Tx,
  { businessId, branchId }: { businessId: string; branchId: string },
  lines: StockLine[],
): Promise<void> {
  const productIds = uniq(lines.map((line) => line.productId));
  const products = await lockStockQuery.execute(tx, { branchId, productIds });
  const counted = products
    .map((product) => ({ product, moves: countOut(product, lines) }))
    .filter(({ moves }) => moves.length > 0);
  if (counted.length === 0) return;

  const counts = counted.map(({ product }) => ({
    id: product.id,
    stock: product.stock,
    variations: product.variations,
    low: lowStockLeft(product),
  }));
  updateStockQuery.enqueue(tx, { counts: json(counts), productIds });

  // Above the threshold availability cannot change, and the order's own event reports the sale.
  const lowStockProducts = counted
    .filter(({ product, moves }) =>
      moves.some(({ before, after }) => Math.min(before, after) <= product.lowStockAt),
    )
    .map(({ product }) => product);
  emitProductEvent(tx, branchId, lowStockProducts);

  for (const { product, moves } of counted) {
    for (const move of moves) {
      const title = stockAlert(move, product.lowStockAt);
      if (title) notify(tx, { type: 'stock', businessId, branchId, targetId: product.id, title });
    }
  }
}
