import { hash, verify } from '@node-rs/argon2';

/** Argon2id with OWASP's parameters, which are the library's defaults. Keyboards differ in how they compose accents. */
export const hashPassword = (password: string) => hash(password.normalize('NFC'));

/** Takes as long for an account that does not exist as for one that does. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFC'));
  await hashPassword(password);
  return false;
}
