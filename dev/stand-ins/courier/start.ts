import type { Settings } from '@rumfa/server/platform/settings';
import Fastify from 'fastify';

import type { MovableClock } from '../clock';
import { type Outage, sufferOutages } from '../outage';
import { CourierFleet } from './fleet';
import { servePartnerApi } from './partner-api';

interface CourierProfile {
  id: string;
  name: string;
  baseFeeKobo: number;
  pickupEtaMin: number;
  rider: { name: string; phone: string };
}

/** Fictional companies. */
export const COURIER_PROFILES = {
  zuwa: {
    id: 'zuwa',
    name: 'Zuwa Riders',
    baseFeeKobo: 120_000,
    pickupEtaMin: 9,
    rider: { name: 'Sani Bello', phone: '+2348075550171' },
  },
  kiakia: {
    id: 'kiakia',
    name: 'Kia-Kia Dispatch',
    baseFeeKobo: 160_000,
    pickupEtaMin: 4,
    rider: { name: 'Emeka Eze', phone: '+2348075550172' },
  },
} satisfies Record<string, CourierProfile>;

export interface CourierStandIn {
  profile: CourierProfile;
  /** This courier's entry in DELIVERY_PARTNERS. */
  settings: Settings['DELIVERY_PARTNERS'][number];
  fleet: CourierFleet;
  outage: Outage;
  hasFreeRiders: boolean;
  /** Stops `startRiding` from moving this courier's riders. */
  isPaused: boolean;
  /** The reference of every create call received, repeats included. */
  createdReferences: string[];
  setTrackingMode(mode: 'positions' | 'link'): void;
  /** Restores the default behaviour and keeps the trips. */
  resetBehaviour(): void;
  stop(): Promise<void>;
}

export async function startCourier(
  profile: CourierProfile,
  serverUrl: string,
  clock: MovableClock,
): Promise<CourierStandIn> {
  const { id, name, rider } = profile;
  const http = Fastify({ forceCloseConnections: true });
  const settings = {
    id,
    name,
    baseUrl: '',
    apiKey: `local-${id}-key`,
    webhookSecret: `local-${id}-webhook-secret-not-for-production`,
  };
  const fleet = new CourierFleet({
    clock,
    rider,
    webhookUrl: `${serverUrl}/webhooks/delivery-partners/${id}`,
    webhookSecret: settings.webhookSecret,
  });
  const courier: CourierStandIn = {
    profile,
    settings,
    fleet,
    outage: 'none',
    hasFreeRiders: true,
    isPaused: false,
    createdReferences: [],
    setTrackingMode(mode) {
      fleet.trackingBaseUrl = mode === 'link' ? `${settings.baseUrl}/track` : null;
    },
    resetBehaviour() {
      courier.outage = 'none';
      courier.hasFreeRiders = true;
      courier.setTrackingMode('positions');
      fleet.webhookCopies = 1;
    },
    stop: () => http.close(),
  };

  http.get<{ Params: { reference: string } }>('/track/:reference', async ({ params }) => {
    const { report } = fleet.getTrip(params.reference);
    return `${name}, trip ${report.id}: ${report.status.replace('_', ' ')}`;
  });
  await http.register(async (api) => {
    sufferOutages(api, () => courier.outage);
    api.addHook('onRequest', async ({ headers }, reply) => {
      if (headers.authorization !== `Bearer ${settings.apiKey}`) return reply.status(401).send();
    });
    servePartnerApi(api, courier, clock);
  });
  settings.baseUrl = await http.listen({ host: '127.0.0.1', port: 0 });
  return courier;
}
