import type * as Push from './push';

// Expo's push service does not reach browsers; an open order updates by itself.
export const registerPush: typeof Push.registerPush = async () => 'unavailable';
export const listenToPush: typeof Push.listenToPush = () => () => {};
