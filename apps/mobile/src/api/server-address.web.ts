/** The server serves the web build; only in development does the page come from Metro instead. */
export function serverAddress(): string {
  if (!__DEV__) return location.origin;
  return process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || `http://${location.hostname}:3000`;
}
