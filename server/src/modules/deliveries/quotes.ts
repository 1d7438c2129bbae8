import type { deliveryEndpoints } from '@rumfa/contract/deliveries/endpoints';
import { type deliveryQuoteSchema, deliveryRefusal } from '@rumfa/contract/deliveries/schemas';
import { pick, sortBy } from 'es-toolkit';
import type { z } from 'zod';

import type { Runtime } from '../../platform/runtime';
import { keyedDigest, sameSecret } from '../../platform/secrets';
import type { DeliveryPartner, QuoteRequest, Trip } from '../../ports/delivery-partner';
import { ProviderFault, ProviderRefusal } from '../../ports/provider-fault';

export type SignedQuote = z.output<typeof deliveryQuoteSchema>;
type QuoteList = z.output<typeof deliveryEndpoints.deliveryQuoteList.response>;
type UnavailablePartner = QuoteList['unavailablePartners'][number];

function toQuoteRequest({ pickup, dropoff }: Trip): QuoteRequest {
  return {
    pickup: pick(pickup, ['address', 'lat', 'lng']),
    dropoff: pick(dropoff, ['address', 'lat', 'lng']),
  };
}

/** Quotes are not stored. The signature lets the server trust one that the app sends back. */
function signQuote(
  { settings }: Runtime,
  trip: Trip,
  { partnerId, partnerName, quoteId, feeKobo, expiresAt }: Omit<SignedQuote, 'signature'>,
): string {
  const signedFields = [
    trip.orderNumber,
    toQuoteRequest(trip),
    partnerId,
    partnerName,
    quoteId,
    feeKobo,
    expiresAt,
  ];
  return keyedDigest(settings.APP_SECRET, `delivery-quote:${JSON.stringify(signedFields)}`);
}

async function fetchQuote(
  runtime: Runtime,
  partner: DeliveryPartner,
  trip: Trip,
): Promise<SignedQuote | UnavailablePartner> {
  const partnerFields = { partnerId: partner.id, partnerName: partner.name };
  try {
    const quote = { ...partnerFields, ...(await partner.getQuote(toQuoteRequest(trip))) };
    return { ...quote, signature: signQuote(runtime, trip, quote) };
  } catch (error) {
    if (error instanceof ProviderRefusal) return { ...partnerFields, reason: error.detail };
    if (!(error instanceof ProviderFault)) throw error;
    runtime.log.warn(error.message);
    return { ...partnerFields, reason: 'We could not reach them.' };
  }
}

export async function fetchQuotes(runtime: Runtime, trip: Trip): Promise<QuoteList> {
  const results = await Promise.all(
    runtime.ports.deliveryPartners.map((partner) => fetchQuote(runtime, partner, trip)),
  );
  const quotes = results.filter((result) => 'quoteId' in result);
  return {
    quotes: sortBy(quotes, ['feeKobo']),
    unavailablePartners: results.filter((result) => 'reason' in result),
  };
}

export function requireValidQuote(runtime: Runtime, trip: Trip, quote: SignedQuote): void {
  if (
    quote.expiresAt > runtime.now() &&
    sameSecret(quote.signature, signQuote(runtime, trip, quote))
  )
    return;
  throw deliveryRefusal(
    'quote_expired',
    'That price is out of date. Check the new price and request again.',
  );
}
