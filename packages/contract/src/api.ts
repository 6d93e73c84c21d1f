import { accountsApi } from './accounts';
import { addressesApi } from './addresses';
import { cardsApi } from './cards';
import { catalogApi } from './catalog';
import { healthApi } from './health';
import { invoicesApi } from './invoices';
import { jobListsApi } from './job-lists';
import { listMatchesApi } from './list-matches';
import { ordersApi } from './orders';
import { postalCodesApi } from './postal-codes';
import { shippingApi } from './shipping';
import { storeApi } from './store';
import { taxProfilesApi } from './tax-profiles';

/** Every endpoint outside the back office. */
export const api = {
  ...accountsApi,
  ...addressesApi,
  ...cardsApi,
  ...catalogApi,
  ...healthApi,
  ...invoicesApi,
  ...jobListsApi,
  ...listMatchesApi,
  ...ordersApi,
  ...postalCodesApi,
  ...shippingApi,
  ...storeApi,
  ...taxProfilesApi,
};
