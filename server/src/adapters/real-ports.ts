import type { Settings } from '../platform/settings';
import type { Ports } from '../ports/ports';
import { createDeliveryPartner } from './delivery-partner';
import { createChargeGateway } from './paystack/charges';
import { createPaystackClient } from './paystack/client';
import { createTransferGateway } from './paystack/transfers';
import { createSmppSender } from './smpp-sender';
import { createSmtpMailer } from './smtp-mailer';

export function realPorts(settings: Settings): Ports {
  const paystack = createPaystackClient(settings.PAYSTACK_BASE_URL, settings.PAYSTACK_SECRET_KEY);
  return {
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: settings.SMPP_URL ? createSmppSender(settings.SMPP_URL, settings.SMS_SENDER) : undefined,
    charges: createChargeGateway(paystack),
    transfers: createTransferGateway(paystack),
    deliveryPartners: settings.DELIVERY_PARTNERS.map(createDeliveryPartner),
  };
}
