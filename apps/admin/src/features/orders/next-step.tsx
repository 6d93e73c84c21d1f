import { adminApi, type OrderRow } from '@ferreteria/contract/admin';
import { nextStep } from '@ferreteria/domain';
import { Button, Checkbox, type MantineSize, TextInput } from '@mantine/core';
import { call } from '../../api/client';
import { useAction } from '../../api/hooks';
import { FormButton } from '../../ui/form';
import { useMay, useMe } from '../session/me';
import { useWords } from './words';

/** The order's one obvious button. */
export function NextStep({
  order,
  size,
}: {
  order: Pick<OrderRow, 'id' | 'number' | 'state' | 'fulfilment' | 'branchId'>;
  size: MantineSize;
}) {
  const t = useWords();
  const { branchId } = useMe();
  const mayAdvance = useMay('orders.advance');
  const mayOverride = useMay('orders.correct');
  const advance = useAction(adminApi.advanceOrder);
  const to = nextStep(order);
  if (!to || !mayAdvance || (branchId && branchId !== order.branchId)) return null;

  const label = t.maybe(`to_${to}`) ?? to;
  const params = { id: order.id };
  if (to !== 'picked_up' && to !== 'shipped')
    return (
      <Button
        size={size}
        loading={advance.isPending}
        onClick={() => advance.mutate({ params, body: { to } })}
      >
        {label}
      </Button>
    );
  return (
    <FormButton
      label={label}
      title={`${label} ${order.number}`}
      submitLabel={label}
      button={{ variant: 'filled', size }}
      schema={adminApi.advanceOrder.body}
      initial={{ to, pickupCode: '', trackingNumber: '', override: false }}
      submit={(body) => call(adminApi.advanceOrder, { params, body })}
    >
      {(form) =>
        to === 'shipped' ? (
          <TextInput data-autofocus label={t('trackingNumber')} {...form.getInputProps('trackingNumber')} />
        ) : (
          <>
            <TextInput
              data-autofocus
              size="lg"
              autoComplete="off"
              autoCapitalize="characters"
              label={t('pickupCode')}
              description={t('pickupCodeHint')}
              {...form.getInputProps('pickupCode')}
            />
            {mayOverride && (
              <Checkbox label={t('override')} {...form.getInputProps('override', { type: 'checkbox' })} />
            )}
          </>
        )
      }
    </FormButton>
  );
}
