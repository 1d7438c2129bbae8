import { createHmac } from 'node:crypto';

import { distanceKm } from '@rumfa/contract/addresses/distance';
import type { Point } from '@rumfa/contract/core/fields';
import { estimateRideMinutes } from '@rumfa/contract/deliveries/eta';
import { isDeliveryLive } from '@rumfa/contract/deliveries/status';
import type { PartnerReport, Trip } from '@rumfa/server/ports/delivery-partner';

import type { MovableClock } from '../clock';

/** The distance that a rider covers in one `advanceTrip`. */
const STEP_KM = 0.06;
/** A rider starts about 800 m from the branch. */
const START_OFFSET_DEGREES = { lat: 0.004, lng: -0.006 };

export interface CourierTrip extends Pick<Trip, 'orderNumber' | 'pickup' | 'dropoff'> {
  feeKobo: number;
  riderPosition: Point | null;
  report: PartnerReport;
}

interface FleetOptions {
  clock: MovableClock;
  rider: PartnerReport['rider'];
  webhookUrl: string;
  webhookSecret: string;
}

function stepTowards(from: Point, to: Point): Point {
  const fraction = STEP_KM / distanceKm(from, to);
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

function getNextStop({ report, pickup, dropoff }: CourierTrip): Point {
  return report.status === 'picked_up' ? dropoff : pickup;
}

/** The trips of a stand-in courier. A trip changes only when one of these methods is called. */
export class CourierFleet {
  tripsByReference: Record<string, CourierTrip> = {};
  /** How many times each event is delivered: 0 loses it, 2 repeats it. */
  webhookCopies = 1;
  /** When set, reports carry a tracking link under this URL and no position. */
  trackingBaseUrl: string | null = null;

  constructor(private readonly options: FleetOptions) {}

  getTrip(reference: string): CourierTrip {
    const trip = this.tripsByReference[reference];
    if (!trip) throw new Error(`The courier has no trip with reference ${reference}.`);
    return trip;
  }

  listLiveTrips(): CourierTrip[] {
    return Object.values(this.tripsByReference).filter(({ report }) =>
      isDeliveryLive(report.status),
    );
  }

  /** Signs and posts `event`, and returns the HTTP status of the response. */
  async sendEvent(event: object): Promise<number> {
    const body = JSON.stringify(event);
    const signature = createHmac('sha256', this.options.webhookSecret).update(body).digest('hex');
    const response = await fetch(this.options.webhookUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-rumfa-signature': signature },
      body,
    });
    await response.text();
    return response.status;
  }

  /** Publishes a new version of the trip's report, with the rider at `riderPosition`. */
  async updateTrip(
    reference: string,
    changes: Partial<PartnerReport>,
    riderPosition: Point | null = null,
  ): Promise<void> {
    const trip = this.getTrip(reference);
    trip.riderPosition = riderPosition;
    trip.report = { ...trip.report, ...changes, version: trip.report.version + 1 };
    trip.report.trackingUrl = this.trackingBaseUrl && `${this.trackingBaseUrl}/${reference}`;
    trip.report.position = this.trackingBaseUrl ? null : this.getPosition(trip);
    const { report } = trip;
    await Promise.allSettled(
      Array.from({ length: this.webhookCopies }, () => this.sendEvent(report)),
    );
  }

  assignRider(reference: string): Promise<void> {
    const { lat, lng } = this.getTrip(reference).pickup;
    const startPosition = {
      lat: lat + START_OFFSET_DEGREES.lat,
      lng: lng + START_OFFSET_DEGREES.lng,
    };
    return this.updateTrip(
      reference,
      { status: 'assigned', rider: this.options.rider },
      startPosition,
    );
  }

  pickUpOrder(reference: string): Promise<void> {
    return this.updateTrip(reference, { status: 'picked_up' }, this.getTrip(reference).pickup);
  }

  /** Bills the quoted fee by default. Pass null to leave the bill for a later report. */
  deliverOrder(
    reference: string,
    billedKobo: number | null = this.getTrip(reference).feeKobo,
  ): Promise<void> {
    return this.updateTrip(reference, { status: 'delivered', billedKobo });
  }

  failTrip(reference: string, billedKobo = 0): Promise<void> {
    return this.updateTrip(reference, {
      status: 'failed',
      failureReason: 'The bike broke down',
      billedKobo,
    });
  }

  /** Takes a live trip one step further: assigns a rider, moves the rider, picks up or delivers. */
  advanceTrip(reference: string): Promise<void> {
    const trip = this.getTrip(reference);
    if (!trip.riderPosition) return this.assignRider(reference);
    const nextStop = getNextStop(trip);
    if (distanceKm(trip.riderPosition, nextStop) > STEP_KM)
      return this.updateTrip(reference, {}, stepTowards(trip.riderPosition, nextStop));
    return trip.report.status === 'picked_up'
      ? this.deliverOrder(reference)
      : this.pickUpOrder(reference);
  }

  private getPosition(trip: CourierTrip): PartnerReport['position'] {
    if (!trip.riderPosition) return null;
    const { lat, lng } = trip.riderPosition;
    return {
      lat,
      lng,
      etaMin: estimateRideMinutes(trip.riderPosition, getNextStop(trip)),
      recordedAt: this.options.clock.now(),
    };
  }
}
