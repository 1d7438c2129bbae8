import { id } from '@rumfa/contract/core/fields';

import { transact } from '../../platform/runtime';
import { webhookRoute } from '../../platform/webhook-route';
import { findPartner, getPartner } from '../deliveries/partners';
import { findDelivery } from '../deliveries/queries';
import { applyPartnerReport } from './apply-partner-report';

/** An event for an unknown reference, or for another partner's delivery, is acknowledged and ignored. */
export const partnerWebhookRoute = webhookRoute('/webhooks/delivery-partners/:partnerId', {
  isSigned: (request, runtime) =>
    findPartner(runtime, request.params.partnerId)?.isEventSigned(request) ?? false,
  async handle({ params: { partnerId = '' }, body }, runtime) {
    const report = getPartner(runtime, partnerId).parseEvent(body);
    const deliveryId = id.safeParse(report.reference).data;
    const delivery = deliveryId ? await findDelivery(runtime, deliveryId) : undefined;
    if (delivery?.partnerId === partnerId)
      await transact(runtime, (tx) => applyPartnerReport(tx, delivery, report));
  },
});
