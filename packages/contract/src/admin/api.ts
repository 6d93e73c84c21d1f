import { errorStatuses } from '../errors';
import { auditApi } from './audit';
import { adminCatalogApi, adminCatalogErrors } from './catalog';
import { importingApi, importingErrors } from './importing';
import { inventoryApi } from './inventory';
import { adminInvoicesApi, adminInvoicesErrors } from './invoices';
import { jobsApi } from './jobs';
import { counterApi, counterErrors } from './orders';
import { outboxApi } from './outbox';
import { refundsApi, refundsErrors } from './refunds';
import { reportsApi } from './reports';
import { searchApi } from './search';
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
  ...counterErrors,
  ...refundsErrors,
  ...settingsErrors,
  ...adminCatalogErrors,
  ...adminInvoicesErrors,
  ...importingErrors,
} as const;

export type AdminErrorCode = keyof typeof adminErrorStatuses;
