import type { Output } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { cfdiUses, formatPesos, taxRegimes } from '@ferreteria/domain';
import { Alert, FileInput, Group, TextInput } from '@mantine/core';
import { useParams } from 'react-router';
import { z } from 'zod';
import { call } from '../../api/client';
import { useApi } from '../../api/hooks';
import { useGeneralWords } from '../../i18n/general';
import { ConfirmButton } from '../../ui/confirm';
import { FormButton, mainButton } from '../../ui/form';
import { Fact, Loaded, Page, Panel } from '../../ui/page';
import { RowLink, RowsTable, Tag } from '../../ui/table';
import { useWords } from './words';

type Props = { sheet: Output<typeof adminApi.getInvoiceSheet> };

const invoiceFiles = z.object({ xml: z.file('required'), pdf: z.file('required') });

const base64Of = async (file: Blob) =>
  btoa(Array.from(new Uint8Array(await file.arrayBuffer()), (byte) => String.fromCharCode(byte)).join(''));
const named = (list: readonly { code: string; name: string }[], code: string) =>
  `${code} ${list.find((entry) => entry.code === code)?.name ?? ''}`;

function Actions({ sheet }: Props) {
  const t = useWords();
  const general = useGeneralWords();
  const params = { id: sheet.orderId };
  return (
    <>
      <FormButton
        label={t('fail')}
        schema={adminApi.failInvoice.body}
        initial={{ reason: '' }}
        submit={(body) => call(adminApi.failInvoice, { params, body })}
      >
        {(form) => (
          <TextInput
            data-autofocus
            label={general('reason')}
            description={t('failHint')}
            {...form.getInputProps('reason')}
          />
        )}
      </FormButton>
      <FormButton
        label={t('attach')}
        submitLabel={t('attach')}
        button={mainButton}
        schema={invoiceFiles}
        initial={{ xml: null, pdf: null }}
        submit={async ({ xml, pdf }) =>
          call(adminApi.issueInvoice, {
            params,
            body: { xml: await base64Of(xml), pdf: await base64Of(pdf) },
          })
        }
      >
        {(form) => (
          <>
            <FileInput label={t('xml')} accept=".xml" {...form.getInputProps('xml')} />
            <FileInput label="PDF" accept=".pdf" {...form.getInputProps('pdf')} />
          </>
        )}
      </FormButton>
    </>
  );
}

function Sheet({ sheet }: Props) {
  const t = useWords();
  const general = useGeneralWords();
  const { taxData, creditDueCents, orderId: id } = sheet;
  const amount = formatPesos(creditDueCents);
  return (
    <Page
      title={t('invoice', { number: sheet.number })}
      actions={sheet.status === 'requested' && <Actions sheet={sheet} />}
      hint={
        <Group gap="xs">
          <Tag tone={sheet.status === 'issued' ? 'good' : 'warn'}>{t(sheet.status)}</Tag>
          <RowLink to={`/orders/${id}`}>
            {general('order')} {sheet.number}
          </RowLink>
          {sheet.reason}
        </Group>
      }
    >
      {creditDueCents > 0 && (
        <Alert color="yellow">
          <Group justify="space-between">
            {t('creditDue', { amount })}
            <ConfirmButton
              label={t('credited')}
              question={t('creditedAsk', { amount })}
              act={() =>
                call(adminApi.recordCreditNote, { params: { id }, body: { amountCents: creditDueCents } })
              }
            />
          </Group>
        </Alert>
      )}
      <Panel title={t('receiver')}>
        <Fact label="RFC">{taxData.rfc}</Fact>
        <Fact label={t('legalName')}>{taxData.legalName}</Fact>
        <Fact label={t('postalCode')}>{taxData.postalCode}</Fact>
        <Fact label={t('regime')}>{named(taxRegimes, taxData.taxRegime)}</Fact>
        <Fact label={t('use')}>{named(cfdiUses, taxData.cfdiUse)}</Fact>
        <Fact label={t('paymentForm')}>
          {sheet.paymentForm} {t.maybe(`form${sheet.paymentForm}`)}
        </Fact>
        <Fact label={t('paymentMethod')}>PUE</Fact>
        {sheet.uuid && <Fact label={t('uuid')}>{sheet.uuid}</Fact>}
      </Panel>
      <Panel title={t('concepts')}>
        <RowsTable
          rows={sheet.lines}
          keyOf={(line) => line.sku + line.name}
          columns={[
            [t('satKeys'), (line) => `${line.satKey ?? '—'} · ${line.satUnit}`],
            ['SKU', (line) => line.sku],
            [general('product'), (line) => line.name],
            [general('qty'), (line) => line.qty, 'right'],
            [t('unitValue'), (line) => line.unitValue, 'right'],
            [t('base'), (line) => formatPesos(line.baseCents), 'right'],
            ['IVA', (line) => formatPesos(line.ivaCents), 'right'],
          ]}
        />
        <Fact label="Subtotal">{formatPesos(sheet.baseCents)}</Fact>
        <Fact label="IVA">{formatPesos(sheet.ivaCents)}</Fact>
        <Fact label={general('total')}>
          <b>{formatPesos(sheet.totalCents)}</b>
        </Fact>
      </Panel>
    </Page>
  );
}

export default function InvoicePage() {
  const { id = '' } = useParams();
  return (
    <Loaded query={useApi(adminApi.getInvoiceSheet, { params: { id } })}>
      {(sheet) => <Sheet sheet={sheet} />}
    </Loaded>
  );
}
