import { api, type Order } from '@ferreteria/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '@/api/request';
import { useStoreInfo } from '@/api/store-info';
import { shareFile } from '@/device/share-file';
import { TaxSheet } from '@/features/account/tax-form';
import { describeTaxData, useTaxProfilesQuery } from '@/features/account/tax-profiles';
import { Failure, useAction } from '@/ui/action';
import { Button } from '@/ui/button';
import { Card, Section } from '@/ui/layout';
import { Badge } from '@/ui/notice';
import { Text } from '@/ui/text';

const tones = { requested: 'brand', issued: 'success', failed: 'error' } as const;
const mimeTypes = { pdf: 'application/pdf', xml: 'application/xml' };

type Props = { order: Order; onChanged: () => unknown };

export function InvoiceSection({ order, onChanged }: Props) {
  const { t } = useTranslation();
  const late =
    useStoreInfo()?.invoiceAfterPurchase && order.paymentStatus === 'paid' && order.state !== 'cancelled';
  const { invoice, id, number } = order;
  const [editing, setEditing] = useState(false);
  const mayAsk = invoice ? invoice.status === 'failed' : late;
  const profiles = useTaxProfilesQuery(undefined, { skip: !mayAsk }).data?.items ?? [];
  const download = useAction(async (kind: keyof typeof mimeTypes) => {
    const links = await request(api.getInvoice, { params: { id } });
    const token = decodeURIComponent(/[?&]token=([^&]+)/.exec(links[`${kind}Url`] ?? '')?.[1] ?? '');
    const bytes = await request(api.downloadInvoiceFile, { query: { token } });
    await shareFile({
      name: `${t('orders.invoice.file')}-${number}.${kind}`,
      mimeType: mimeTypes[kind],
      bytes,
    });
  });
  if (!invoice && !late) return null;

  // The correction goes to the profile that was used, so that the next invoice does not fail alike.
  const profile = invoice
    ? profiles.find((saved) => saved.id === order.taxProfileId || saved.rfc === invoice.taxData.rfc)
    : profiles[0];
  const ask = async (saved: { id: string }) => {
    await request(api.requestInvoice, { params: { id }, body: { taxProfileId: saved.id } });
    setEditing(false);
    onChanged();
  };
  const described = invoice && describeTaxData(invoice.taxData);
  return (
    <Section title={t('checkout.invoice')}>
      <Card>
        {invoice && <Badge tone={tones[invoice.status]} label={t(`orders.invoice.${invoice.status}`)} />}
        {described && <Text>{`${described.title}\n${described.detail}`}</Text>}
        {invoice?.status === 'failed' && <Text tone="error">{invoice.reason}</Text>}
        {invoice?.status === 'issued' &&
          (['pdf', 'xml'] as const).map((kind) => (
            <Button
              key={kind}
              kind="outlined"
              icon="update"
              label={t('orders.invoice.download', { kind: kind.toUpperCase() })}
              disabled={download.busy}
              onPress={() => download.run(kind)}
            />
          ))}
        <Failure error={download.error} />
        {mayAsk && (
          <Button
            kind="tonal"
            label={t(invoice ? 'orders.invoice.correct' : 'orders.invoice.ask')}
            onPress={() => setEditing(true)}
          />
        )}
      </Card>
      {editing && (
        <TaxSheet
          id={profile?.id}
          data={profile ?? invoice?.taxData}
          onSaved={ask}
          onClose={() => setEditing(false)}
        />
      )}
    </Section>
  );
}
