import { LOCAL_SECRETS } from '../local-settings';
import type { MovableClock } from './clock';
import { COURIER_PROFILES, type CourierStandIn, startCourier } from './courier/start';
import { Inbox } from './inbox';
import { type PaystackStandIn, startPaystack } from './paystack/start';
import { type SmppStandIn, startSmpp } from './smpp';
import { startSmtp } from './smtp';

export interface StandIns {
  inbox: Inbox;
  paystack: PaystackStandIn;
  smpp: SmppStandIn;
  couriers: Record<keyof typeof COURIER_PROFILES, CourierStandIn>;
  /** The settings that point a real server at these stand-ins. */
  environment: Record<string, string>;
  stop(): Promise<unknown>;
}

/** Starts every outside service that the server talks to. Their webhooks go to `serverUrl`. */
export async function startStandIns(
  serverUrl: string,
  clock: MovableClock,
  paystackPort?: number,
): Promise<StandIns> {
  const inbox = new Inbox();
  const [paystack, smtp, smpp, zuwa, kiakia] = await Promise.all([
    startPaystack(clock, paystackPort),
    startSmtp(inbox),
    startSmpp(inbox),
    startCourier(COURIER_PROFILES.zuwa, serverUrl, clock),
    startCourier(COURIER_PROFILES.kiakia, serverUrl, clock),
  ]);
  paystack.account.webhookUrl = `${serverUrl}/webhooks/paystack`;
  return {
    inbox,
    paystack,
    smpp,
    couriers: { zuwa, kiakia },
    environment: {
      ...LOCAL_SECRETS,
      PUBLIC_URL: serverUrl,
      MAIL_FROM: 'Rumfa <hello@rumfa.test>',
      SMTP_URL: smtp.url,
      SMPP_URL: smpp.url,
      PAYSTACK_BASE_URL: paystack.url,
      DELIVERY_PARTNERS: JSON.stringify([zuwa.settings, kiakia.settings]),
    },
    stop: () => Promise.all([paystack, smtp, smpp, zuwa, kiakia].map((standIn) => standIn.stop())),
  };
}
