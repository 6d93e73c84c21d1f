import { type ImportSummary, importCauseWords } from '@ferreteria/contract/admin';
import { formatPesos } from '@ferreteria/domain';
import { Alert, Box, SimpleGrid, Tabs, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useLanguage } from '../../i18n/words';
import { type Column, RowsTable, Tag } from '../../ui/table';
import { figure, useWords } from './words';

export function Totals({ summary }: { summary: ImportSummary }) {
  const t = useWords();
  const totals = [
    ['added', summary.added.total],
    ['changed', summary.changed.total],
    ['unchanged', summary.unchanged],
    ['countsChanged', summary.counts.changed],
    ['badRows', summary.badRows],
  ] as const;
  return (
    <SimpleGrid component="dl" cols={{ base: 2, sm: 5 }} m={0}>
      {totals.map(([name, total]) => (
        <div key={name}>
          <Text component="dt" size="sm" c="dimmed">
            {t(name)}
          </Text>
          <Text component="dd" m={0} fz={26} fw={700}>
            {figure(total)}
          </Text>
        </div>
      ))}
    </SimpleGrid>
  );
}

export function Warnings({ summary: { priceJumps, counts, stockLeftOut } }: { summary: ImportSummary }) {
  const t = useWords();
  const totals = [
    ['jumpWarning', priceJumps.total],
    ['short', counts.short],
    ['superseded', counts.superseded],
    ['stockLeftOut', Number(stockLeftOut)],
  ] as const;
  return totals.map(
    ([name, total]) =>
      total > 0 && (
        <Alert key={name} color="yellow" p="xs">
          {t(name, { total: figure(total) })}
        </Alert>
      ),
  );
}

type Named = { sku: string; name: string };
type Change = ImportSummary['changed']['items'][number];

export function Samples({ summary }: { summary: ImportSummary }) {
  const t = useWords();
  const language = useLanguage();
  const [picked, pick] = useState<string | null>(null);

  function tab<Row extends { sku: string }>(
    title: string,
    { total, items }: { total: number; items: Row[] },
    columns: Column<Row>[],
  ) {
    const table: ReactNode = <RowsTable rows={items} columns={columns} keyOf={(row) => items.indexOf(row)} />;
    return total > 0 ? [{ title, total, shown: items.length, table }] : [];
  }
  const named: Column<Named>[] = [
    [t('sku'), ({ sku }) => sku],
    [t('name'), ({ name }) => name],
  ];
  const price: Column<Change> = [t('price'), ({ priceCents }) => formatPesos(priceCents), 'right'];
  const changes: Column<Change>[] = [
    ...named,
    [t('changes'), ({ fields }) => fields.map((field) => t(field)).join(', ')],
    [
      t('before'),
      ({ oldPriceCents, priceCents }) =>
        oldPriceCents !== null && oldPriceCents !== priceCents && formatPesos(oldPriceCents),
      'right',
    ],
    price,
  ];
  const tabs = [
    ...tab(t('priceJumps'), summary.priceJumps, changes),
    ...tab(t('problems'), summary.problems, [
      [t('line'), ({ line }) => line],
      [t('sku'), ({ sku }) => sku],
      [t('column'), ({ column }) => column],
      [t('value'), ({ value }) => value],
      [t('cause'), ({ cause }) => importCauseWords[cause][language]],
      [
        t('outcome'),
        ({ skipped }) => <Tag tone={skipped ? 'bad' : 'warn'}>{t(skipped ? 'skipped' : 'kept')}</Tag>,
      ],
    ]),
    ...tab(t('added'), summary.added, [...named, price]),
    ...tab(t('changed'), summary.changed, changes),
    ...tab(t('unfit'), summary.unfitForParcel, named),
  ];
  const open = tabs.find(({ title }) => title === picked) ?? tabs[0];
  if (!open) return null;

  return (
    <Tabs
      value={String(tabs.indexOf(open))}
      onChange={(index) => pick(tabs[Number(index)]?.title ?? null)}
      keepMounted={false}
    >
      <Tabs.List>
        {tabs.map(({ title, total }, index) => (
          <Tabs.Tab key={title} value={String(index)}>
            {title} ({figure(total)})
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={String(tabs.indexOf(open))}>
        <Box mah={380} style={{ overflowY: 'auto' }}>
          {open.table}
        </Box>
        {open.total > open.shown && (
          <Text size="sm" c="dimmed" mt="xs">
            {t('firstOf', { shown: open.shown, total: figure(open.total) })}
          </Text>
        )}
      </Tabs.Panel>
    </Tabs>
  );
}
