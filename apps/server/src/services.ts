import { openCatalog } from './catalog';
import { localGateway, outboxSenders } from './demo';
import type { Platform } from './platform';
import { configuredProviders } from './providers';
import { rateTableQuotes } from './shipping';

/** The demo never charges, texts or mails for real. It does push when asked to, so that a phone can be tried. */
export async function chooseProviders(platform: Platform) {
  const configured = await configuredProviders(platform);
  if (!platform.demo) return configured;
  const outbox = outboxSenders(platform);
  return { ...outbox, gateway: localGateway(platform), push: configured.push ?? outbox.push };
}

/** Everything that a module may ask for. Each module names the part that it needs. */
export async function openServices(platform: Platform) {
  return Object.assign(platform, await chooseProviders(platform), {
    carriers: rateTableQuotes(),
    catalog: await openCatalog(platform),
  });
}

export type Services = Awaited<ReturnType<typeof openServices>>;
