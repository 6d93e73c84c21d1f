/** Mounted once beside the routes, for what must run whichever screen is open. */
export function CustomerEffects() {
  return null;
}
