import type { PaymentGateway } from '../payments';
import type { Config, Platform } from '../platform';
import type { Senders } from '../senders';
import { expoPush } from './expo-push';
import { smtpMailer } from './smtp';
import { stripeGateway } from './stripe';
import { twilioSms } from './twilio';

function gatewayOf(platform: Platform) {
  const {
    STRIPE_SECRET_KEY: secretKey,
    STRIPE_PUBLISHABLE_KEY: publishableKey,
    STRIPE_WEBHOOK_SECRET: webhookSecret,
    STRIPE_API_URL: apiUrl,
  } = platform.config;
  return secretKey && publishableKey && webhookSecret
    ? stripeGateway({ secretKey, publishableKey, webhookSecret, apiUrl }, platform)
    : null;
}

function smsOf({
  TWILIO_ACCOUNT_SID: accountSid,
  TWILIO_AUTH_TOKEN: authToken,
  TWILIO_FROM: from,
  TWILIO_API_URL: apiUrl,
}: Config) {
  return accountSid && authToken && from ? twilioSms({ accountSid, authToken, from, apiUrl }) : null;
}

/** Each seam's provider, or null where the settings name none. */
export async function configuredProviders(
  platform: Platform,
): Promise<Senders & { gateway: PaymentGateway | null }> {
  const { config, log } = platform;
  return {
    gateway: gatewayOf(platform),
    sms: smsOf(config),
    mailer: config.SMTP_URL && config.MAIL_FROM ? smtpMailer(config.SMTP_URL, config.MAIL_FROM) : null,
    push: config.EXPO_PUSH
      ? expoPush({ accessToken: config.EXPO_ACCESS_TOKEN, url: config.EXPO_PUSH_URL }, log)
      : null,
  };
}
