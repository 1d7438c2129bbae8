import { listFailedRefunds, listPendingRefunds, retryRefund } from './actions/payments';
import type { World } from './world';

/** Delivers every delayed webhook, and finishes every refund, transfer and trip that is in progress. */
export async function drainProviders(world: World): Promise<void> {
  const {
    network,
    paystack,
    courier: { fleet },
  } = world;
  for (const webhook of [...network.delayedWebhooks]) await network.deliverWebhook(webhook);
  for (const refund of listPendingRefunds(world)) await paystack.moveRefund(refund, 'processed');
  for (const refund of listFailedRefunds(world)) await retryRefund(world, refund);
  for (const { report } of fleet.listLiveTrips()) await fleet.deliverOrder(report.reference);
  for (const { reference, status } of paystack.records.transfers) {
    if (status === 'pending') await paystack.setTransferStatus(reference, 'success');
  }
}
