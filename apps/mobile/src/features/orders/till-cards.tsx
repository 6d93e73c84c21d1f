import type { Order } from '@ferreteria/contract';
import { formatPesos } from '@ferreteria/domain';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, useWindowDimensions, View } from 'react-native';
import { openPage } from '@/device/open-page';
import { useDates } from '@/i18n/dates';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/layout';
import { showSnackbar } from '@/ui/snackbar';
import { Heading, Money, Text } from '@/ui/text';
import { Barcode, QrCode } from './codes';

export function Voucher({ order, reference }: { order: Order; reference: string }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const { number, totalCents, voucherExpiresAt, voucherUrl } = order;
  const at = voucherExpiresAt ? dateTime(voucherExpiresAt) : '';
  const share = async () => {
    const words = t('orders.voucher.message', { amount: formatPesos(totalCents), reference, at, number });
    const message = voucherUrl?.startsWith('http') ? `${words}\n${voucherUrl}` : words;
    try {
      await Share.share({ message });
    } catch (error) {
      // A desktop browser has no share sheet.
      if (error instanceof Error && error.name === 'AbortError') return;
      if (await setStringAsync(message)) showSnackbar(t('orders.voucher.copied'));
    }
  };
  return (
    <Card testID="voucher">
      <View>
        <Heading>{t('orders.voucher.title')}</Heading>
        <Text tone="muted">{t('orders.voucher.hint')}</Text>
      </View>
      <Money cents={totalCents} variant="displaySmall" style={styles.centred} />
      <Barcode text={reference} label={t('orders.voucher.barcode')} />
      <View>
        <Text variant="bodySmall" tone="muted" style={styles.centred}>
          {t('orders.voucher.reference')}
        </Text>
        <Text variant="headlineSmall" selectable style={styles.centred}>
          {reference.replace(/.{4}(?=.)/g, '$& ')}
        </Text>
        <Text variant="labelLarge" tone="warning" style={styles.centred}>
          {t('orders.voucher.expires', { at })}
        </Text>
      </View>
      <Button kind="outlined" icon="share" label={t('orders.voucher.share')} onPress={share} />
      {voucherUrl ? (
        <Button kind="text" label={t('orders.voucher.open')} onPress={() => openPage(voucherUrl)} />
      ) : null}
    </Card>
  );
}

/** With less room than this the QR goes below, so that the code stays on one line. */
const codeWidth = 135;

export function PickupCode({ code, ready }: { code: string; ready: boolean }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Card>
      <Row wrap gap="md" style={styles.middle}>
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: codeWidth * fontScale }}>
          <Heading variant="labelLarge" tone="muted">
            {t('orders.pickupCode')}
          </Heading>
          <Text variant="displaySmall" selectable testID="pickup-code" style={styles.code}>
            {code}
          </Text>
          <Text variant="bodySmall" tone="muted">
            {t(ready ? 'orders.pickupCodeHint' : 'orders.pickupWait')}
          </Text>
        </View>
        <QrCode text={code} label={t('orders.pickupQr')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  middle: { justifyContent: 'center' },
  code: { letterSpacing: 2 },
});
