import { createHmac } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

import { sameSecret } from '../../platform/secrets';
import type { Settings } from '../../platform/settings';

const TOLERANCE_SECONDS = 300;

function sign(secret: string, prefix: string, body: Buffer): string {
  return createHmac('sha512', secret).update(prefix).update(body).digest('hex');
}

/** With a webhook secret only the timestamped header counts; without one, the older header. */
export function isSignedByPaystack(
  { headers, body }: { headers: IncomingHttpHeaders; body: Buffer },
  settings: Pick<Settings, 'PAYSTACK_SECRET_KEY' | 'PAYSTACK_WEBHOOK_SECRET'>,
  now: Date,
): boolean {
  if (!settings.PAYSTACK_WEBHOOK_SECRET) {
    const given = String(headers['x-paystack-signature']);
    return sameSecret(given, sign(settings.PAYSTACK_SECRET_KEY, '', body));
  }
  const parts = String(headers['paystack-signature'])
    .split(',')
    .map((part) => part.trim());
  const timestamp = parts.find((part) => part.startsWith('t='))?.slice(2);
  const expected = sign(settings.PAYSTACK_WEBHOOK_SECRET, `${timestamp}.`, body);
  return (
    Math.abs(now.getTime() / 1000 - Number(timestamp)) <= TOLERANCE_SECONDS &&
    parts.some((part) => part.startsWith('v1=') && sameSecret(part.replace(/^.*:/, ''), expected))
  );
}
