import { randomUUID } from 'node:crypto';

import { distanceKm } from '@rumfa/contract/addresses/distance';
import { addMinutes } from '@rumfa/contract/core/lagos-time';
import type { PartnerQuote, QuoteRequest, Trip } from '@rumfa/server/ports/delivery-partner';
import type { FastifyInstance } from 'fastify';

import type { MovableClock } from '../clock';
import type { CourierTrip } from './fleet';
import type { CourierStandIn } from './start';

const QUOTE_VALIDITY_MINUTES = 5;
const FEE_PER_KM_KOBO = 20_000;
/** Billed when a trip is cancelled after a rider was assigned. */
const CANCELLATION_FEE_KOBO = 30_000;

type CreateRequest = Trip & { reference: string; quoteId: string };
type ReferenceRoute = { Params: { reference: string } };

function createTrip(
  { reference, orderNumber, pickup, dropoff }: CreateRequest,
  tripId: string,
  feeKobo: number,
): CourierTrip {
  return {
    orderNumber,
    pickup,
    dropoff,
    feeKobo,
    riderPosition: null,
    report: {
      reference,
      id: tripId,
      version: 1,
      status: 'requested',
      rider: null,
      position: null,
      trackingUrl: null,
      failureReason: null,
      billedKobo: null,
    },
  };
}

/** The partner's side of the protocol in docs/delivery-partners.md. */
export function servePartnerApi(
  api: FastifyInstance,
  courier: CourierStandIn,
  clock: MovableClock,
): void {
  const { profile, fleet } = courier;
  const quotesById = new Map<string, PartnerQuote>();
  const noRiders = { message: 'No riders are free right now.' };

  api.post<{ Body: QuoteRequest }>('/quotes', async ({ body }, reply) => {
    if (!courier.hasFreeRiders) return reply.status(422).send(noRiders);
    const quote: PartnerQuote = {
      quoteId: randomUUID(),
      feeKobo:
        profile.baseFeeKobo + Math.ceil(distanceKm(body.pickup, body.dropoff)) * FEE_PER_KM_KOBO,
      pickupEtaMin: profile.pickupEtaMin,
      expiresAt: addMinutes(clock.now(), QUOTE_VALIDITY_MINUTES),
    };
    quotesById.set(quote.quoteId, quote);
    return quote;
  });

  api.post<{ Body: CreateRequest }>('/deliveries', async ({ body }, reply) => {
    courier.createdReferences.push(body.reference);
    const existingTrip = fleet.tripsByReference[body.reference];
    if (existingTrip) return existingTrip.report;
    if (!courier.hasFreeRiders) return reply.status(422).send(noRiders);
    const quote = quotesById.get(body.quoteId);
    if (!quote || quote.expiresAt <= clock.now())
      return reply.status(422).send({ message: 'The quote has expired.' });

    const tripNumber = 5001 + Object.keys(fleet.tripsByReference).length;
    const trip = createTrip(
      body,
      `${profile.id.slice(0, 3).toUpperCase()}-${tripNumber}`,
      quote.feeKobo,
    );
    fleet.tripsByReference[body.reference] = trip;
    return reply.status(201).send(trip.report);
  });

  api.get<ReferenceRoute>(
    '/deliveries/:reference',
    async ({ params }, reply) =>
      fleet.tripsByReference[params.reference]?.report ?? reply.status(404).send(),
  );

  api.post<ReferenceRoute>('/deliveries/:reference/cancel', async ({ params }, reply) => {
    const trip = fleet.tripsByReference[params.reference];
    if (!trip) return reply.status(404).send();
    const { status } = trip.report;
    if (status === 'picked_up' || status === 'delivered')
      return reply.status(409).send({ message: 'The rider has already collected the order.' });
    if (status === 'requested' || status === 'assigned') {
      await fleet.updateTrip(params.reference, {
        status: 'cancelled',
        billedKobo: status === 'assigned' ? CANCELLATION_FEE_KOBO : 0,
      });
    }
    return trip.report;
  });
}
