import { errorStatuses } from '../errors';
import { auditApi, auditErrors } from './audit';
import { adminCatalogApi, adminCatalogErrors } from './catalog';
import { importingApi, importingErrors } from './importing';
import { inventoryApi, inventoryErrors } from './inventory';
import { adminInvoicesApi, adminInvoicesErrors } from './invoices';
import { jobsApi } from './jobs';
import { counterApi, counterErrors } from './orders';
import { outboxApi, outboxErrors } from './outbox';
import { refundsApi, refundsErrors } from './refunds';
import { reportsApi, reportsErrors } from './reports';
import { searchApi, searchErrors } from './search';
import { settingsApi, settingsErrors } from './settings';
import { staffApi, staffErrors } from './staff';

/** Every endpoint of the back office. */
export const adminApi = {
  ...jobsApi,
  ...staffApi,
  ...auditApi,
  ...outboxApi,
  ...counterApi,
  ...refundsApi,
  ...settingsApi,
  ...adminCatalogApi,
  ...inventoryApi,
  ...adminInvoicesApi,
  ...reportsApi,
  ...searchApi,
  ...importingApi,
};

export const adminErrorStatuses = {
  ...errorStatuses,
  /** The form was opened before someone else's change. */ stale_edit: 409,
  ...staffErrors,
  ...auditErrors,
  ...outboxErrors,
  ...counterErrors,
  ...refundsErrors,
  ...settingsErrors,
  ...adminCatalogErrors,
  ...inventoryErrors,
  ...adminInvoicesErrors,
  ...reportsErrors,
  ...searchErrors,
  ...importingErrors,
} as const;

export type AdminErrorCode = keyof typeof adminErrorStatuses;
