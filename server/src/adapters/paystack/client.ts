import { z } from 'zod';

import { faultOf, ProviderFault, ProviderRefusal } from '../../ports/provider-fault';

const TIME_OUT_MS = 10_000;

const envelopeSchema = z.object({
  status: z.boolean(),
  message: z.string().catch(''),
  code: z.string().nullish(),
  data: z.unknown().optional(),
  meta: z.object({ next: z.string().nullish(), pageCount: z.coerce.number().optional() }).catch({}),
});
type Envelope = z.infer<typeof envelopeSchema>;

export type PaystackClient = (path: string, body?: object) => Promise<Envelope>;

/** Paystack's ids are 64-bit, so they are kept as text. */
export const paystackId = z.union([z.string(), z.number()]).transform(String);

/** Quotes ids before parsing, since a JavaScript number would round the largest. */
export function parsePaystackJson(body: string): unknown {
  return JSON.parse(
    body.replace(/(?<!\\)("(?:id|transaction)"\s*:\s*)(\d{16,})(?=\s*[,}])/g, '$1"$2"'),
  );
}

/** For `.catch`: turns one expected refusal into null and lets every other fault through. */
export function nullWhenRefused(expected: RegExp): (error: unknown) => null {
  return (error) => {
    if (error instanceof ProviderRefusal && expected.test(error.detail)) return null;
    throw error;
  };
}

// A bad key (401) or a rate limit (429) says nothing about the request, so both count as unclear.
const CLEAR_REFUSALS = [200, 400, 404, 422];

export function createPaystackClient(baseUrl: string, secretKey: string): PaystackClient {
  async function exchange(path: string, body?: object): Promise<[Response, Envelope]> {
    const response = await fetch(baseUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${secretKey}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIME_OUT_MS),
    });
    const responseBody = await response.text();
    try {
      return [response, envelopeSchema.parse(parsePaystackJson(responseBody))];
    } catch (error) {
      throw new Error(`status ${response.status} with an unreadable body`, { cause: error });
    }
  }

  return async (path, body) => {
    const [response, envelope] = await exchange(path, body).catch((error: unknown) => {
      throw faultOf('Paystack', error);
    });
    if (response.ok && envelope.status) return envelope;
    const Fault = CLEAR_REFUSALS.includes(response.status) ? ProviderRefusal : ProviderFault;
    const detail = [response.status, envelope.message, envelope.code].filter(Boolean).join(' ');
    throw new Fault('Paystack', detail);
  };
}
