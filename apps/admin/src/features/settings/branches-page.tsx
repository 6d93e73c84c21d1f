import { type AdminBranch, adminApi } from '@ferreteria/contract/admin';
import { formatPhone } from '@ferreteria/domain';
import { Checkbox, Group, NativeSelect, NumberInput, SimpleGrid, TextInput } from '@mantine/core';
import { call } from '../../api/client';
import { useApi } from '../../api/hooks';
import { useTimes } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { FormButton, mainButton, rowButton } from '../../ui/form';
import { Page } from '../../ui/page';
import { ListTable, Tag } from '../../ui/table';
import { Repeater } from './repeater';
import { useWords } from './words';

const week = [1, 2, 3, 4, 5, 6, 0];
const usualHours = (day: number) => ({ day, open: '08:00', close: '19:00' });
const blank = {
  name: '',
  town: '',
  street: '',
  phone: '',
  lat: '',
  lng: '',
  hours: week.slice(0, 6).map(usualHours),
  active: true,
  version: 0,
};

function BranchForm({ branch }: { branch?: AdminBranch }) {
  const t = useWords();
  const general = useGeneralWords();
  const { locale } = useTimes();
  // 1 January 2023 was a Sunday.
  const days = week.map((day) => ({
    value: String(day),
    label: new Date(2023, 0, 1 + day).toLocaleDateString(locale, { weekday: 'long' }),
  }));
  return (
    <FormButton
      wide
      label={branch ? general('edit') : t('newBranch')}
      title={branch?.name}
      button={branch ? rowButton : mainButton}
      schema={adminApi.updateBranch.body}
      initial={{ ...blank, ...branch }}
      submit={(body) =>
        branch
          ? call(adminApi.updateBranch, { params: { id: branch.id }, body })
          : call(adminApi.createBranch, { body })
      }
    >
      {(form) => (
        <>
          <SimpleGrid cols={2}>
            <TextInput data-autofocus label={general('name')} {...form.getInputProps('name')} />
            {(['town', 'street', 'phone'] as const).map((field) => (
              <TextInput key={field} label={t(field)} {...form.getInputProps(field)} />
            ))}
            {(['lat', 'lng'] as const).map((field) => (
              <NumberInput key={field} hideControls label={t(field)} {...form.getInputProps(field)} />
            ))}
          </SimpleGrid>
          <Repeater
            form={form}
            path="hours"
            count={form.values.hours.length}
            blank={usualHours(0)}
            addLabel={t('addHours')}
          >
            {(path, index) => (
              <Group grow align="flex-start">
                <NativeSelect
                  label={t('day')}
                  data={days}
                  value={form.values.hours[index]?.day}
                  onChange={(event) => form.setFieldValue(`hours.${index}.day`, Number(event.target.value))}
                />
                {(['open', 'close'] as const).map((end) => (
                  <TextInput key={end} type="time" label={t(end)} {...form.getInputProps(`${path}.${end}`)} />
                ))}
              </Group>
            )}
          </Repeater>
          <Checkbox label={t('active')} {...form.getInputProps('active', { type: 'checkbox' })} />
        </>
      )}
    </FormButton>
  );
}

export default function BranchesPage() {
  const t = useWords();
  const general = useGeneralWords();
  return (
    <Page title={t('branches')} actions={<BranchForm />}>
      <ListTable
        query={useApi(adminApi.listAllBranches, {})}
        keyOf={(branch) => branch.id}
        columns={[
          [
            general('name'),
            (branch) => (
              <>
                <b>{branch.name}</b> {!branch.active && <Tag tone="neutral">{t('closed')}</Tag>}
              </>
            ),
          ],
          [t('town'), (branch) => branch.town],
          [t('street'), (branch) => branch.street],
          [t('phone'), (branch) => formatPhone(branch.phone)],
          [general('actions'), (branch) => <BranchForm branch={branch} />, 'right'],
        ]}
      />
    </Page>
  );
}
