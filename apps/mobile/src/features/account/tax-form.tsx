import { type TaxData, type TaxProfile, taxProfileForm } from '@ferreteria/contract';
import { cleanRfc, regimesFor, rfcCheckDigitMatches, rfcKind, taxRegimes, usesFor } from '@ferreteria/domain';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { typing } from '@/features/auth/field-props';
import { useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { useSaveTaxProfileMutation } from './tax-profiles';

const blank: TaxData = { rfc: '', legalName: '', taxRegime: '', postalCode: '', cfdiUse: '' };

export const useTaxForm = (defaultValues = blank, onSubmit?: (data: TaxData) => unknown) =>
  useSchemaForm({ schema: taxProfileForm, defaultValues, onSubmit });

const asOption = ({ code, name }: { code: string; name: string }) => ({
  value: code,
  label: name,
  detail: code,
});

/** Offers only the regimes that fit the RFC, and the uses that fit the regime. */
export function TaxFields({ form }: Pick<ReturnType<typeof useTaxForm>, 'form'>) {
  const { t } = useTranslation();
  const rfc = cleanRfc(useStore(form.store, (state) => state.values.rfc));
  const regime = useStore(form.store, (state) => state.values.taxRegime);
  const kind = rfcKind(rfc);
  const keepUseFit = ({ value }: { value: string }) => {
    const uses = usesFor(value).map(({ code }) => code);
    if (!uses.includes(form.state.values.cfdiUse))
      form.setFieldValue('cfdiUse', uses.includes('G03') ? 'G03' : 'S01');
  };
  return (
    <>
      <form.AppField name="rfc">
        {(field) => (
          <field.TextField
            label={t('account.tax.rfc')}
            hint={kind && !rfcCheckDigitMatches(rfc) ? t('account.tax.checkDigit') : undefined}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      <form.AppField name="legalName">
        {(field) => (
          <field.TextField
            label={t('account.tax.legalName')}
            hint={t('account.tax.legalNameHint')}
            autoCapitalize="characters"
          />
        )}
      </form.AppField>
      <form.AppField name="postalCode">
        {(field) => <field.TextField label={t('account.tax.postalCode')} {...typing.postalCode} />}
      </form.AppField>
      <form.AppField name="taxRegime" listeners={{ onChange: keepUseFit }}>
        {(field) => (
          <field.SelectField
            label={t('account.tax.regime')}
            placeholder={t('account.tax.choose')}
            options={(kind ? regimesFor(kind) : taxRegimes).map(asOption)}
          />
        )}
      </form.AppField>
      <form.AppField name="cfdiUse">
        {(field) => (
          <field.SelectField
            label={t('account.tax.use')}
            placeholder={t('account.tax.choose')}
            options={usesFor(regime).map(asOption)}
          />
        )}
      </form.AppField>
    </>
  );
}

type Props = { id?: string; data?: TaxData; onSaved: (profile: TaxProfile) => unknown; onClose: () => void };

export function TaxSheet({ id, data, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const [save] = useSaveTaxProfileMutation();
  const saving = useTaxForm(data, (body) => save({ id, body }).unwrap().then(onSaved));
  return (
    <FormSheet title={t(data ? 'account.tax.edit' : 'account.tax.add')} of={saving} onClose={onClose}>
      <TaxFields form={saving.form} />
    </FormSheet>
  );
}
