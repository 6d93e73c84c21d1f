import type { Http, Platform } from '../platform';

export function registerInvoices(_http: Http, _deps: Platform) {}
export { forgetInvoices, requestInvoice } from './records';
