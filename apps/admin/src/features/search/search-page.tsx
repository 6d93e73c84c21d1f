import { adminApi } from '@ferreteria/contract/admin';
import { TextInput } from '@mantine/core';
import { call } from '../../api/client';
import { useApi } from '../../api/hooks';
import { useTimes } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { defineWords } from '../../i18n/words';
import { ConfirmButton } from '../../ui/confirm';
import { useFilters } from '../../ui/filters';
import { FormButton, mainButton, rowButton } from '../../ui/form';
import { Page, Panel } from '../../ui/page';
import { ListTable } from '../../ui/table';

const useWords = defineWords({
  searches: ['Búsquedas', 'Searches'],
  missed: ['Búsquedas sin resultado', 'Searches that found nothing'],
  missedHint: [
    'Si lo vendes con otro nombre, enséñale la palabra al buscador.',
    'If you sell it under another name, teach the search that word.',
  ],
  noneMissed: ['Todas las búsquedas han encontrado algo.', 'Every search has found something.'],
  times: ['Veces', 'Times'],
  teach: ['Enseñar palabra', 'Teach a word'],
  taught: ['Palabras enseñadas', 'Taught words'],
  noneTaught: [
    'El buscador ya conoce las palabras comunes del oficio. Aquí aparecen las que le enseñes.',
    'The search already knows the usual trade words. Those that you teach it show here.',
  ],
  phrase: ['El cliente escribe', 'The customer types'],
  means: ['En el catálogo dice', 'The catalog says'],
  meansHint: ['Separa varias opciones con comas.', 'Separate several with commas.'],
  forget: ['¿Olvidar "{phrase}"?', 'Forget "{phrase}"?'],
});

function Teach({ phrase }: { phrase?: string }) {
  const t = useWords();
  return (
    <FormButton
      label={t('teach')}
      button={phrase ? rowButton : mainButton}
      schema={adminApi.createSynonym.body}
      initial={{ phrase: phrase ?? '', means: '' }}
      submit={(body) => call(adminApi.createSynonym, { body })}
    >
      {(form) => (
        <>
          <TextInput label={t('phrase')} {...form.getInputProps('phrase')} />
          <TextInput label={t('means')} description={t('meansHint')} {...form.getInputProps('means')} />
        </>
      )}
    </FormButton>
  );
}

export default function SearchPage() {
  const t = useWords();
  const general = useGeneralWords();
  const filters = useFilters();
  const times = useTimes();
  return (
    <Page title={t('searches')} actions={<Teach />}>
      <Panel title={t('missed')} hint={t('missedHint')}>
        <ListTable
          query={useApi(adminApi.listMissedSearches, { query: { page: filters.page('missed') } })}
          pageName="missed"
          empty={t('noneMissed')}
          keyOf={(miss) => miss.phrase}
          columns={[
            [t('phrase'), (miss) => miss.phrase],
            [t('times'), (miss) => miss.count, 'right'],
            [general('date'), (miss) => times.ago(miss.lastAt)],
            [general('actions'), (miss) => <Teach phrase={miss.phrase} />, 'right'],
          ]}
        />
      </Panel>
      <Panel title={t('taught')}>
        <ListTable
          query={useApi(adminApi.listSynonyms, { query: { page: filters.page('taught') } })}
          pageName="taught"
          empty={t('noneTaught')}
          keyOf={(word) => word.id}
          columns={[
            [t('phrase'), (word) => word.phrase],
            [t('means'), (word) => word.means],
            [
              general('actions'),
              ({ id, phrase }) => (
                <ConfirmButton
                  label={general('remove')}
                  question={t('forget', { phrase })}
                  act={() => call(adminApi.deleteSynonym, { params: { id } })}
                />
              ),
              'right',
            ],
          ]}
        />
      </Panel>
    </Page>
  );
}
