import Constants from 'expo-constants';

/** In development the server is taken to run beside Metro. A release build speaks HTTPS or nothing. */
export function serverAddress(): string {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '');
  if (__DEV__)
    return configured || `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:3000`;
  if (!configured?.startsWith('https://')) {
    throw new Error("EXPO_PUBLIC_SERVER_URL must be the store's https:// address in a release build.");
  }
  return configured;
}
