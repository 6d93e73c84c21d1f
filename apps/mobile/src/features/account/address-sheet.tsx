import { type Address, addressForm, postalCode } from '@ferreteria/contract';
import { fold, servedTown, stateOfPostalCode } from '@ferreteria/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreInfo } from '@/api/store-info';
import { typing } from '@/features/auth/field-props';
import { useUser } from '@/state/hooks';
import { Chip } from '@/ui/chip';
import { useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import type { InputProps } from '@/ui/input';
import { layout, Row } from '@/ui/layout';
import { useLazyPostalCodeQuery, useSaveAddressMutation } from './addresses';

const maxSuggestions = 6;

type Props = { address?: Address; onSaved: (address: Address) => void; onClose: () => void };

export function AddressSheet({ address, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const user = useUser();
  const towns = useStoreInfo()?.towns ?? [];
  const [save] = useSaveAddressMutation();
  const [lookUp] = useLazyPostalCodeQuery();
  const [neighborhoods, setNeighborhoods] = useState<string[]>([]);
  const blank = {
    label: '',
    street: '',
    extNumber: '',
    neighborhood: '',
    postalCode: '',
    town: '',
    state: '',
  };
  const saving = useSchemaForm({
    schema: addressForm,
    defaultValues: {
      ...blank,
      recipient: user?.name ?? '',
      phone: user?.phone ?? '',
      ...address,
      intNumber: address?.intNumber ?? '',
      references: address?.references ?? '',
    },
    onSubmit: (body) => save({ id: address?.id, body }).unwrap().then(onSaved),
  });
  const { form } = saving;

  const fillFrom = async (typed: string) => {
    const code = postalCode.safeParse(typed).data;
    setNeighborhoods([]);
    if (!code) return;
    const served = servedTown(towns, code);
    form.setFieldValue('town', served?.name ?? '');
    form.setFieldValue('state', served?.state ?? stateOfPostalCode(code) ?? '');
    const { data } = await lookUp(code);
    if (!data || form.state.values.postalCode !== typed) return;
    if (data.town && !form.state.values.town) form.setFieldValue('town', data.town);
    setNeighborhoods(data.neighborhoods);
  };

  const text = (name: Exclude<keyof Address, 'id' | 'phone'>, input?: Partial<InputProps>) => (
    <form.AppField name={name}>
      {(field) => <field.TextField label={t(`account.addresses.${name}`)} {...input} />}
    </form.AppField>
  );
  const half = { style: layout.fill };
  return (
    <FormSheet
      title={t(address ? 'account.addresses.edit' : 'account.addresses.add')}
      of={saving}
      onClose={onClose}
    >
      {text('label', { placeholder: t('account.addresses.labelExample') })}
      <form.AppField name="postalCode" listeners={{ onChange: ({ value }) => void fillFrom(value) }}>
        {(field) => (
          <field.TextField
            label={t('account.addresses.postalCode')}
            hint={
              field.state.value.length === 5 && servedTown(towns, field.state.value)
                ? t('account.addresses.served')
                : undefined
            }
            {...typing.postalCode}
          />
        )}
      </form.AppField>
      {text('street', { autoComplete: 'address-line1', autoCapitalize: 'words' })}
      <Row gap="md" style={layout.top}>
        {text('extNumber', half)}
        {text('intNumber', half)}
      </Row>
      {text('neighborhood', { autoCapitalize: 'words' })}
      <form.Subscribe selector={(state) => state.values.neighborhood}>
        {(typed) => {
          const offered = neighborhoods.filter((name) => name !== typed && fold(name).includes(fold(typed)));
          return (
            offered.length > 0 && (
              <Row wrap style={{ rowGap: 0 }}>
                {offered.slice(0, maxSuggestions).map((name) => (
                  <Chip key={name} label={name} onPress={() => form.setFieldValue('neighborhood', name)} />
                ))}
              </Row>
            )
          );
        }}
      </form.Subscribe>
      <Row gap="md" style={layout.top}>
        {text('town', half)}
        {text('state', half)}
      </Row>
      {text('recipient', typing.name)}
      <form.AppField name="phone">
        {(field) => <field.TextField label={t('auth.phone')} {...typing.phone} />}
      </form.AppField>
      {text('references', { multiline: true, numberOfLines: 2 })}
    </FormSheet>
  );
}
