import { z } from 'zod';

export const refusalSchema = z.object({
  code: z.string().describe('Stable; safe to branch on'),
  message: z.string().describe('A sentence to show to the person'),
  fields: z.record(z.string(), z.string()).optional().describe('Messages by dotted field path'),
  retryAfterSeconds: z.int().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(body.message);
  }

  get code(): string {
    return this.body.code;
  }
}

type Details = Omit<RefusalBody, 'code' | 'message'>;

/** Declares an area's refusal codes with their HTTP statuses. */
export function defineRefusals<Code extends string>(
  statuses: Record<Code, number>,
): (code: Code, message: string, details?: Details) => Refusal {
  return (code, message, details) => new Refusal(statuses[code], { code, message, ...details });
}

export const refusal = defineRefusals({
  invalid_input: 400,
  signed_out: 401,
  not_allowed: 403,
  not_found: 404,
  id_taken: 409,
  changed_meanwhile: 409,
  too_large: 413,
  too_many_requests: 429,
  server_fault: 500,
  provider_unreachable: 503,
});

export function notFound(thing: string): Refusal {
  return refusal('not_found', `We could not find that ${thing}.`);
}

export function idTaken(): Refusal {
  return refusal('id_taken', 'That id already belongs to something else. Use a new one.');
}
