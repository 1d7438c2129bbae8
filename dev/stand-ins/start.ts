import { LOCAL_SECRETS } from '../local-settings';
import { Inbox } from './inbox';
import { type PaystackStandIn, startPaystack } from './paystack/start';
import { type SmppStandIn, startSmpp } from './smpp';
import { startSmtp } from './smtp';

export interface StandIns {
  inbox: Inbox;
  paystack: PaystackStandIn;
  smpp: SmppStandIn;
  /** The settings that point a real server at these stand-ins. */
  environment: Record<string, string>;
  stop(): Promise<unknown>;
}

/** Starts every outside service that the server talks to. Their webhooks go to `serverUrl`. */
export async function startStandIns(serverUrl: string, paystackPort?: number): Promise<StandIns> {
  const inbox = new Inbox();
  const [paystack, smtp, smpp] = await Promise.all([
    startPaystack(paystackPort),
    startSmtp(inbox),
    startSmpp(inbox),
  ]);
  paystack.account.webhookUrl = `${serverUrl}/webhooks/paystack`;
  return {
    inbox,
    paystack,
    smpp,
    environment: {
      ...LOCAL_SECRETS,
      PUBLIC_URL: serverUrl,
      MAIL_FROM: 'Rumfa <hello@rumfa.test>',
      SMTP_URL: smtp.url,
      SMPP_URL: smpp.url,
      PAYSTACK_BASE_URL: paystack.url,
    },
    stop: () => Promise.all([paystack.stop(), smtp.stop(), smpp.stop()]),
  };
}
