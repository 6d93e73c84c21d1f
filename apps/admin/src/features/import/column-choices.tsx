import {
  branchColumnKey,
  type ImportChoices,
  type ImportPreview,
  importFields,
  wordImportRefusal,
} from '@ferreteria/contract/admin';
import { Alert, Button, NativeSelect, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useBranches } from '../../api/store';
import { useLanguage } from '../../i18n/words';
import { Panel } from '../../ui/page';
import { useWords } from './words';

type Props = {
  preview: ImportPreview;
  choices: ImportChoices;
  busy: boolean;
  onChange(choices: ImportChoices): void;
};

const grid = { base: 1, xs: 2, md: 4 };
/** No heading is a lone space, so it can stand for "not answered yet". */
const unanswered = ' ';

export function ColumnChoices({ preview, choices, busy, onChange }: Props) {
  const t = useWords();
  const language = useLanguage();
  const branches = useBranches().options;
  const [opened, { toggle }] = useDisclosure();
  const { question, headings, summary } = preview;
  const columns = { ...preview.columns, ...choices.columns };

  const fields = [
    ...importFields.map((key) => ({ key, label: t(key) })),
    ...branches.map(({ value, label }) => ({
      key: branchColumnKey(value),
      label: t('stockAt', { branch: label }),
    })),
  ];
  const showAll = opened || question?.reason === 'nothing_to_import';
  const shown = fields.filter(
    ({ key }) => showAll || key in columns || ['sku', 'name', 'price'].includes(key),
  );
  const unused = headings
    .map(({ name }) => name)
    .filter((name) => !name.startsWith('#') && !Object.values(columns).includes(name));
  const hasStock = Object.entries(columns).some(([key, heading]) => heading && key.startsWith('qty'));
  const hasAmbiguity =
    choices.decimal || summary?.problems.items.some(({ cause }) => cause === 'ambiguous_number');

  return (
    <Panel
      title={t('columns')}
      hint={`${t('columnsHint', { line: preview.headerLine })} ${preview.remembered ? t('remembered') : ''}`}
      actions={
        <Button variant="default" onClick={toggle}>
          {t(opened ? 'showUsed' : 'showAll')}
        </Button>
      }
    >
      {question && <Alert color="yellow">{wordImportRefusal(question, language)}</Alert>}
      <SimpleGrid cols={grid} verticalSpacing="xs">
        {preview.sheets.length > 1 && (
          <NativeSelect
            label={t('sheet')}
            disabled={busy}
            data={preview.sheets}
            value={choices.sheet ?? preview.sheet}
            onChange={({ target }) => onChange({ sheet: target.value })}
          />
        )}
        {shown.map(({ key, label }) => {
          const asked = question?.reason === `${key}_column` && !(key in columns);
          return (
            <NativeSelect
              key={key}
              label={label}
              disabled={busy}
              error={asked}
              value={asked ? unanswered : (columns[key] ?? '')}
              data={[
                ...(asked ? [{ value: unanswered, label: t('pick'), disabled: true }] : []),
                { value: '', label: t('leaveOut') },
                ...headings.map(({ name, example }) => ({
                  value: name,
                  label: example ? `${name} · ${example}` : name,
                })),
              ]}
              onChange={({ target }) =>
                onChange({ ...choices, columns: { ...choices.columns, [key]: target.value } })
              }
            />
          );
        })}
      </SimpleGrid>
      {unused.length > 0 && (
        <Text size="sm" c="dimmed">
          {t('unused', { names: unused.join(', ') })}
        </Text>
      )}
      {(hasStock || hasAmbiguity) && (
        <SimpleGrid cols={grid} verticalSpacing="xs">
          {columns.qty && !columns.branch && branches.length > 1 && (
            <NativeSelect
              label={t('ofBranch')}
              disabled={busy}
              error={question?.reason === 'branch_needed'}
              data={[{ value: '', label: t('pick') }, ...branches]}
              value={choices.branch ?? ''}
              onChange={({ target }) => onChange({ ...choices, branch: target.value })}
            />
          )}
          {hasStock && (
            <TextInput
              type="datetime-local"
              label={t('countTime')}
              description={t('countTimeHint')}
              inputWrapperOrder={['label', 'input', 'description']}
              disabled={busy}
              value={choices.countedAt ?? ''}
              onChange={({ target }) => onChange({ ...choices, countedAt: target.value })}
            />
          )}
          {hasAmbiguity && (
            <NativeSelect
              label={t('decimal')}
              disabled={busy}
              data={[
                { value: '', label: t('pick') },
                { value: '.', label: '1,299.50' },
                { value: ',', label: '1.299,50' },
              ]}
              value={choices.decimal ?? ''}
              onChange={({ target: { value } }) =>
                onChange({ ...choices, decimal: value === '.' || value === ',' ? value : undefined })
              }
            />
          )}
        </SimpleGrid>
      )}
    </Panel>
  );
}
