import { type AdminOrder, adminApi } from '@ferreteria/contract/admin';
import { canMove, formatPesos, handOverStates } from '@ferreteria/domain';
import { Button, Checkbox, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { call } from '../../api/client';
import { useAction } from '../../api/hooks';
import { useBranches, useStore } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { FormButton, rowButton } from '../../ui/form';
import { WholeInput } from '../../ui/inputs';
import { useWords } from './words';

const lineForm = adminApi.refundLine.body.extend(adminApi.returnLine.body.shape);

/** Before the goods leave this refunds a line; afterwards it takes a return. */
export function LineCorrection({ order, line }: { order: AdminOrder; line: AdminOrder['lines'][number] }) {
  const t = useWords();
  const general = useGeneralWords();
  const { nameOf } = useBranches();
  const sources = order.picks
    .filter(({ lineId }) => lineId === line.id)
    .map(({ branchId }) => ({ value: branchId, label: nameOf(branchId) }));
  const left = line.qty - line.refundedQty;
  if (left === 0 || order.state === 'cancelled' || order.state === 'awaiting_payment') return null;
  const hasLeft = [...handOverStates, 'delivered'].includes(order.state);
  const label = t(hasLeft ? 'returnLine' : 'refundLine');
  const shelfField = hasLeft ? 'restock' : 'missing';
  return (
    <FormButton
      label={label}
      title={`${label}: ${line.name}`}
      submitLabel={t('refundLine')}
      button={rowButton}
      danger
      schema={lineForm}
      initial={{
        lineId: line.id,
        refundedQty: line.refundedQty,
        qty: 1,
        reason: '',
        branchId: sources[0]?.value,
        missing: true,
        restock: true,
      }}
      submit={(body) =>
        call(hasLeft ? adminApi.returnLine : adminApi.refundLine, { params: { id: order.id }, body })
      }
    >
      {(form) => (
        <>
          <WholeInput
            data-autofocus
            label={general('qty')}
            min={1}
            max={left}
            {...form.getInputProps('qty')}
          />
          <TextInput
            label={general('reason')}
            description={t('customerSees')}
            {...form.getInputProps('reason')}
          />
          {sources.length > 1 && (
            <NativeSelect label={general('branch')} data={sources} {...form.getInputProps('branchId')} />
          )}
          <Checkbox label={t(shelfField)} {...form.getInputProps(shelfField, { type: 'checkbox' })} />
          <Text fw={600}>
            {t('refundAsk', { amount: formatPesos(form.values.qty * line.unitPriceCents) })}
          </Text>
        </>
      )}
    </FormButton>
  );
}

export function CancelOrder({ order }: { order: AdminOrder }) {
  const t = useWords();
  const general = useGeneralWords();
  if (!canMove(order, 'cancelled', 'manager')) return null;
  return (
    <FormButton
      label={t('cancel')}
      submitLabel={t('cancel')}
      danger
      schema={adminApi.cancelAdminOrder.body}
      initial={{ reason: '', restock: false }}
      submit={(body) => call(adminApi.cancelAdminOrder, { params: { id: order.id }, body })}
    >
      {(form) => (
        <>
          <TextInput
            data-autofocus
            label={general('reason')}
            description={t('customerSees')}
            {...form.getInputProps('reason')}
          />
          {handOverStates.includes(order.state) && (
            <Checkbox label={t('restock')} {...form.getInputProps('restock', { type: 'checkbox' })} />
          )}
          <Text fw={600}>
            {t('cancelAsk', {
              amount: formatPesos(order.paidCents - order.refundedCents - order.chargedBackCents),
            })}
          </Text>
        </>
      )}
    </FormButton>
  );
}

export function PaymentActions({ order }: { order: AdminOrder }) {
  const t = useWords();
  const demoVoucher = useStore()?.demo && order.paymentStatus === 'awaiting_cash';
  const actions = [
    {
      label: t('confirmPayment'),
      action: useAction(adminApi.confirmPayment),
      shown: order.paymentStatus !== 'paid',
    },
    {
      label: t('reviewed'),
      action: useAction(adminApi.clearAttention),
      shown: order.flags.includes('wrong_amount') || order.flags.includes('disputed'),
    },
    { label: t('payVoucher'), action: useAction(adminApi.payVoucher), shown: demoVoucher },
    { label: t('expireVoucher'), action: useAction(adminApi.expireVoucher), shown: demoVoucher },
  ];
  return (
    <Group gap="xs">
      {actions
        .filter(({ shown }) => shown)
        .map(({ label, action }) => (
          <Button
            key={label}
            variant="default"
            size="xs"
            loading={action.isPending}
            onClick={() => action.mutate({ params: { id: order.id } })}
          >
            {label}
          </Button>
        ))}
    </Group>
  );
}
