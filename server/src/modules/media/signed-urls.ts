import { MINUTE_MS } from '@rumfa/contract/core/lagos-time';

import type { Runtime } from '../../platform/runtime';
import { keyedDigest, sameSecret } from '../../platform/secrets';

const HOUR_MS = 60 * MINUTE_MS;

/** The extension is not signed, so one signature covers a photo and its thumbnail. */
function computeSignature({ settings }: Runtime, url: string, expires: number): string {
  return keyedDigest(settings.APP_SECRET, `media ${url.split('.')[0]} ${expires}`);
}

/** Valid for one to two hours. The expiry is rounded, so the URL stays cacheable for an hour. */
export function signPrivateUrl(runtime: Runtime, url: string): string {
  const expires = (Math.floor(runtime.now().getTime() / HOUR_MS) + 2) * HOUR_MS;
  return `${url}?expires=${expires}&signature=${computeSignature(runtime, url, expires)}`;
}

export function hasValidSignature(
  runtime: Runtime,
  url: string,
  query: Record<string, unknown>,
): boolean {
  const expires = Number(query.expires);
  return (
    expires > runtime.now().getTime() &&
    sameSecret(String(query.signature), computeSignature(runtime, url, expires))
  );
}
