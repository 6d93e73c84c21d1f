import type { User } from '@ferreteria/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ForCustomers } from '@/features/auth/for-customers';
import { pendingOrder } from '@/features/payment/pending-order';
import { PendingPayment } from '@/features/payment/pending-payment';
import { useAppSelector, useOnline, useUser } from '@/state/hooks';
import { Screen } from '@/ui/screen';
import { showSnackbar } from '@/ui/snackbar';
import { EmptyState, Loaded, ProblemState, Skeleton } from '@/ui/states';
import { CheckoutForm } from './checkout-form';
import { type Choices, lastChoices } from './plan';
import { useFacts } from './use-facts';
import { usePay } from './use-pay';

export function CheckoutScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const online = useOnline();
  if (!user && !online) {
    return (
      <Screen title={t('checkout.title')} offlineStrip={false}>
        <ProblemState error={{ kind: 'offline' }} onRetry={() => showSnackbar(t('ui.offlineHint'))} />
      </Screen>
    );
  }
  return (
    <ForCustomers title={t('checkout.title')} icon="cart" why={t('auth.why')}>
      {user && <Checkout user={user} />}
    </ForCustomers>
  );
}

function Checkout({ user }: { user: User }) {
  const { t } = useTranslation();
  const query = useFacts();
  const sent = useAppSelector(pendingOrder.select);
  const remembered = useAppSelector(lastChoices.select);
  const [choices, setChoices] = useState<Choices>(remembered ?? {});
  const choose = (changes: Choices) => setChoices((before) => ({ ...before, ...changes }));
  const paying = usePay(user, choose);
  const facts = query.currentData;

  // The form stays up through the first try, so that a declined card is still there to correct.
  if (sent && !paying.busy) {
    return (
      <Screen title={t('payment.title')} offlineStrip={false}>
        <PendingPayment sent={sent} startedAt={paying.startedAt} onSettled={paying.settle} />
      </Screen>
    );
  }
  const placed = paying.outcome?.kind === 'placed';
  if (facts?.lines.length && !placed)
    return <CheckoutForm user={user} facts={facts} choices={choices} choose={choose} paying={paying} />;

  const toCart = { label: t('cart.view'), onPress: () => router.dismissTo('/cart') };
  return (
    <Screen title={t('checkout.title')} offlineStrip={false}>
      <Loaded query={query}>
        {() =>
          placed || paying.busy ? (
            <Skeleton />
          ) : (
            <EmptyState icon="cart" title={t('cart.nothingLeft')} action={toCart} />
          )
        }
      </Loaded>
    </Screen>
  );
}
