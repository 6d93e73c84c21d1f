import type { Output } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { formatPesos } from '@ferreteria/domain';
import { Group, Text, TextInput } from '@mantine/core';
import { call } from '../../api/client';
import { useGeneralWords } from '../../i18n/general';
import { ConfirmButton } from '../../ui/confirm';
import { FormButton, rowButton } from '../../ui/form';
import { useWords } from './words';

type OwedRefund = Output<typeof adminApi.listRefundsOwed>['items'][number];

/** An owed refund is paid by hand or, if the bank already returned the card's charge, closed unpaid. */
export function OwedActions({ refund: { id, amountCents, payment } }: { refund: OwedRefund }) {
  const t = useWords();
  const general = useGeneralWords();
  const amount = formatPesos(amountCents);
  return (
    <Group gap="xs" justify="flex-end">
      {payment === 'card' && (
        <FormButton
          label={t('closeUnpaid')}
          submitLabel={t('closeUnpaid')}
          button={rowButton}
          danger
          schema={adminApi.closeDisputedRefund.body}
          initial={{ reason: '' }}
          submit={(body) => call(adminApi.closeDisputedRefund, { params: { id }, body })}
        >
          {(form) => (
            <>
              <Text>{t('closeUnpaidAsk', { amount })}</Text>
              <TextInput
                data-autofocus
                label={general('reason')}
                description={t('customerSees')}
                {...form.getInputProps('reason')}
              />
            </>
          )}
        </FormButton>
      )}
      <ConfirmButton
        label={t('markPaid')}
        question={t('markPaidAsk', { amount })}
        act={() => call(adminApi.settleRefund, { params: { id } })}
      />
    </Group>
  );
}
