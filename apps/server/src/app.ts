import { registerAccountDeletion } from './account-deletion';
import { customerGuard, registerAccounts } from './accounts';
import { apiKeyGuard, registerApiKeys } from './api-keys';
import { registerAudit } from './audit';
import { registerCards } from './cards';
import { registerCatalog } from './catalog';
import { registerCheckout } from './checkout';
import { registerCredentials } from './credentials';
import { registerLocalGateway, registerOutbox } from './demo';
import { registerFulfilment } from './fulfilment';
import { registerImporting } from './importing';
import { registerInventory } from './inventory';
import { registerInvoices } from './invoices';
import { registerJobLists } from './job-lists';
import { registerListMatches } from './list-matches';
import { registerNotifications } from './notifications';
import { registerOperations } from './operations';
import { registerOrders } from './orders';
import { registerPictures } from './pictures';
import { createHttp, createServer, type Http, serveSites } from './platform';
import { registerPostalCodes } from './postal-codes';
import { registerQuotes } from './quotes';
import { registerRefunds } from './refunds';
import { registerReports } from './reports';
import type { Services } from './services';
import { registerShipping } from './shipping';
import { registerStaff, staffGuard } from './staff';
import { registerStore } from './store';
import { registerVerdicts } from './verdicts';
import { registerVocabulary } from './vocabulary';

/** Adds a module's routes and job handlers. */
type Register = (http: Http, services: Services) => unknown;

const modules: Register[] = [
  registerStore,
  registerCatalog,
  registerPictures,
  registerShipping,
  registerInventory,
  registerInvoices,
  registerReports,
  registerJobLists,
  registerQuotes,
  registerAccounts,
  registerStaff,
  registerApiKeys,
  registerAudit,
  registerNotifications,
  registerAccountDeletion,
  registerCredentials,
  registerOrders,
  registerCards,
  registerCheckout,
  registerVerdicts,
  registerFulfilment,
  registerRefunds,
  registerListMatches,
  registerPostalCodes,
  registerVocabulary,
  registerImporting,
  registerOperations,
];
const demoModules: Register[] = [registerLocalGateway, registerOutbox];

/** Starts answering requests. The caller starts the jobs, and closes `services` after the server. */
export async function listen(services: Services) {
  const { config } = services;
  const app = await createServer(services);
  const guards = {
    customer: customerGuard(services),
    staff: staffGuard(services),
    apiKey: apiKeyGuard(services),
  };
  const http = createHttp(app, guards, services.changes);
  for (const register of services.demo ? [...modules, ...demoModules] : modules)
    await register(http, services);
  await serveSites(app, config);

  const address = await app.listen({ host: config.HOST, port: config.PORT });
  services.publicUrl = config.PUBLIC_URL ?? address;
  return { app, address };
}
