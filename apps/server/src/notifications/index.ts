import { formatPesos, localTime, minuteMs, type OrderState, orderStates } from '@ferreteria/domain';
import { z } from 'zod';
import { dropPushTokens } from '../accounts';
import { orderNumber, readLines } from '../orders';
import { type Db, enqueue, type Http, type Platform } from '../platform';
import type { Senders } from '../senders';
import { readSettings } from '../store';
import { wording } from './wording';

const payload = z.object({ orderId: z.string(), state: z.enum(orderStates) });
const pushJob = { kind: 'order-push', payload };
const mailJob = { kind: 'order-mail', payload };
const receiptsJob = {
  kind: 'push-receipts',
  payload: z.array(z.object({ id: z.string(), sessionId: z.string() })),
};

const receiptsAfterMs = 15 * minuteMs;

/** A push for every state; an e-mail once there is a voucher to pay, and once the order is paid. */
export async function notifyState(tx: Db, orderId: string, state: OrderState, now: number) {
  const kinds = state === 'awaiting_payment' ? [mailJob] : state === 'paid' ? [pushJob, mailJob] : [pushJob];
  await enqueue(tx, kinds, { orderId, state }, { now });
}

export function registerNotifications(_http: Http, platform: Platform & Senders) {
  const { db, clock, jobs, push, mailer } = platform;
  const withCustomer = (orderId: string) =>
    db
      .selectFrom('orders')
      .innerJoin('customers', 'customers.id', 'orders.customerId')
      .where('orders.id', '=', orderId);

  jobs.handle(pushJob, async ({ orderId, state }) => {
    const phones = await withCustomer(orderId)
      .innerJoin('sessions', 'sessions.customerId', 'customers.id')
      .select(['serial', 'language', 'sessions.id as sessionId', 'pushToken as token'])
      .where('notifications', '=', 1)
      .where('pushToken', 'is not', null)
      .$narrowType<{ token: string }>()
      .execute();
    if (!push || phones.length === 0) return;
    const { dead, tickets } = await push.send(
      phones.map((phone) => {
        const words = wording[phone.language];
        return {
          token: phone.token,
          title: `${words.order} ${orderNumber(phone)}`,
          body: words.states[state],
          data: { url: `/orders/${orderId}`, orderId },
        };
      }),
    );
    await dropPushTokens(db, dead);
    const awaited = tickets.map(({ id, token }) => ({
      id,
      sessionId: phones.find((phone) => phone.token === token)?.sessionId ?? '',
    }));
    if (awaited.length > 0)
      await enqueue(db, receiptsJob, awaited, { now: clock.now(), runAt: clock.now() + receiptsAfterMs });
  });

  jobs.handle(receiptsJob, async (tickets) => {
    const dead = (await push?.deadTickets(tickets.map(({ id }) => id))) ?? [];
    const sessionIds = tickets.filter(({ id }) => dead.includes(id)).map(({ sessionId }) => sessionId);
    if (sessionIds.length === 0) return;
    const sessions = await db
      .selectFrom('sessions')
      .select('pushToken')
      .where('id', 'in', sessionIds)
      .execute();
    await dropPushTokens(
      db,
      sessions.flatMap(({ pushToken }) => pushToken ?? []),
    );
  });

  jobs.handle(mailJob, async ({ orderId, state }) => {
    const order = await withCustomer(orderId)
      .innerJoin('payments', 'payments.orderId', 'orders.id')
      .innerJoin('branches', 'branches.id', 'orders.branchId')
      .select([
        'serial',
        'email',
        'language',
        'pickupCode',
        'shippingCents',
        'totalCents',
        'voucherRef',
        'voucherExpiresAt',
        'branches.name as branch',
      ])
      .executeTakeFirst();
    if (!mailer || !order?.email) return;
    const [settings, lines] = await Promise.all([readSettings(db), readLines(db, orderId)]);
    const words = wording[order.language];
    const expiry = localTime(order.voucherExpiresAt ?? 0, settings.timeZone);
    const nextStep =
      state === 'paid'
        ? order.pickupCode && words.pickup(order.pickupCode, order.branch)
        : words.voucher(order.voucherRef ?? '', `${expiry.date} ${expiry.time}`);
    const paragraphs = [
      `${words.received} ${words.states[state]}`,
      nextStep,
      lines
        .map((line) => `${line.qty} × ${line.name}: ${formatPesos(line.qty * line.unitPriceCents)}`)
        .join('\n'),
      `${words.shipping}: ${formatPesos(order.shippingCents)}\n${words.total}: ${formatPesos(order.totalCents)}`,
      `${platform.publicUrl}/orders/${orderId}`,
    ];
    await mailer.send({
      to: order.email,
      subject: `${settings.name}: ${words.order} ${orderNumber(order)}`,
      text: paragraphs.filter(Boolean).join('\n\n'),
    });
  });
}
