import { createHmac } from 'node:crypto';

import { phone } from '@rumfa/contract/core/contact';
import { instant, point, text } from '@rumfa/contract/core/fields';
import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { koboAmount } from '@rumfa/contract/core/money';
import { deliveryStatusSchema } from '@rumfa/contract/deliveries/status';
import { z } from 'zod';

import { sameSecret } from '../platform/secrets';
import type { Settings } from '../platform/settings';
import type { DeliveryPartner } from '../ports/delivery-partner';
import { faultOf, ProviderFault, ProviderRefusal } from '../ports/provider-fault';

/** Below the app's 15 s request timeout, because a user waits for quotes and cancellations. */
const TIMEOUT_MS = 8000;
const REFUSAL_STATUSES = [409, 422];

// A missing or malformed descriptive field becomes null, so that it cannot block a status change.
const etaSchema = z.int().min(0).max(DAY_MINUTES).nullable().catch(null);

const quoteSchema = z.object({
  quoteId: text(200).min(1),
  feeKobo: koboAmount(),
  pickupEtaMin: etaSchema,
  expiresAt: instant,
});

const reportSchema = z.object({
  reference: z.string(),
  id: text(200).min(1),
  version: z.int().min(1),
  status: deliveryStatusSchema,
  rider: z
    .object({ name: text(100).min(1), phone: phone.nullable().catch(null) })
    .nullable()
    .catch(null),
  position: point.extend({ etaMin: etaSchema, recordedAt: instant }).nullable().catch(null),
  trackingUrl: text(2000)
    .pipe(z.url({ protocol: /^https?$/ }))
    .nullable()
    .catch(null),
  failureReason: text(200).min(1).nullable().catch(null),
  billedKobo: koboAmount().nullable().default(null),
});

const refusalSchema = z.object({ message: text(200).min(1) });

interface PartnerResponse {
  status: number;
  body: string;
}

/** A client of the HTTP protocol in docs/delivery-partners.md. */
export function createDeliveryPartner({
  id,
  name,
  baseUrl,
  apiKey,
  webhookSecret,
}: Settings['DELIVERY_PARTNERS'][number]): DeliveryPartner {
  async function sendRequest(path: string, body?: object): Promise<PartnerResponse> {
    try {
      const response = await fetch(baseUrl + path, {
        method: body ? 'POST' : 'GET',
        headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      return { status: response.status, body: await response.text() };
    } catch (error) {
      throw faultOf(name, error);
    }
  }

  function parseBody<Output>(schema: z.ZodType<Output>, body: string): Output {
    try {
      return schema.parse(JSON.parse(body));
    } catch (error) {
      throw faultOf(name, error);
    }
  }

  function parseResponse<Output>(
    schema: z.ZodType<Output>,
    { status, body }: PartnerResponse,
  ): Output {
    if (REFUSAL_STATUSES.includes(status))
      throw new ProviderRefusal(name, parseBody(refusalSchema, body).message);
    if (status >= 300) throw new ProviderFault(name, `unexpected HTTP status ${status}`);
    return parseBody(schema, body);
  }

  function parseOptionalReport(response: PartnerResponse): z.output<typeof reportSchema> | null {
    return response.status === 404 ? null : parseResponse(reportSchema, response);
  }

  return {
    id,
    name,
    getQuote: async (request) => parseResponse(quoteSchema, await sendRequest('/quotes', request)),
    createDelivery: async (request) =>
      parseResponse(reportSchema, await sendRequest('/deliveries', request)),
    findDelivery: async (reference) =>
      parseOptionalReport(await sendRequest(`/deliveries/${reference}`)),
    cancelDelivery: async (reference) =>
      parseOptionalReport(await sendRequest(`/deliveries/${reference}/cancel`, {})),
    isEventSigned: ({ headers, body }) =>
      sameSecret(
        String(headers['x-rumfa-signature']),
        createHmac('sha256', webhookSecret).update(body).digest('hex'),
      ),
    parseEvent: (body) => reportSchema.parse(JSON.parse(body.toString())),
  };
}
