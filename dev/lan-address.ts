import { networkInterfaces } from 'node:os';

import { DEV_PORTS } from './local-settings';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

/** The URL at which a phone on the same network reaches the development server. */
export function getLanApiUrl(): string {
  const address = process.env.LAN_ADDRESS || findLanAddress();
  if (!address) throw new Error('No external IPv4 interface was found. Set LAN_ADDRESS.');
  return `http://${address}:${DEV_PORTS.api}`;
}
