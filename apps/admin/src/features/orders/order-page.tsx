import { type AdminOrder, adminApi } from '@ferreteria/contract/admin';
import { formatPesos, formatPhone } from '@ferreteria/domain';
import { Anchor, Button, Grid, Stack, Text, TextInput, Timeline } from '@mantine/core';
import { useParams } from 'react-router';
import { call } from '../../api/client';
import { useApi } from '../../api/hooks';
import { useBranches, useTimes } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { ConfirmButton } from '../../ui/confirm';
import { FormButton, mainButton, rowButton } from '../../ui/form';
import { Fact, Loaded, Page, Panel } from '../../ui/page';
import { RowLink } from '../../ui/table';
import { useMay } from '../session/me';
import { CancelOrder, PaymentActions } from './corrections';
import { NextStep } from './next-step';
import { OrderGoods, PickList } from './order-goods';
import { StateTags } from './orders-table';
import { useWords } from './words';

type Props = { order: AdminOrder };

function Delivery({ order }: Props) {
  const t = useWords();
  const general = useGeneralWords();
  const { nameOf } = useBranches();
  const mayCorrect = useMay('orders.advance') && order.state === 'shipped';
  const address = order.addressSnapshot;
  return (
    <Panel title={t(order.fulfilment)}>
      <Fact label={general('customer')}>{order.contactName || order.contactPhone || t('deleted')}</Fact>
      {order.contactPhone && (
        <Fact label={t('phone')}>
          <Anchor size="sm" href={`tel:${order.contactPhone}`}>
            {formatPhone(order.contactPhone)}
          </Anchor>
        </Fact>
      )}
      <Fact label={general('branch')}>{nameOf(order.branchId)}</Fact>
      {address && (
        <Fact label={t('address')}>
          {address.recipient}
          <br />
          {[address.street, address.extNumber, address.intNumber].filter(Boolean).join(' ')},{' '}
          {address.neighborhood}
          <br />
          {address.postalCode} {address.town}, {address.state}
          <br />
          {address.references}
        </Fact>
      )}
      {order.carrier && (
        <Fact label={t('carrier')}>
          {order.carrier} {order.trackingNumber}
        </Fact>
      )}
      {mayCorrect && (
        <FormButton
          label={t('correctTracking')}
          button={rowButton}
          schema={adminApi.correctTracking.body}
          initial={{ trackingNumber: order.trackingNumber }}
          submit={(body) => call(adminApi.correctTracking, { params: { id: order.id }, body })}
        >
          {(form) => (
            <TextInput data-autofocus label={t('trackingNumber')} {...form.getInputProps('trackingNumber')} />
          )}
        </FormButton>
      )}
    </Panel>
  );
}

function Payment({ order }: Props) {
  const t = useWords();
  const general = useGeneralWords();
  const times = useTimes();
  const mayCorrect = useMay('orders.correct');
  const mayInvoice = useMay('invoices.issue');
  const invoiceStatus = order.invoice && t(`invoice_${order.invoice.status}`);
  return (
    <Panel title={t('payment')}>
      <Fact label={t('method')}>
        {[
          general(order.payment),
          order.card && `•••• ${order.card.last4}`,
          order.installments > 1 && t('months', { count: order.installments }),
        ]
          .filter(Boolean)
          .join(' · ')}
      </Fact>
      <Fact label={t('received')}>{formatPesos(order.paidCents)}</Fact>
      {order.voucherRef && <Fact label={t('reference')}>{order.voucherRef}</Fact>}
      {order.voucherExpiresAt && order.paymentStatus !== 'paid' && (
        <Fact label={t('expires')}>{times.moment(order.voucherExpiresAt)}</Fact>
      )}
      {invoiceStatus && (
        <Fact label={t('invoice')}>
          {mayInvoice ? <RowLink to={`/invoices/${order.id}`}>{invoiceStatus}</RowLink> : invoiceStatus}
        </Fact>
      )}
      {mayCorrect && <PaymentActions order={order} />}
    </Panel>
  );
}

function History({ order }: Props) {
  const t = useWords();
  const times = useTimes();
  return (
    <Panel title={t('timeline')}>
      <Timeline active={order.events.length} bulletSize={14} lineWidth={2}>
        {order.events.map(({ seq, kind, state, at, note, amountCents }) => (
          <Timeline.Item
            key={seq}
            title={`${t(kind === 'state' ? state : kind)} ${amountCents ? formatPesos(amountCents) : ''}`}
          >
            <Text size="xs" c="dimmed">
              {[times.moment(at), note].filter(Boolean).join(' · ')}
            </Text>
          </Timeline.Item>
        ))}
      </Timeline>
    </Panel>
  );
}

function Actions({ order }: Props) {
  const t = useWords();
  const { nameOf } = useBranches();
  const mayCorrect = useMay('orders.correct');
  const mustGather =
    useMay('orders.advance') &&
    order.state === 'preparing' &&
    order.picks.some(({ branchId }) => branchId !== order.branchId);
  return (
    <>
      {mayCorrect && <CancelOrder order={order} />}
      {order.picks.length > 0 && (
        <Button variant="default" onClick={() => window.print()}>
          {t('print')}
        </Button>
      )}
      {mustGather ? (
        <ConfirmButton
          label={t('gather')}
          button={mainButton}
          question={t('gatherAsk', { branch: nameOf(order.branchId) })}
          act={() => call(adminApi.gatherOrder, { params: { id: order.id } })}
        />
      ) : (
        <NextStep order={order} size="sm" />
      )}
    </>
  );
}

export default function OrderPage() {
  const general = useGeneralWords();
  const { id = '' } = useParams();
  return (
    <Loaded query={useApi(adminApi.getAdminOrder, { params: { id } }, { everyMs: 5000 })}>
      {(order) => (
        <Page
          title={`${general('order')} ${order.number}`}
          hint={<StateTags order={order} />}
          actions={<Actions order={order} />}
        >
          <Grid>
            <Grid.Col span={{ base: 12, lg: 8 }}>
              <Stack>
                <OrderGoods order={order} />
                <History order={order} />
              </Stack>
            </Grid.Col>
            <Grid.Col span={{ base: 12, lg: 4 }}>
              <Stack>
                <Delivery order={order} />
                <Payment order={order} />
              </Stack>
            </Grid.Col>
          </Grid>
          <PickList order={order} />
        </Page>
      )}
    </Loaded>
  );
}
