import { adminApi, type StaffMember } from '@ferreteria/contract/admin';
import { roles } from '@ferreteria/domain';
import { Checkbox, NativeSelect, Select, TextInput } from '@mantine/core';
import { z } from 'zod';
import { call } from '../../api/client';
import { useApi } from '../../api/hooks';
import { useBranches } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { defineWords } from '../../i18n/words';
import { type Fields, FormButton, mainButton, rowButton } from '../../ui/form';
import { Page } from '../../ui/page';
import { ListTable, Tag } from '../../ui/table';

const useWords = defineWords({
  staff: ['Personal', 'Staff'],
  add: ['Agregar persona', 'Add person'],
  role: ['Puesto', 'Role'],
  password: ['Contraseña', 'Password'],
  keep: ['Vacía para conservarla', 'Blank to keep it'],
  active: ['Con acceso', 'Has access'],
  disabled: ['Sin acceso', 'Disabled'],
});

const blank: Omit<StaffMember, 'id'> & { password: string } = {
  name: '',
  email: '',
  role: 'clerk',
  branchId: null,
  active: true,
  version: 0,
  password: '',
};

const editSchema = z.preprocess(
  (values: typeof blank) => ({ ...values, password: values.password || undefined }),
  adminApi.updateStaff.body,
);

function MemberFields({ form }: { form: Fields<typeof blank> }) {
  const t = useWords();
  const general = useGeneralWords();
  const { options } = useBranches();
  return (
    <>
      <TextInput data-autofocus label={general('name')} {...form.getInputProps('name')} />
      <TextInput label={general('email')} type="email" autoComplete="off" {...form.getInputProps('email')} />
      <NativeSelect
        label={t('role')}
        data={roles.map((value) => ({ value, label: general(value) }))}
        {...form.getInputProps('role')}
      />
      {form.values.role === 'clerk' && (
        <Select label={general('branch')} data={options} {...form.getInputProps('branchId')} />
      )}
      <TextInput
        label={t('password')}
        type="password"
        autoComplete="new-password"
        placeholder={form.values.version > 0 ? t('keep') : ''}
        {...form.getInputProps('password')}
      />
      <Checkbox label={t('active')} {...form.getInputProps('active', { type: 'checkbox' })} />
    </>
  );
}

export default function StaffPage() {
  const t = useWords();
  const general = useGeneralWords();
  const { nameOf } = useBranches();
  const fields = (form: Fields<typeof blank>) => <MemberFields form={form} />;
  return (
    <Page
      title={t('staff')}
      actions={
        <FormButton
          label={t('add')}
          button={mainButton}
          schema={adminApi.createStaff.body}
          initial={blank}
          submit={(body) => call(adminApi.createStaff, { body })}
        >
          {fields}
        </FormButton>
      }
    >
      <ListTable
        query={useApi(adminApi.listStaff, {})}
        keyOf={(member) => member.id}
        columns={[
          [
            general('name'),
            (member) => (
              <>
                <b>{member.name}</b> {!member.active && <Tag tone="neutral">{t('disabled')}</Tag>}
              </>
            ),
          ],
          [general('email'), (member) => member.email],
          [t('role'), (member) => `${general(member.role)} ${nameOf(member.branchId)}`],
          [
            general('actions'),
            ({ id, ...member }) => (
              <FormButton
                label={general('edit')}
                title={member.name}
                button={rowButton}
                schema={editSchema}
                initial={{ ...blank, ...member }}
                submit={(body) => call(adminApi.updateStaff, { params: { id }, body })}
              >
                {fields}
              </FormButton>
            ),
            'right',
          ],
        ]}
      />
    </Page>
  );
}
