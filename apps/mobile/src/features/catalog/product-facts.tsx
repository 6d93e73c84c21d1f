import type { Product, ProductItem } from '@ferreteria/contract';
import { allowsInstallments, formatPesos, installmentAmounts, installmentPlans } from '@ferreteria/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStoreInfo } from '@/api/store-info';
import { Icon } from '@/ui/icon';
import { layout, Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

export function InstallmentNote({ product, qty }: { product: ProductItem; qty: number }) {
  const { t } = useTranslation();
  const store = useStoreInfo();
  if (!product.installmentEligible || !store?.gateway) return null;
  const totalCents = product.priceCents * qty;
  const months = Math.max(...installmentPlans);
  return (
    <Row>
      <Icon name="card" size={20} />
      <Text variant="bodySmall" tone="muted" style={layout.fill}>
        {allowsInstallments({ totalCents, lines: [product] }, store)
          ? t('catalog.installments', {
              months,
              amount: formatPesos(installmentAmounts(totalCents, months).eachCents),
            })
          : t('catalog.installmentsFrom', { amount: formatPesos(store.installmentMinCents) })}
      </Text>
    </Row>
  );
}

const weightText = (grams: number) => (grams < 1000 ? `${grams} g` : `${grams / 1000} kg`);

export function ProductFacts({ product }: { product: Product }) {
  const { t } = useTranslation();
  const facts = [
    [t('catalog.brand'), product.brand],
    [t('catalog.unit'), product.unit],
    [t('catalog.code'), product.code],
    [t('catalog.barcode'), product.barcode],
    [t('catalog.weight'), product.weightGrams ? weightText(product.weightGrams) : null],
  ].filter(([, value]) => value);
  return (
    <Section title={t('catalog.details')}>
      {product.description ? <Text selectable>{product.description}</Text> : null}
      {facts.map(([label, value]) => (
        <Row key={label} style={styles.fact}>
          <Text tone="muted" style={styles.label}>
            {label}
          </Text>
          <Text selectable style={layout.fill}>
            {value}
          </Text>
        </Row>
      ))}
      {product.noParcel && <Notice icon="truck" text={t('catalog.noParcel')} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  label: { width: '42%', maxWidth: 200 },
});
