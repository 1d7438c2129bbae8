import formBody from '@fastify/formbody';
import Fastify from 'fastify';

import { LOCAL_SECRETS } from '../../local-settings';
import type { MovableClock } from '../clock';
import { type Outage, sufferOutages } from '../outage';
import { PaystackAccount } from './account';
import { sendRefusal } from './answers';
import { serveBanks } from './bank-api';
import { serveCharges } from './charge-api';
import { serveCheckout } from './checkout-page';
import { serveHistory } from './history-api';
import { serveTransfers } from './transfer-api';

export interface PaystackStandIn {
  url: string;
  account: PaystackAccount;
  outage: Outage;
  stop(): Promise<void>;
}

export async function startPaystack(clock: MovableClock, port = 0): Promise<PaystackStandIn> {
  const http = Fastify({ forceCloseConnections: true });
  const account = new PaystackAccount(clock);
  const standIn: PaystackStandIn = { url: '', account, outage: 'none', stop: () => http.close() };

  await http.register(formBody);
  serveCheckout(http, account);
  await http.register(async (api) => {
    sufferOutages(api, () => standIn.outage);
    api.addHook('onRequest', async ({ headers }, reply) => {
      if (headers.authorization !== `Bearer ${LOCAL_SECRETS.PAYSTACK_SECRET_KEY}`)
        return sendRefusal(reply, 401, 'Invalid key');
      if (account.isRateLimited)
        return sendRefusal(reply.header('x-ratelimit-reset', 60), 429, 'Rate limit exceeded');
    });
    serveCharges(api, account);
    serveBanks(api);
    serveTransfers(api, account);
    serveHistory(api, account);
  });
  standIn.url = await http.listen({ host: '127.0.0.1', port });
  return standIn;
}
