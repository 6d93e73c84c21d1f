import { randomInt } from 'node:crypto';
import type { AddressData, api, CardFacts, CartChanges, Parsed } from '@ferreteria/contract';
import type { Settings } from '@ferreteria/contract/admin';
import {
  allowsCash,
  allowsInstallments,
  fold,
  maxOpenVouchers,
  servedTown,
  subtotalOf,
} from '@ferreteria/domain';
import { addresses, type Customer, lockCustomer, taxProfiles } from '../accounts';
import { type CartLine, readCart } from '../catalog';
import { requestInvoice } from '../invoices';
import { insertOrder } from '../orders';
import { type PaymentSource, startPayment } from '../payments';
import { type Db, newId, Refusal, type Tx } from '../platform';
import { type CarrierQuotes, localDelivery, parcelQuotes } from '../shipping';
import { planReservation, reserveStock } from '../stock';
import { readSettings } from '../store';
import { type PaymentDeps, requireGateway, watchPayment } from '../verdicts';

export type OrderBody = Parsed<typeof api.placeOrder>['body'];
export type CheckoutDeps = PaymentDeps & { carriers: CarrierQuotes };

type Request = {
  customerId: string;
  key: string;
  hash: string;
  body: OrderBody;
  source: PaymentSource;
  card: CardFacts | null;
};

/** Leaves out what is misread or misheard across a counter. */
const codeAlphabet = '234679ACDEFGHJKMNPQRTUWXYZ';
const newPickupCode = () =>
  Array.from({ length: 5 }, () => codeAlphabet[randomInt(codeAlphabet.length)]).join('');

async function priceDelivery(
  { carriers }: CheckoutDeps,
  settings: Settings,
  body: OrderBody,
  address: AddressData | null,
  lines: CartLine[],
) {
  const none = { priceCents: 0, etaDays: null, carrier: null, trackingUrl: null };
  if (!address) return none;
  if (body.fulfilment === 'local') {
    const local = localDelivery(settings, address.postalCode, lines);
    return local ? { ...none, ...local } : undefined;
  }
  return (await parcelQuotes(carriers, settings, address.postalCode, lines)).quotes.find(
    ({ carrier }) => carrier === body.carrier,
  );
}

/** The branches that may supply the order, those in the address's town first. */
async function supplyingBranches(db: Db, settings: Settings, body: OrderBody, address: AddressData | null) {
  const open = await db
    .selectFrom('branches')
    .select(['id', 'town'])
    .where('active', '=', 1)
    .orderBy('id')
    .execute();
  if (address) {
    const town = fold(servedTown(settings.towns, address.postalCode)?.name ?? address.town);
    return open
      .sort((a, b) => Number(fold(b.town) === town) - Number(fold(a.town) === town))
      .map(({ id }) => id);
  }
  const branch = open.find(({ id }) => id === body.branchId);
  if (!branch)
    throw new Refusal('invalid_request', {
      message: 'there is no such branch',
      fields: { branchId: 'invalid' },
    });
  return [branch.id];
}

async function requireVoucherAllowed(
  deps: CheckoutDeps,
  tx: Tx,
  customer: Customer,
  settings: Settings,
  totalCents: number,
) {
  if (!allowsCash(totalCents, settings)) throw new Refusal('over_cash_limit');
  if (!deps.demo && !customer.phone && !customer.emailConfirmed) throw new Refusal('contact_unconfirmed');
  const open = await tx
    .selectFrom('orders')
    .innerJoin('payments', 'payments.orderId', 'orders.id')
    .select('orders.id')
    .where('customerId', '=', customer.id)
    .where('state', '=', 'awaiting_payment')
    .where('method', '=', 'cash_voucher')
    .execute();
  if (open.length >= maxOpenVouchers) throw new Refusal('too_many_vouchers');
}

/**
 * Rechecks everything that the customer saw, reserves the goods and writes the order with its payment
 * attempt, which it returns. The table's unique key makes it fail if the customer has used the key.
 */
