import { formatPesos, installmentAmounts, installmentPlans } from '@ferreteria/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeCard } from '@/features/account/cards';
import { CardEntry } from '@/features/payment/card-entry';
import type { CardProps } from '@/features/payment/card-handle';
import { Icon } from '@/ui/icon';
import { layout, Section } from '@/ui/layout';
import { ChoiceRow, RowGroup } from '@/ui/rows';
import { Text } from '@/ui/text';
import type { SectionProps } from './section-props';

export function PaymentChoice({
  facts,
  plan,
  choose,
  cardRef,
}: SectionProps & { cardRef: CardProps['ref'] }) {
  const { t } = useTranslation();
  const newCard = !plan.cash && !plan.savedCard;
  return (
    <>
      <Section title={t('checkout.payment')}>
        <RowGroup>
          {facts.cards.map((card) => (
            <ChoiceRow
              key={card.id}
              {...describeCard(card)}
              checked={card.id === plan.savedCard?.id}
              onPress={() => choose({ method: card.id })}
            />
          ))}
          <View key="new">
            <ChoiceRow
              title={t('checkout.newCard')}
              detail={t('checkout.newCardHint')}
              trailing={<Icon name="card" />}
              checked={newCard}
              onPress={() => choose({ method: 'new' })}
            />
            {newCard && (
              <View style={[layout.inset, { paddingTop: 0, paddingBottom: 0, gap: 0 }]}>
                <CardEntry ref={cardRef} />
                <ChoiceRow
                  bare
                  role="checkbox"
                  title={t('checkout.saveCard')}
                  checked={plan.saveCard}
                  onPress={() => choose({ saveCard: !plan.saveCard })}
                />
              </View>
            )}
          </View>
          <ChoiceRow
            title={t('checkout.cash')}
            detail={
              plan.cashAllowed
                ? t('checkout.cashHint')
                : t('checkout.cashLimit', { amount: formatPesos(facts.store.cashLimitCents) })
            }
            trailing={<Icon name="cash" />}
            checked={plan.cash}
            disabled={!plan.cashAllowed}
            onPress={() => choose({ method: 'cash' })}
          />
        </RowGroup>
        {plan.needsCreditCard && (
          <Text variant="bodySmall" tone="muted">
            {t('checkout.creditOnly')}
          </Text>
        )}
      </Section>
      {plan.offersInstallments && (
        <Section title={t('checkout.installments')}>
          <RowGroup>
            <ChoiceRow
              title={t('checkout.single')}
              checked={plan.installments === 1}
              onPress={() => choose({ installments: 1 })}
            />
            {installmentPlans.map((months) => {
              const { eachCents, lastCents } = installmentAmounts(plan.totalCents, months);
              return (
                <ChoiceRow
                  key={months}
                  title={t('checkout.plan', { months, amount: formatPesos(eachCents) })}
                  detail={
                    lastCents !== eachCents &&
                    t('checkout.lastInstallment', { amount: formatPesos(lastCents) })
                  }
                  checked={plan.installments === months}
                  onPress={() => choose({ installments: months })}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
