import { serverAddress } from './server-address';

/** A picture's or file's address, which the server gives relative to itself. */
export function absoluteUrl(url: string): string {
  return url.startsWith('/') ? serverAddress() + url : url;
}
