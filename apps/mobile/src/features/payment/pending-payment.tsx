import { api } from '@ferreteria/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { request } from '@/api/request';
import { openPage } from '@/device/open-page';
import { problemText } from '@/i18n/wording';
import { useAppDispatch } from '@/state/hooks';
import { Failure, useAction } from '@/ui/action';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/states';
import {
  isSettled,
  lookUpOrder,
  type Outcome,
  type PendingOrder,
  type Settled,
  sendOrder,
  setOrderAside,
  type Unsettled,
} from './pending-order';
import { useOutcome } from './use-outcome';

const spinnerMs = 30_000;

type Props = { sent: PendingOrder; startedAt: number; onSettled: (outcome: Settled) => void };

/** Stands in Checkout's place while a payment has no definite answer, so that it cannot be paid twice. */
export function PendingPayment({ sent, startedAt, onSettled }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [heard, setHeard] = useState<Unsettled>();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), startedAt + spinnerMs - Date.now());
    return () => clearTimeout(timer);
  }, [startedAt]);

  const hear = (outcome: Outcome) => (isSettled(outcome) ? onSettled(outcome) : setHeard(outcome));
  useOutcome(sent, slow ? 4000 : 1500, hear);
  const lookUp = async () => hear(await dispatch(lookUpOrder(sent)));
  const retry = useAction(lookUp);
  const resend = useAction(async () => hear(await dispatch(sendOrder(sent))));
  const cancel = useAction((id: string) => request(api.cancelOrder, { params: { id } }).then(lookUp));
  const discard = useAction(async () => {
    const outcome = await dispatch(lookUpOrder(sent));
    if (outcome.kind === 'notReceived') await dispatch(setOrderAside(sent));
    else hear(outcome);
  });

  if (heard?.kind === 'notReceived') {
    const again = {
      label: t('payment.resend'),
      cents: sent.body.totalCents,
      busy: resend.busy,
      onPress: resend.run,
    };
    return (
      <EmptyState
        icon="alert"
        title={t('payment.notReceived')}
        text={t('payment.notReceivedHint')}
        action={again}
      >
        <Button
          kind="outlined"
          label={t('payment.backToCheckout')}
          busy={discard.busy}
          disabled={resend.busy}
          onPress={discard.run}
        />
      </EmptyState>
    );
  }
  if (heard?.kind === 'unknown') {
    const again = { label: t('ui.retry'), busy: retry.busy, onPress: retry.run };
    return (
      <EmptyState
        icon="offline"
        title={problemText(heard.problem)}
        text={t('payment.unknownHint')}
        action={again}
      />
    );
  }
  const order = heard?.order;
  const challengeUrl = order?.paymentStatus === 'needs_action' && order.challengeUrl;
  const giveUp = order && (
    <>
      <Failure error={cancel.error} />
      <Button
        kind="text"
        label={t('payment.giveUp')}
        busy={cancel.busy}
        onPress={() => cancel.run(order.id)}
      />
    </>
  );
  if (challengeUrl) {
    const confirm = { label: t('payment.openChallenge'), onPress: () => openPage(challengeUrl) };
    return (
      <EmptyState
        icon="lock"
        title={t('payment.challenge')}
        text={t('payment.challengeHint')}
        action={confirm}
      >
        {giveUp}
      </EmptyState>
    );
  }
  return slow ? (
    <EmptyState icon="clock" title={t('payment.pending')} text={t('payment.pendingHint')}>
      {giveUp}
    </EmptyState>
  ) : (
    <EmptyState icon="card" title={t('payment.processing')} text={t('payment.processingHint')}>
      <ActivityIndicator size="large" aria-label={t('ui.loading')} />
    </EmptyState>
  );
}
