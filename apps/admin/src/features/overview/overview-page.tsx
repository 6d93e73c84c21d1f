import '@mantine/charts/styles.css';
import { type Output, urlOf } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { formatPesos, localTime } from '@ferreteria/domain';
import { BarChart } from '@mantine/charts';
import { Button, NativeSelect, Paper, SimpleGrid, Text } from '@mantine/core';
import { useState } from 'react';
import { useApi } from '../../api/hooks';
import { useBranches, useStore, useTimes } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { useLanguage } from '../../i18n/words';
import { useFilters } from '../../ui/filters';
import { Loaded, Page, Panel } from '../../ui/page';
import { RowLink, RowsTable } from '../../ui/table';
import { useMay } from '../session/me';
import { Checklist } from './checklist';
import { useWords } from './words';

const periods = [7, 30, 90];

function SalesChart({
  title,
  bars,
  sideways,
}: {
  title: string;
  bars: { label: string; salesCents: number }[];
  sideways?: boolean;
}) {
  const t = useWords();
  return (
    <Panel title={title}>
      <BarChart
        h={260}
        data={bars}
        dataKey="label"
        orientation={sideways ? 'vertical' : 'horizontal'}
        gridAxis={sideways ? 'y' : 'x'}
        yAxisProps={sideways ? { width: 110, interval: 0 } : { width: 70 }}
        maxBarWidth={48}
        series={[{ name: 'salesCents', label: t('sales'), color: 'store.5' }]}
        valueFormatter={(cents) => formatPesos(Math.round(cents)).replace(/\.00$/, '')}
      />
    </Panel>
  );
}

function Figures({ figures }: { figures: Output<typeof adminApi.getOverview> }) {
  const t = useWords();
  const general = useGeneralWords();
  const { nameOf } = useBranches();
  const { locale } = useTimes();
  const headline = [
    [t('sales'), formatPesos(figures.salesCents)],
    [t('orders'), figures.orders],
    [t('average'), formatPesos(Math.round(figures.salesCents / (figures.orders || 1)))],
    [t('refunds'), formatPesos(figures.refundedCents)],
  ];
  const productLink = (row: { productId: string; name: string }) => (
    <RowLink to={`/products/${row.productId}`}>{row.name}</RowLink>
  );
  return (
    <>
      <SimpleGrid cols={{ base: 2, sm: 4 }}>
        {headline.map(([label, value]) => (
          <Paper key={label} withBorder p="md">
            <Text size="sm" c="dimmed">
              {label}
            </Text>
            <Text fz="h3" fw={700}>
              {value}
            </Text>
          </Paper>
        ))}
      </SimpleGrid>
      <SalesChart
        title={t('byDay')}
        bars={figures.byDay.map((day) => ({
          ...day,
          label: new Date(day.date).toLocaleDateString(locale, {
            timeZone: 'UTC',
            day: 'numeric',
            month: 'short',
          }),
        }))}
      />
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <SalesChart
          sideways
          title={t('byBranch')}
          bars={figures.byBranch.map((row) => ({ ...row, label: nameOf(row.branchId) }))}
        />
        <SalesChart
          title={t('byMethod')}
          bars={figures.byMethod.map((row) => ({ ...row, label: general(row.method) }))}
        />
        <Panel title={t('top')}>
          <RowsTable
            rows={figures.topProducts}
            keyOf={(row) => row.productId}
            columns={[
              [general('product'), productLink],
              [t('sold'), (row) => row.qty, 'right'],
              [t('sales'), (row) => formatPesos(row.salesCents), 'right'],
            ]}
          />
        </Panel>
        <Panel title={t('low')}>
          <RowsTable
            rows={figures.lowStock}
            empty={t('noneLow')}
            keyOf={(row) => row.productId}
            columns={[
              [general('product'), productLink],
              [t('sold'), (row) => row.soldQty, 'right'],
              [t('left'), (row) => row.availableQty, 'right'],
            ]}
          />
        </Panel>
      </SimpleGrid>
    </>
  );
}

function MonthDownload() {
  const t = useWords();
  const language = useLanguage();
  const { locale } = useTimes();
  const today = new Date(localTime(Date.now(), useStore()?.timeZone ?? 'UTC').date);
  const months = Array.from(
    { length: 60 },
    (_, back) => new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() - back)),
  ).map((first) => ({
    value: first.toISOString().slice(0, 7),
    label: first.toLocaleDateString(locale, { timeZone: 'UTC', month: 'long', year: 'numeric' }),
  }));
  const [month = months[0]?.value, setMonth] = useState<string>();
  return (
    <>
      <NativeSelect
        aria-label={t('month')}
        data={months}
        value={month}
        onChange={(event) => setMonth(event.target.value)}
      />
      <Button
        component="a"
        download
        href={urlOf(adminApi.downloadMonth, { params: { month }, query: { language } })}
      >
        {t('download')}
      </Button>
    </>
  );
}

export default function OverviewPage() {
  const t = useWords();
  const filters = useFilters();
  const days = periods.find((period) => String(period) === filters.get('days')) ?? 30;
  const query = useApi(adminApi.getOverview, { query: { days } });
  return (
    <Page title={t('overview')} actions={<MonthDownload />}>
      {useMay('settings.write') && <Checklist />}
      <NativeSelect
        w={200}
        aria-label={t('period')}
        value={days}
        onChange={(event) => filters.set('days', event.target.value)}
        data={periods.map((period) => ({ value: String(period), label: t('days', { days: period }) }))}
      />
      <Loaded query={query}>{(figures) => <Figures figures={figures} />}</Loaded>
    </Page>
  );
}
