// The demo's server as the stress run starts it: a faster clock, and providers that misbehave.
import { appendFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { listen } from '../apps/server/src/app';
import { seedDemoPeople } from '../apps/server/src/demo/people';
import { seedDemoStore } from '../apps/server/src/demo/store';
import type { Charge } from '../apps/server/src/payments';
import { openPlatform, readConfig } from '../apps/server/src/platform';
import { openServices } from '../apps/server/src/services';
import { heedNotice, requireGateway } from '../apps/server/src/verdicts';
import { diceOf } from './dice';

export type ServerSettings = { seed: string; openedAt: number; skippedMs: number; sentFile: string };

/** Enough for job leases, tokens and abandoned payments to run out during trade. */
const clockSpeed = 20;

const { seed, openedAt, skippedMs, sentFile }: ServerSettings = JSON.parse(process.argv[2] ?? '');
const dice = diceOf(seed);
const clock = { now: () => openedAt + skippedMs + (Date.now() - openedAt) * clockSpeed };

/** Fails before acting, fails after acting, or answers late, sometimes later than checkout waits. */
function unreliable<Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) {
  return async (...args: Args) => {
    if (dice.chance(0.03)) throw new Error('The provider could not be reached');
    if (dice.chance(0.2)) await sleep(dice.between(0, 150));
    const result = await call(...args);
    if (dice.chance(0.03)) throw new Error("The provider's reply was lost");
    if (dice.chance(0.2)) await sleep(dice.chance(0.02) ? 6500 : dice.between(0, 150));
    return result;
  };
}

const platform = await openPlatform(readConfig(process.env), true, { clock });
await seedDemoStore(platform);
await seedDemoPeople(platform);
const services = await openServices(platform);
const gateway = requireGateway(services);

/** A charge is announced up to twice, before, during or after its reply. */
function announce(charge: Charge) {
  for (let notices = dice.between(0, 2); notices > 0; notices--) {
    services.waitBriefly(
      sleep(dice.between(0, 200)).then(() => heedNotice(services, charge)),
      0,
    );
  }
  return charge;
}

/** Written at once, so that a kill cannot lose the record of a message that went out. */
const recordSent = (channel: string, text: string) =>
  appendFileSync(sentFile, `${JSON.stringify({ channel, text })}\n`);

services.gateway = {
  ...gateway,
  charge: unreliable((request) => gateway.charge(request).then(announce)),
  findCharge: unreliable(gateway.findCharge),
  cancelCharge: unreliable(gateway.cancelCharge),
  refund: unreliable(gateway.refund),
};
services.mailer = { send: unreliable(async ({ text }) => recordSent('mail', text)) };
services.push = {
  deadTickets: async () => [],
  send: unreliable(async (pushes) => {
    for (const { data, body } of pushes) recordSent('push', `${body} ${data.url}`);
    return { dead: [], tickets: [] };
  }),
};

await listen(services);
services.jobs.start();
process.on('disconnect', () => process.exit(1)).send?.('listening');
