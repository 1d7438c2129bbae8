import { z } from 'zod';

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional().describe("The previous page's `nextCursor`"),
  limit: z.coerce.number<number>().int().min(1).max(100).default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Paged<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
