import type { DeliveryPartner } from './delivery-partner';
import type { Mailer, PushSender, SmsSender } from './messaging';
import type { ChargeGateway, TransferGateway } from './paystack';

export interface Ports {
  clock: { now(): Date };
  mailer: Mailer;
  sms?: SmsSender;
  push?: PushSender;
  charges: ChargeGateway;
  transfers: TransferGateway;
  deliveryPartners: DeliveryPartner[];
}
