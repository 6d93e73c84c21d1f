import { taxProfileForm, type User } from '@ferreteria/contract';
import { formatPesos } from '@ferreteria/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactSheet } from '@/features/account/profile-sheets';
import { ChangeBadges } from '@/features/cart/cart-row';
import { AmountRow, Totals } from '@/features/orders/totals';
import { problemText } from '@/i18n/wording';
import { hasChanged, selectCart } from '@/state/cart';
import { useAppSelector, useOnline } from '@/state/hooks';
import { Failure } from '@/ui/action';
import { Card, Column, Divider, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ChoiceRow, RowGroup } from '@/ui/rows';
import { Content, PinnedAction, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { DeliveryChoice } from './delivery-choice';
import { InvoiceChoice } from './invoice-choice';
import { PayerSheet } from './payer-sheet';
import { PaymentChoice } from './payment-choice';
import { PickupChoice } from './pickup-choice';
import { type Choices, chosenAddress, type Facts, planCheckout } from './plan';
import { useShippingQuotesQuery } from './shipping-quotes';
import type { Paying } from './use-pay';

type Props = {
  user: User;
  facts: Facts;
  choices: Choices;
  choose: (changes: Choices) => void;
  paying: Paying;
};

export function CheckoutForm({ user, facts, choices, choose, paying }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const postalCode = choices.mode === 'delivery' && chosenAddress(facts, choices)?.postalCode;
  const quotes = useShippingQuotesQuery(
    postalCode
      ? { postalCode, lines: facts.lines.map(({ productId, qty }) => ({ productId, qty })) }
      : skipToken,
  );
  const plan = planCheckout(
    facts,
    choices,
    quotes.isFetching || quotes.error ? undefined : quotes.currentData,
  );
  const taxDataValid = useStore(
    paying.taxForm.store,
    ({ values }) => taxProfileForm.safeParse(values).success,
  );
  const chooseAfresh = (changes: Choices) => {
    choose(changes);
    paying.dismiss();
  };
  const section = { facts, plan, choose: chooseAfresh };

  const blocker =
    plan.blocker ?? (plan.invoice && !plan.taxProfile && !taxDataValid ? 'taxProfile' : undefined);
  const blocked =
    blocker &&
    t(`checkout.blockers.${blocker}`, { amount: formatPesos(facts.store.gateway?.minChargeCents ?? 0) });
  const refusal = paying.outcome?.kind === 'refused' ? paying.outcome.problem.code : undefined;
  const footer = (
    <>
      <Setback paying={paying} />
      <PinnedAction
        label={t('checkout.pay')}
        cents={plan.totalCents}
        busy={paying.busy}
        disabledReason={online ? blocked : t('errors.offline')}
        onPress={() => paying.run(facts, plan)}
      />
    </>
  );
  const { sends, pickupReadyHours } = facts.store;
  return (
    <Screen title={t('checkout.title')} footer={footer} offlineStrip={false}>
      <Content>
        <Column gap="lg" style={{ pointerEvents: paying.busy ? 'none' : 'auto' }}>
          <Changes />
          <Section title={t('checkout.fulfilment')}>
            <RowGroup>
              <ChoiceRow
                title={t('checkout.pickup')}
                detail={t('checkout.readyIn', { count: pickupReadyHours })}
                trailing={
                  <Text variant="labelLarge" tone="success">
                    {t('checkout.free')}
                  </Text>
                }
                checked={plan.pickup}
                onPress={() => chooseAfresh({ mode: 'pickup' })}
              />
              {plan.pickup && <PickupChoice {...section} />}
              <ChoiceRow
                title={t('checkout.delivery')}
                detail={t('checkout.deliveryHint')}
                checked={!plan.pickup}
                onPress={() => chooseAfresh({ mode: 'delivery' })}
              />
              {!plan.pickup && <DeliveryChoice {...section} quotes={quotes} />}
            </RowGroup>
          </Section>
          <PaymentChoice {...section} cardRef={paying.card} />
          <InvoiceChoice {...section} form={paying.taxForm} />
          <Section title={t('checkout.summary')}>
            <Card>
              {facts.lines.map(({ id, name, qty, unitPriceCents }) => (
                <AmountRow key={id} label={`${qty} × ${name}`} amount={formatPesos(qty * unitPriceCents)} />
              ))}
              <Divider />
              <Totals subtotalCents={plan.subtotalCents} shippingCents={plan.shippingCents} />
            </Card>
          </Section>
        </Column>
      </Content>
      {refusal === 'payer_required' && (
        <PayerSheet user={user} onPay={(payer) => paying.run(facts, plan, payer)} onClose={paying.dismiss} />
      )}
      {refusal === 'contact_unconfirmed' && (sends.email || sends.sms) && (
        <ContactSheet kind={sends.email ? 'email' : 'phone'} user={user} onClose={paying.dismiss} />
      )}
    </Screen>
  );
}

/** Why the last tap on Pay did not end in an order, beside the button. */
function Setback({ paying: { outcome, error } }: { paying: Paying }) {
  const { t } = useTranslation();
  if (outcome?.kind === 'cardIncomplete') return <Notice tone="error" text={t('payment.incomplete')} />;
  if (outcome?.kind === 'declined')
    return (
      <Notice tone="error" title={t(`payment.declines.${outcome.reason}`)} text={t('payment.cartKept')} />
    );
  if (outcome?.kind !== 'refused') return <Failure error={error} />;
  if (outcome.problem.code !== 'cart_changed') return <Failure error={outcome.problem} />;
  return <Notice tone="warning" title={problemText(outcome.problem)} text={t('checkout.changedHint')} />;
}

function Changes() {
  const { t } = useTranslation();
  const changed = useAppSelector(selectCart).filter(hasChanged);
  if (changed.length === 0) return null;
  return (
    <Section title={t('cart.changedTitle')}>
      <Card>
        {changed.map((line) => (
          <View key={line.product.id}>
            <Text>{line.product.name}</Text>
            <ChangeBadges line={line} />
          </View>
        ))}
      </Card>
    </Section>
  );
}
