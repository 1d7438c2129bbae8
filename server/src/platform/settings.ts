import { z } from 'zod';

const required = z.string('is missing');
const secret = required.min(32, 'needs at least 32 characters');
const url = (protocol: RegExp, example: string): z.ZodType<string, string> =>
  required.pipe(z.url({ protocol, error: `must look like ${example}` }));
const webAddress = url(/^https?$/, 'https://example.com').transform((address) =>
  address.replace(/\/+$/, ''),
);
const list = z.string().transform((entries) => entries.split(',').map((entry) => entry.trim()));

const jsonText = z.string().transform((value, context): unknown => {
  try {
    return JSON.parse(value);
  } catch {
    context.addIssue('must be valid JSON');
    return z.NEVER;
  }
});

const deliveryPartners = z
  .array(
    z.object({
      id: required.regex(
        /^[a-z0-9-]{1,40}$/,
        'must be 1 to 40 lower-case letters, digits or hyphens',
      ),
      name: required.trim().min(1).max(60),
      baseUrl: webAddress,
      apiKey: required.min(1),
      webhookSecret: secret,
    }),
  )
  .refine(
    (partners) => new Set(partners.map(({ id }) => id)).size === partners.length,
    'must not repeat an id',
  );

const settingsSchema = z.object({
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host:5432/rumfa'),
  PUBLIC_URL: webAddress,
  APP_SECRET: secret,
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: required,
  PAYSTACK_SECRET_KEY: required,
  MARKETPLACE_API_KEY: secret,
  MEDIA_DIR: required,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: list.optional(),
  PAYSTACK_BASE_URL: webAddress.default('https://api.paystack.co'),
  PAYSTACK_WEBHOOK_SECRET: z.string().optional(),
  SMPP_URL: url(/^s?smpp$/, 'smpp://system-id:password@host:2775').optional(),
  SMS_SENDER: z.string().max(11).default('Rumfa'),
  SMS_COUNTRIES: z.string().toUpperCase().pipe(list).default(['NG']),
  DELIVERY_PARTNERS: jsonText.pipe(deliveryPartners).default([]),
});

export type Settings = z.infer<typeof settingsSchema>;

export class SettingsFault extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new SettingsFault(`Rumfa cannot start. See .env.example for these:\n${faults.join('\n')}`);
}
