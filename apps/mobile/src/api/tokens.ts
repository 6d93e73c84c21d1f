import { session } from '@ferreteria/contract';
import type { z } from 'zod';
import { secureStorage } from '@/device/secure-storage';

const key = 'ferreteria.tokens';
const tokens = session.pick({ accessToken: true, refreshToken: true });
export type Tokens = z.infer<typeof tokens>;

/** Read afresh each time, since another browser tab may have rotated them. */
export async function readTokens(): Promise<Tokens | null> {
  const saved = await secureStorage.read(key);
  return saved ? tokens.parse(JSON.parse(saved)) : null;
}

export function saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  return secureStorage.write(key, JSON.stringify({ accessToken, refreshToken }));
}

export function forgetTokens(): Promise<void> {
  return secureStorage.remove(key);
}
