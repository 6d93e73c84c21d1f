import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TaxFields, type useTaxForm } from '@/features/account/tax-form';
import { describeTaxData } from '@/features/account/tax-profiles';
import { layout, Section } from '@/ui/layout';
import { ChoiceRow, RowGroup } from '@/ui/rows';
import { SwitchRow } from '@/ui/switch-row';
import type { SectionProps } from './section-props';

export function InvoiceChoice({
  facts,
  plan,
  choose,
  form,
}: SectionProps & Pick<ReturnType<typeof useTaxForm>, 'form'>) {
  const { t } = useTranslation();
  const saved = plan.invoice ? facts.taxProfiles : [];
  return (
    <Section title={t('checkout.invoice')}>
      <RowGroup>
        <SwitchRow
          icon="invoice"
          title={t('checkout.wantInvoice')}
          detail={t('checkout.invoiceHint')}
          on={plan.invoice}
          onChange={(invoice) => choose({ invoice })}
        />
        {saved.map((profile) => (
          <ChoiceRow
            key={profile.id}
            {...describeTaxData(profile)}
            checked={profile.id === plan.taxProfile?.id}
            onPress={() => choose({ taxProfileId: profile.id })}
          />
        ))}
        {saved.length > 0 && (
          <ChoiceRow
            title={t('checkout.otherTaxProfile')}
            checked={!plan.taxProfile}
            onPress={() => choose({ taxProfileId: 'new' })}
          />
        )}
        {plan.invoice && !plan.taxProfile && (
          <View style={layout.inset}>
            <TaxFields form={form} />
          </View>
        )}
      </RowGroup>
    </Section>
  );
}
