import { z } from 'zod';

import { id, instant, requiredText } from '../core/fields';
import { defineRefusals } from '../core/refusal';

export const CODE_LENGTH = 6;
export const CODE_LIFE_MINUTES = 10;

export const personName = requiredText(80, 'Enter your name.');

export const userSchema = z.object({
  id,
  phone: z.string().nullable(),
  email: z.string().nullable(),
  name: z.string().describe('Empty until the user has given one'),
  createdAt: instant,
});

export const codeAnswer = z.object({
  challengeId: id,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, `Enter the ${CODE_LENGTH} digits that we sent.`),
});
export type CodeAnswer = z.infer<typeof codeAnswer>;

export const identityRefusal = defineRefusals({
  code_wrong: 400,
  code_expired: 400,
  sms_unavailable: 400,
});
