import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pendingOrder } from '@/features/payment/pending-order';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { signOut } from '@/state/session';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/sheet';

/** Signing out forgets a payment in progress and keeps its cart, so with one under way it asks first. */
export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const paying = useAppSelector(pendingOrder.select) !== null;
  const [asking, setAsking] = useState(false);
  const label = t('account.signOut');
  const leave = () => dispatch(signOut());
  return (
    <>
      <Button kind="outlined" icon="logout" label={label} onPress={paying ? () => setAsking(true) : leave} />
      {asking && (
        <ConfirmDialog
          title={t('payment.inProgress')}
          text={t('account.signOutWhilePaying')}
          confirm={{ label, onPress: leave }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
