import { customAlphabet } from 'nanoid';

const randomTail = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 10);

/** Starts with the time so that inserts land at the end of an index. Unique, but no secret. */
export function newId(): string {
  return Date.now().toString(36) + randomTail();
}
