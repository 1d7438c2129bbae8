import { z } from 'zod';

import type { Movement, MovementGateway, MovementKind } from '../../ports/paystack';
import { parseRefund, parseTransaction } from './charges';
import { nullWhenRefused, type PaystackClient } from './client';
import { parseLostDispute } from './disputes';
import { parseTransferStatus } from './transfers';

const PAGE_SIZE = '100';

const transferSchema = z.object({ reference: z.string(), amount: z.coerce.number() });
const disputedChargeSchema = z.object({ transaction: z.object({ amount: z.coerce.number() }) });

function parseChargeMovement(data: unknown): Movement | null {
  const { status, charge } = parseTransaction(data);
  // A reversed charge was paid first. Its refund or dispute is a movement of its own.
  return status === 'success' || status === 'reversed' ? charge : null;
}

function parseRefundMovement(data: unknown): Movement | null {
  const refund = parseRefund(data);
  return refund.status === 'failed' ? null : refund;
}

function parseDisputeMovement(data: unknown): Movement | null {
  const dispute = parseLostDispute(data);
  if (!dispute) return null;
  const amountKobo = dispute.amountKobo ?? disputedChargeSchema.parse(data).transaction.amount;
  return { id: dispute.id, reference: dispute.chargeRef, amountKobo };
}

function parseTransferMovement(data: unknown): Movement {
  const { reference, amount } = transferSchema.parse(data);
  const isDebited = ['pending', 'paid'].includes(parseTransferStatus(data));
  return { id: reference, reference, amountKobo: isDebited ? amount : 0 };
}

interface Resource {
  listPath: string;
  /** The movement's `id` is appended to this. */
  detailPath: string;
  parseMovement(data: unknown): Movement | null;
}

const RESOURCES: Record<MovementKind, Resource> = {
  charge: {
    listPath: '/transaction',
    detailPath: '/transaction/',
    parseMovement: parseChargeMovement,
  },
  refund: { listPath: '/refund', detailPath: '/refund/', parseMovement: parseRefundMovement },
  dispute: { listPath: '/dispute', detailPath: '/dispute/', parseMovement: parseDisputeMovement },
  transfer: {
    listPath: '/transfer',
    detailPath: '/transfer/verify/',
    parseMovement: parseTransferMovement,
  },
};

export function createMovementGateway(paystack: PaystackClient): MovementGateway {
  return {
    async listMovements(kind, { start, end }) {
      const { listPath, parseMovement } = RESOURCES[kind];
      const movements: Movement[] = [];
      for (let page = 1; ; page += 1) {
        // Paystack's OpenAPI file spells the page size one way or the other, depending on the list.
        const search = new URLSearchParams({
          from: start.toISOString(),
          to: end.toISOString(),
          page: String(page),
          perPage: PAGE_SIZE,
          per_page: PAGE_SIZE,
        });
        const { data, meta } = await paystack(`${listPath}?${search}`);
        const records = z.array(z.unknown()).parse(data);
        movements.push(...records.flatMap((record) => parseMovement(record) ?? []));
        if (records.length === 0 || page === meta.pageCount) return movements;
      }
    },
    async findMovement(kind, id) {
      const { detailPath, parseMovement } = RESOURCES[kind];
      const response = await paystack(detailPath + encodeURIComponent(id)).catch(
        nullWhenRefused(/^404|not found/i),
      );
      return response && parseMovement(response.data);
    },
  };
}
