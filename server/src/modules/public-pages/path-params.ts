import { id } from '@rumfa/contract/core/fields';
import { notFound } from '@rumfa/contract/core/refusal';
import { z } from 'zod';

const pathSegment = z.string().regex(/^[a-z\d-]+$/);

export const businessParams = z.object({ qrSlug: pathSegment });
export const branchParams = businessParams.extend({ branchId: id });
export const paymentParams = z.object({ reference: pathSegment });

/** Throws 404 instead of 400, because a mistyped link is a missing page to a visitor. */
export function parsePathParams<Params>(schema: z.ZodType<Params>, params: unknown): Params {
  const result = schema.safeParse(params);
  if (!result.success) throw notFound('page');
  return result.data;
}
