import { type Session, session } from '@ferreteria/contract';
import { z } from 'zod';
import { secureStorage } from '@/device/secure-storage';

const key = 'ferreteria.tokens';
const tokens = session.pick({ accessToken: true, refreshToken: true }).extend({ userId: z.string() });
export type Tokens = z.infer<typeof tokens>;

/** Read afresh each time, since another browser tab may have rotated them. */
export async function readTokens(): Promise<Tokens | null> {
  const saved = await secureStorage.read(key);
  return saved ? (tokens.safeParse(JSON.parse(saved)).data ?? null) : null;
}

export function saveTokens({ accessToken, refreshToken, user }: Session): Promise<void> {
  return secureStorage.write(key, JSON.stringify({ accessToken, refreshToken, userId: user.id }));
}

export function forgetTokens(): Promise<void> {
  return secureStorage.remove(key);
}
