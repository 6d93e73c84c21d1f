import type { Platform } from '../platform';

export async function configuredProviders(_platform: Platform) {
  return { gateway: null, sms: null, mailer: null, push: null };
}
