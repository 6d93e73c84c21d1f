import type {
  Address,
  Branch,
  SavedCard,
  ShippingOptions,
  StoreInfo,
  TaxProfile,
} from '@ferreteria/contract';
import { allowsCash, allowsInstallments, missingAt, subtotalOf } from '@ferreteria/domain';
import { z } from 'zod';
import type { selectBuyableLines } from '@/state/cart';
import { privateValue } from '@/state/private-value';

const choices = z
  .object({
    mode: z.enum(['pickup', 'delivery']),
    branchId: z.string(),
    addressId: z.string(),
    /** A carrier's name, or `local`. */
    carrier: z.string(),
    /** A saved card's id, `new` or `cash`. */
    method: z.string(),
    saveCard: z.boolean(),
    installments: z.literal([1, 3, 6, 12]),
    invoice: z.boolean(),
    /** A saved profile's id, or `new`. */
    taxProfileId: z.string(),
  })
  .partial();
export type Choices = z.infer<typeof choices>;

export const lastChoices = privateValue('lastCheckout', choices);

export type Facts = {
  store: StoreInfo;
  lines: ReturnType<typeof selectBuyableLines>;
  /** Nearest first, where that is known. */
  branches: Branch[];
  myBranchId: string | null;
  addresses: Address[];
  cards: SavedCard[];
  taxProfiles: TaxProfile[];
};

const withId = <Item extends { id: string }>(items: Item[], id?: string | null) =>
  items.find((item) => item.id === id);

export const chosenAddress = ({ addresses }: Facts, { addressId }: Choices) =>
  withId(addresses, addressId) ?? addresses[0];

/** Local delivery first, then each carrier. */
function deliveriesIn({ local, quotes }: ShippingOptions) {
  return [...(local ? [{ ...local, carrier: 'local', service: '' }] : []), ...quotes];
}

/** What the choices come to: a choice that is missing or no longer possible gives way to the likeliest one. */
export function planCheckout(facts: Facts, chosen: Choices, options: ShippingOptions | undefined) {
  const { store, lines, branches, cards, taxProfiles } = facts;
  const pickup = chosen.mode !== 'delivery';
  const completeBranches = branches.filter(({ id }) => missingAt(lines, id).length === 0);
  const branch =
    withId(branches, chosen.branchId) ??
    withId(branches, facts.myBranchId) ??
    completeBranches[0] ??
    branches[0];
  const missing = branch ? missingAt(lines, branch.id) : [];
  const address = chosenAddress(facts, chosen);
  const deliveries = options ? deliveriesIn(options) : [];
  const delivery = deliveries.find(({ carrier }) => carrier === chosen.carrier) ?? deliveries[0];

  const subtotalCents = subtotalOf(lines);
  const shippingCents = pickup ? 0 : delivery?.priceCents;
  const totalCents = subtotalCents + (shippingCents ?? 0);

  const cash = chosen.method === 'cash';
  const savedCard = cash || chosen.method === 'new' ? undefined : (withId(cards, chosen.method) ?? cards[0]);
  const cashAllowed = allowsCash(totalCents, store);
  const qualifies = !cash && allowsInstallments({ totalCents, lines }, store);
  const offersInstallments = qualifies && (!savedCard || savedCard.funding === 'credit');
  const invoice = chosen.invoice ?? false;
  const taxProfile =
    chosen.taxProfileId === 'new' ? undefined : (withId(taxProfiles, chosen.taxProfileId) ?? taxProfiles[0]);

  const blockers = [
    ['noPayments', !store.gateway],
    ['noBranch', pickup && !branch],
    ['missing', pickup && missing.length > 0],
    ['noAddress', !pickup && !address],
    ['quoting', !pickup && !options],
    ['noShipping', !pickup && !delivery],
    ['belowMinimum', totalCents < (store.gateway?.minChargeCents ?? 0)],
    ['overCashLimit', cash && !cashAllowed],
  ] as const;

  return {
    ...{ pickup, branch, missing, completeBranches, address, deliveries, delivery },
    ...{ subtotalCents, shippingCents, totalCents, cash, cashAllowed, savedCard, invoice, taxProfile },
    saveCard: chosen.saveCard ?? true,
    offersInstallments,
    needsCreditCard: qualifies && !offersInstallments,
    installments: offersInstallments ? (chosen.installments ?? 1) : 1,
    blocker: blockers.find(([, applies]) => applies)?.[0],
  };
}
export type Plan = ReturnType<typeof planCheckout>;

/** The order as the customer saw it, but for a new card's token and a new tax profile. */
export function orderOf({ lines }: Facts, plan: Plan) {
  const local = plan.delivery?.carrier === 'local';
  const destination = plan.pickup
    ? ({ fulfilment: 'pickup', branchId: plan.branch?.id } as const)
    : ({
        fulfilment: local ? 'local' : 'parcel',
        addressId: plan.address?.id,
        carrier: local ? null : plan.delivery?.carrier,
      } as const);
  return {
    ...destination,
    lines: lines.map(({ productId, qty, unitPriceCents }) => ({ productId, qty, unitPriceCents })),
    totalCents: plan.totalCents,
    payment: plan.cash ? 'cash_voucher' : 'card',
    savedCardId: plan.savedCard?.id,
    installments: plan.installments,
  } as const;
}
