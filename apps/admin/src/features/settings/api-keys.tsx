import { adminApi } from '@ferreteria/contract/admin';
import { Alert, Code, TextInput } from '@mantine/core';
import { useState } from 'react';
import { call } from '../../api/client';
import { useApi } from '../../api/hooks';
import { useTimes } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { ConfirmButton } from '../../ui/confirm';
import { FormButton } from '../../ui/form';
import { Panel } from '../../ui/page';
import { ListTable } from '../../ui/table';
import { useWords } from './words';

export function ApiKeys() {
  const t = useWords();
  const general = useGeneralWords();
  const times = useTimes();
  const [made, setMade] = useState<{ key: string }>();
  const newKey = (
    <FormButton
      label={t('newKey')}
      schema={adminApi.createApiKey.body}
      initial={{ name: '' }}
      submit={(body) => call(adminApi.createApiKey, { body }).then(setMade)}
    >
      {(form) => <TextInput data-autofocus label={general('name')} {...form.getInputProps('name')} />}
    </FormButton>
  );
  return (
    <Panel title={t('keys')} hint={t('keysHint')} actions={newKey}>
      {made && (
        <Alert color="yellow">
          {t('keyOnce')} <Code>{made.key}</Code>
        </Alert>
      )}
      <ListTable
        query={useApi(adminApi.listApiKeys, {})}
        keyOf={(key) => key.id}
        columns={[
          [general('name'), (key) => key.name],
          [general('date'), (key) => times.date(key.createdAt)],
          [
            general('actions'),
            ({ id, name }) => (
              <ConfirmButton
                label={t('revoke')}
                question={t('revokeAsk', { name })}
                act={() => call(adminApi.deleteApiKey, { params: { id } })}
              />
            ),
            'right',
          ],
        ]}
      />
    </Panel>
  );
}
