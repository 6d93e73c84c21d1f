import { hash } from 'node:crypto';
import { api } from '@ferreteria/contract';
import { minuteMs } from '@ferreteria/domain';
import { z } from 'zod';
import { lockCustomer } from '../accounts';
import type { PaymentGateway } from '../payments';
import {
  type Db,
  dequeue,
  enqueue,
  found,
  type Http,
  newId,
  type Platform,
  Refusal,
  transact,
} from '../platform';

type Deps = Platform & { gateway: PaymentGateway | null };

const maxCards = 20;
const removalJob = { kind: 'remove-card', payload: z.object({ token: z.string() }) };

const keepingJob = { kind: 'keep-card', payload: z.object({ customerId: z.string(), token: z.string() }) };

/** A job's key shows in logs, where a token must not. */
const keyOf = (token: string) => hash('sha256', token);

const ownCards = (db: Db, customerId: string) =>
  db.selectFrom('cards').selectAll().where('customerId', '=', customerId);

export async function readSavedCard(db: Db, customerId: string, id: string) {
  return found(await ownCards(db, customerId).where('id', '=', id).executeTakeFirst());
}

async function removeCards(tx: Db, cards: readonly { id: string; token: string }[], now: number) {
  for (const { id, token } of cards) {
    await tx.deleteFrom('cards').where('id', '=', id).execute();
    await enqueue(tx, removalJob, { token }, { now });
  }
}

export async function forgetCards(tx: Db, customerId: string, now: number) {
  await removeCards(tx, await ownCards(tx, customerId).execute(), now);
}

/** A gateway may hold a card from the moment it is charged, so keeping it must not depend on one request. */
export function promiseToKeepCard(tx: Db, customerId: string, token: string, now: number) {
  return enqueue(tx, keepingJob, { customerId, token }, { now, runAt: now + minuteMs, key: keyOf(token) });
}

/** Keeps a card once however often it is saved; past the limit, the oldest gives way. */
export async function keepCard({ db, clock, gateway }: Deps, customerId: string, cardToken: string) {
  const saved = await gateway?.saveCard(cardToken, customerId);
  if (!saved) return undefined;
  return transact(db, async (tx) => {
    const now = clock.now();
    const owner = await lockCustomer(tx, customerId);
    await dequeue(tx, keepingJob, keyOf(cardToken));
    const cards = await ownCards(tx, customerId).orderBy('createdAt', 'desc').execute();
    const same = cards.find(({ fingerprint }) => fingerprint === saved.fingerprint);
    if (same || !owner) {
      if (same?.token !== saved.token) await enqueue(tx, removalJob, { token: saved.token }, { now });
      return same;
    }
    const { token, fingerprint, brand, last4, funding, expMonth, expYear } = saved;
    const card = {
      id: newId(),
      customerId,
      token,
      fingerprint,
      brand,
      last4,
      funding,
      expMonth,
      expYear,
      createdAt: now,
    };
    await removeCards(tx, cards.slice(maxCards - 1), now);
    await tx.insertInto('cards').values(card).execute();
    return card;
  });
}

export function registerCards({ route }: Http, deps: Deps) {
  const { db, clock, gateway, jobs } = deps;
  route(api.listCards, async ({ customer }) => ({
    items: await ownCards(db, customer.id).orderBy('createdAt', 'desc').execute(),
  }));
  route(api.saveCard, async ({ customer, body }) => {
    if (!gateway) throw new Refusal('payments_not_offered');
    const card = await keepCard(deps, customer.id, body.cardToken);
    if (!card) throw new Refusal('card_invalid');
    return card;
  });
  route(api.deleteCard, ({ customer, params }) =>
    transact(db, async (tx) =>
      removeCards(tx, [await readSavedCard(tx, customer.id, params.id)], clock.now()),
    ),
  );
  jobs.handle(keepingJob, async ({ customerId, token }) => {
    await keepCard(deps, customerId, token);
  });
  jobs.handle(removalJob, async ({ token }) => gateway?.removeCard(token));
}
