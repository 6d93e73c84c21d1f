import { countLimit, rowsPerPage } from '@ferreteria/contract/admin';
import { Anchor, Badge, Group, Pagination, Paper, Table, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useGeneralWords } from '../i18n/general';
import { useFilters } from './filters';
import { Loaded } from './page';

export type Column<Row> = readonly [title: string, cell: (row: Row) => ReactNode, align?: 'right'];

type Rows<Row> = { columns: readonly Column<Row>[]; empty?: string; keyOf(row: Row): string | number };

export function RowsTable<Row>({ rows, columns, empty, keyOf }: Rows<Row> & { rows: readonly Row[] }) {
  const general = useGeneralWords();
  if (rows.length === 0)
    return (
      <Text c="dimmed" ta="center" p="xl">
        {empty ?? general('nothing')}
      </Text>
    );
  return (
    <Table.ScrollContainer minWidth={0} type="native" tabIndex={0}>
      <Table highlightOnHover verticalSpacing={6}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(([title, , align]) => (
              <Table.Th key={title} ta={align}>
                {title}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={keyOf(row)}>
              {columns.map(([title, cell, align]) => (
                <Table.Td key={title} ta={align}>
                  {cell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

/** A list from the server, with its pages if it has any. */
export function ListTable<Row>({
  query,
  pageName = 'page',
  ...table
}: Rows<Row> & { query: UseQueryResult<{ items: Row[]; total?: number }>; pageName?: string }) {
  const general = useGeneralWords();
  const filters = useFilters();
  return (
    <Loaded query={query}>
      {({ items, total = 0 }) => (
        <Paper withBorder>
          <RowsTable rows={items} {...table} />
          {(total > rowsPerPage || filters.page(pageName) > 1) && (
            <Group justify="space-between" p="xs">
              <Text size="sm" c="dimmed">
                {general(total === countLimit(filters.page(pageName)) ? 'rowsOrMore' : 'rows', {
                  total: total.toLocaleString('en-US'),
                })}
              </Text>
              <Pagination
                total={Math.ceil(total / rowsPerPage)}
                value={filters.page(pageName)}
                onChange={(page) => filters.set(pageName, String(page))}
                getControlProps={(control) => ({
                  'aria-label': general(control === 'next' ? 'next' : 'previous'),
                })}
              />
            </Group>
          )}
        </Paper>
      )}
    </Loaded>
  );
}

export function RowLink({ to, children }: { to: string; children: ReactNode }) {
  return (
    <Anchor component={Link} to={to} size="sm" fw={600}>
      {children}
    </Anchor>
  );
}

const tones = { neutral: '#5c5651', good: '#1b6b35', busy: '#0b5c94', warn: '#8a4b00', bad: '#b3261e' };
export type Tone = keyof typeof tones;

export function Tag({ tone, children }: { tone: Tone; children: ReactNode }) {
  return (
    <Badge color={tones[tone]} tt="none" radius="sm" miw="max-content">
      {children}
    </Badge>
  );
}
