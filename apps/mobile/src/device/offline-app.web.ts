/** Lets the page open with no signal. A browser that refuses still runs the app online. */
export function keepAppForOffline() {
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
}
