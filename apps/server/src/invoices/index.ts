import type { Http, Platform } from '../platform';
import { registerCustomerRoutes } from './customer-routes';
import { registerStaffRoutes } from './staff-routes';

export { paymentFormOf } from './concepts';
export { forgetInvoices, requestInvoice, taxDataOf } from './records';

export function registerInvoices(http: Http, platform: Platform) {
  registerCustomerRoutes(http, platform);
  registerStaffRoutes(http, platform);
}
