import type Stripe from 'stripe';

export type StripeSettings = {
  secretKey: string;
  publishableKey: string;
  webhookSecret: string;
  apiUrl?: string;
};

function addressOf(apiUrl: string): Stripe.StripeConfig {
  const { hostname, port, protocol } = new URL(apiUrl);
  const secure = protocol === 'https:';
  return { host: hostname, port: port || (secure ? 443 : 80), protocol: secure ? 'https' : 'http' };
}

export async function connectStripe({ secretKey, apiUrl }: StripeSettings): Promise<Stripe> {
  const { default: Client } = await import('stripe');
  return new Client(secretKey, {
    timeout: 20_000,
    maxNetworkRetries: 1,
    telemetry: false,
    ...(apiUrl && addressOf(apiUrl)),
  });
}

/** Whether Stripe looked at the request and said no. After any other failure it may have acted on it. */
function isRefusal(stripe: Stripe, error: unknown): error is Stripe.errors.StripeError {
  return (
    error instanceof stripe.errors.StripeCardError || error instanceof stripe.errors.StripeInvalidRequestError
  );
}

export async function unlessRefused<T>(stripe: Stripe, call: Promise<T>): Promise<T | null> {
  try {
    return await call;
  } catch (error) {
    if (isRefusal(stripe, error)) return null;
    throw error;
  }
}

export const idOf = (linked: string | { id: string } | null) =>
  typeof linked === 'string' ? linked : linked?.id;
