import { randomInt } from 'node:crypto';

import getPort from 'get-port';

const FIRST_PORT = 20_000;
const FIRST_EPHEMERAL_PORT = 32_768;

/** Avoids the ephemeral range, where any new connection could take the port before its server listens. */
export function findFreePort(): Promise<number> {
  return getPort({ port: randomInt(FIRST_PORT, FIRST_EPHEMERAL_PORT) });
}
