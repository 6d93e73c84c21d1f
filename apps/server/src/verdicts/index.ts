import { api } from '@ferreteria/contract';
import type { Notice } from '../payments';
import type { Http } from '../platform';
import { recheckRefund } from '../refunds';
import { followPayment, requireGateway, rereadPayment, watchJob } from './reconcile';
import type { PaymentDeps } from './record';

export { abandonPayment, cardDeadlineMs, requireGateway, rereadPayment, watchPayment } from './reconcile';
export { type PaymentDeps, recordVerdict } from './record';

/** A notice is only a hint: the gateway is read again, so repeated and out-of-order ones are harmless. */
export async function heedNotice(deps: PaymentDeps, notice: Notice) {
  const payment = await deps.db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', notice.attemptId)
    .executeTakeFirst();
  if (!payment) return;
  await rereadPayment(deps, { ...payment, reference: payment.reference ?? notice.reference });
  if (notice.refundId) await recheckRefund(deps, notice.refundId);
}

export function registerVerdicts({ route }: Http, deps: PaymentDeps) {
  deps.jobs.handle(watchJob, ({ orderId }) => followPayment(deps, orderId));
  route(api.receiveGatewayNotice, async ({ bytes, request }) => {
    const notice = await requireGateway(deps).readNotice(bytes, request.headers);
    if (notice) await heedNotice(deps, notice);
  });
}
