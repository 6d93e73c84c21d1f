import { cartChanges, type User } from '@ferreteria/contract';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { privateCache } from '@/api/caches';
import { useTaxForm } from '@/features/account/tax-form';
import { useSaveTaxProfileMutation } from '@/features/account/tax-profiles';
import { registerPush } from '@/features/notifications/push';
import { announcePlaced, openPlacedOrder } from '@/features/orders/open-order';
import type { CardHandle } from '@/features/payment/card-handle';
import { isSettled, placeOrder, type Settled } from '@/features/payment/pending-order';
import { cartRefused, changesAccepted } from '@/state/cart';
import { useAppDispatch } from '@/state/hooks';
import { useAction } from '@/ui/action';
import type { Payer } from './payer-sheet';
import { type Choices, type Facts, lastChoices, orderOf, type Plan } from './plan';

/** From the tap on Pay to a definite answer, which may instead arrive later through `settle`. */
export function usePay(user: User, choose: (changes: Choices) => void) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const card = useRef<CardHandle>(null);
  const taxForm = useTaxForm();
  const [saveTaxProfile] = useSaveTaxProfileMutation();
  const [startedAt, setStartedAt] = useState(Date.now);
  const [outcome, setOutcome] = useState<Settled | { kind: 'cardIncomplete' }>();
  const pickupBranchId = useRef<string>(undefined);

  const settle = (settled: Settled) => {
    setOutcome(settled);
    if (settled.kind === 'placed') {
      if (navigation.isFocused()) openPlacedOrder(settled.order.id);
      else announcePlaced(settled.order);
      // The moment at which the permission explains itself.
      if (user.notifications) void registerPush({ ask: true });
    }
    if (settled.kind !== 'refused') return;
    dispatch(privateCache.util.invalidateTags(['Quote', 'Address', 'Card', 'TaxProfile']));
    const changes = cartChanges.safeParse(settled.problem.details).data;
    if (changes) dispatch(cartRefused({ changes, branchId: pickupBranchId.current }));
  };

  const taxProfileIdFor = async ({ invoice, taxProfile }: Plan) => {
    if (!invoice || taxProfile) return invoice ? taxProfile?.id : undefined;
    const body = await taxForm.validated();
    if (!body) throw new Error('Pay is disabled while the tax data is incomplete.');
    const { id } = await saveTaxProfile({ body }).unwrap();
    choose({ taxProfileId: id });
    return id;
  };

  const action = useAction(async (facts: Facts, plan: Plan, payer?: Payer) => {
    setOutcome(undefined);
    setStartedAt(Date.now());
    const needsCard = !plan.cash && !plan.savedCard;
    const newCard = needsCard ? await card.current?.tokenize() : undefined;
    if (needsCard && !newCard) return setOutcome({ kind: 'cardIncomplete' });
    if (plan.installments > 1 && newCard?.funding && newCard.funding !== 'credit') {
      return setOutcome({ kind: 'declined', reason: 'installments_unavailable' });
    }
    const taxProfileId = await taxProfileIdFor(plan);
    const order = orderOf(facts, plan);
    pickupBranchId.current = plan.pickup ? plan.branch?.id : undefined;
    dispatch(changesAccepted());
    await dispatch(
      lastChoices.save({
        mode: plan.pickup ? 'pickup' : 'delivery',
        branchId: pickupBranchId.current,
        addressId: plan.address?.id,
        carrier: plan.delivery?.carrier,
        // A card saved by this order is the newest, which is the default.
        method: plan.cash ? 'cash' : plan.savedCard?.id,
        invoice: plan.invoice,
        taxProfileId,
      }),
    );
    const answer = await dispatch(
      placeOrder({
        ...order,
        taxProfileId,
        payer,
        cardToken: newCard?.token,
        saveCard: needsCard && plan.saveCard,
      }),
    );
    if (isSettled(answer)) settle(answer);
  });

  return {
    ...action,
    card,
    taxForm: taxForm.form,
    startedAt,
    outcome,
    settle,
    dismiss: () => setOutcome(undefined),
  };
}
export type Paying = ReturnType<typeof usePay>;
