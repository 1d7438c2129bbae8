import { setTimeout as delay } from 'node:timers/promises';

import { readResponse } from '@rumfa/dev/api-client';
import type { PaystackAccount } from '@rumfa/dev/stand-ins/paystack/account';

import type { Cluster } from './cluster';
import { sendWithFailover } from './failover-client';

const SETTLE_INTERVAL_MS = 500;
const FAILED_TRANSFER_PERIOD = 4;

async function settlePendingRecords(account: PaystackAccount): Promise<void> {
  for (const refund of account.records.refunds) {
    if (refund.status === 'pending') await account.moveRefund(refund, 'processed');
  }
  for (const [index, { reference, status }] of account.records.transfers.entries()) {
    const finalStatus = index % FAILED_TRANSFER_PERIOD === 0 ? 'failed' : 'success';
    if (status === 'pending') await account.setTransferStatus(reference, finalStatus);
  }
}

/**
 * Makes the stand-in settle refunds and transfers, and retry each webhook until a process
 * acknowledges it. Returns a function that stops it.
 */
export function connectPaystack(cluster: Cluster): () => Promise<void> {
  const { account } = cluster.standIns.paystack;
  account.deliverWebhook = (request) =>
    sendWithFailover(cluster, async (url) =>
      readResponse(await fetch(`${url}/webhooks/paystack`, request)),
    );

  let isConnected = true;
  async function settleUntilDisconnected(): Promise<void> {
    while (isConnected) {
      await settlePendingRecords(account);
      await delay(SETTLE_INTERVAL_MS);
    }
  }

  const disconnected = settleUntilDisconnected();
  return () => {
    isConnected = false;
    return disconnected;
  };
}
