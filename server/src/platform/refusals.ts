import { Refusal, refusal } from '@rumfa/contract/core/refusal';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { BaseLogger } from 'pino';

import { ProviderFault } from '../ports/provider-fault';

const MOST_FIELDS_NAMED = 20;

export function invalidInput(issues: { path: string; message: string }[]): Refusal {
  const [first] = issues;
  // Our own messages are whole sentences; the validator's need the field's name to make sense.
  const named = first?.path && !first.message.endsWith('.') ? `${first.path}: ` : '';
  const fields = issues.slice(0, MOST_FIELDS_NAMED).map(({ path, message }) => [path, message]);
  return refusal('invalid_input', `${named}${first?.message}`, {
    fields: Object.fromEntries(fields.reverse()),
  });
}

/** Turns whatever was thrown into what the caller may be told, and logs the unexpected. */
export function toRefusal(error: unknown, log: Pick<BaseLogger, 'warn' | 'error'>): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    return invalidInput(
      error.validation.map(({ instancePath, message = 'Invalid input' }) => ({
        path: instancePath.slice(1).replaceAll('/', '.'),
        message,
      })),
    );
  }
  if (error instanceof ProviderFault) {
    log.warn(error.message);
    return refusal('provider_unreachable', `We could not reach ${error.provider}. Try again soon.`);
  }
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    const status = Number(error.statusCode);
    const code = status === 413 ? 'too_large' : 'invalid_input';
    return new Refusal(status, { code, message: error.message });
  }
  log.error({ err: error }, 'unexpected fault');
  return refusal('server_fault', 'Something went wrong on our side. Try again in a moment.');
}