export async function placeOrder(
  deps: CheckoutDeps,
  tx: Tx,
  { customerId, key, hash, body, source, card }: Request,
) {
  // One order at a time per customer: this makes the voucher limit safe.
  const customer = await lockCustomer(tx, customerId);
  if (!customer) throw new Refusal('unauthorized');

  const settings = await readSettings(tx);
  const address =
    body.fulfilment === 'pickup' ? null : await addresses.read(tx, customerId, body.addressId ?? '');
  const taxData = body.taxProfileId ? await taxProfiles.read(tx, customerId, body.taxProfileId) : null;
  const branchIds = await supplyingBranches(tx, settings, body, address);
  const cart = await readCart(tx, body.lines);
  const delivery = await priceDelivery(deps, settings, body, address, cart);

  const id = newId();
  const lines = cart.map(({ productId, sku, name, unit, imageUrl, qty, unitPriceCents }, position) => ({
    id: newId(),
    orderId: id,
    position,
    productId,
    sku,
    name,
    unit,
    imageUrl,
    qty,
    unitPriceCents,
    refundedQty: 0,
  }));
  const { plan, available } = await planReservation(tx, lines, branchIds, settings.safetyQty);
  const prices = new Map(cart.map((line) => [line.productId, line.unitPriceCents]));
  const subtotalCents = subtotalOf(cart);
  const shippingCents = delivery?.priceCents ?? 0;
  const totalCents = subtotalCents + shippingCents;

  const pricesHold = body.lines.every((line) => prices.get(line.productId) === line.unitPriceCents);
  if (plan && pricesHold && !delivery) throw new Refusal('delivery_unavailable');
  if (!plan || !pricesHold || !delivery || totalCents !== body.totalCents) {
    const now = body.lines.map(({ productId, unitPriceCents }) => ({
      productId,
      unitPriceCents: prices.get(productId) ?? unitPriceCents,
      availableQty: available(productId),
    }));
    throw new Refusal('cart_changed', {
      details: { lines: now, shippingCents, totalCents } satisfies CartChanges,
    });
  }

  if (totalCents < requireGateway(deps).forClients.minChargeCents) throw new Refusal('below_minimum_charge');
  if (body.installments > 1 && !allowsInstallments({ totalCents, lines: cart }, settings))
    throw new Refusal('installments_unavailable');
  if (body.payment === 'cash_voucher') await requireVoucherAllowed(deps, tx, customer, settings, totalCents);

  const now = deps.clock.now();
  const contactName = customer.name || (address?.recipient ?? '');
  const contactPhone = address?.phone ?? customer.phone;
  await insertOrder(
    tx,
    {
      id,
      customerId,
      idempotencyKey: key,
      requestHash: hash,
      fulfilment: body.fulfilment,
      branchId: plan.leadBranchId,
      address: address && JSON.stringify(address),
      contactName,
      contactPhone,
      searchText: fold([contactName, address?.recipient, contactPhone, customer.phone].join(' ')).slice(
        0,
        600,
      ),
      pickupCode: address ? null : newPickupCode(),
      carrier: delivery.carrier,
      etaDays: delivery.etaDays,
      trackingUrl: delivery.trackingUrl,
      subtotalCents,
      shippingCents,
      totalCents,
      ivaPercent: settings.ivaPercent,
      taxProfileId: body.taxProfileId ?? null,
      toForget: 0,
      createdAt: now,
      stateAt: now,
      updatedAt: now,
    },
    lines,
  );
  await reserveStock(tx, plan.picks, { orderId: id, now });
  if (taxData) await requestInvoice(tx, { orderId: id, taxData, now, timeZone: settings.timeZone });
  await watchPayment(tx, id, now);
  return startPayment(tx, {
    orderId: id,
    method: body.payment,
    amountCents: totalCents,
    installments: body.installments,
    source: JSON.stringify(source),
    card: card && JSON.stringify(card),
    createdAt: now,
  });
}
