import { z } from 'zod';

const secret = z.string().optional();
const address = z.url({ protocol: /^https?$/, error: 'must be an http(s) address' }).optional();

export const providerSettings = {
  STRIPE_SECRET_KEY: z
    .string()
    .regex(/^[sr]k_/, 'must start with sk_ or rk_')
    .optional(),
  STRIPE_PUBLISHABLE_KEY: z.string().startsWith('pk_', 'must start with pk_').optional(),
  STRIPE_WEBHOOK_SECRET: z.string().startsWith('whsec_', 'must start with whsec_').optional(),
  STRIPE_API_URL: address,
  TWILIO_ACCOUNT_SID: z.string().startsWith('AC', 'must start with AC').optional(),
  TWILIO_AUTH_TOKEN: secret,
  TWILIO_FROM: z.string().optional(),
  TWILIO_API_URL: address,
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  EXPO_PUSH: z.stringbool('must be true or false').default(false),
  EXPO_ACCESS_TOKEN: secret,
  EXPO_PUSH_URL: address,
};

/** A provider needs all of its group or none of it. */
export const providerGroups: readonly (readonly (keyof typeof providerSettings)[])[] = [
  ['STRIPE_SECRET_KEY', 'STRIPE_PUBLISHABLE_KEY', 'STRIPE_WEBHOOK_SECRET'],
  ['TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_FROM'],
  ['SMTP_URL', 'MAIL_FROM'],
];
