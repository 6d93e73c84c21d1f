import { Alert, Button, Center, Group, Loader, Paper, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useProblemText } from '../api/hooks';
import { useGeneralWords } from '../i18n/general';

type Framed = { title: string; hint?: ReactNode; actions?: ReactNode; children?: ReactNode };

function Heading({ title, hint, actions, order }: Framed & { order: 1 | 2 }) {
  return (
    <Group justify="space-between" align="flex-start">
      <div style={{ flex: '1 1 14rem' }}>
        <Title order={order} size={order === 1 ? 'h2' : 'h4'}>
          {title}
        </Title>
        {hint && (
          <Text c="dimmed" size="sm" component="div">
            {hint}
          </Text>
        )}
      </div>
      {actions && <Group gap="xs">{actions}</Group>}
    </Group>
  );
}

export function Page({ children, ...heading }: Framed) {
  useDocumentTitle(heading.title);
  return (
    <Stack maw={1280} mx="auto">
      <Heading {...heading} order={1} />
      {children}
    </Stack>
  );
}

export function Panel({ children, ...heading }: Framed) {
  return (
    <Paper withBorder p="md" component="section" aria-label={heading.title}>
      <Stack gap="sm">
        <Heading {...heading} order={2} />
        {children}
      </Stack>
    </Paper>
  );
}

export function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Group justify="space-between" wrap="nowrap" align="flex-start">
      <Text c="dimmed" size="sm">
        {label}
      </Text>
      <Text size="sm" ta="right" component="div" style={{ overflowWrap: 'anywhere' }}>
        {children}
      </Text>
    </Group>
  );
}

/** Shows a query's data, its wait, or its failure; a failed refresh keeps the data and says so. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}) {
  const general = useGeneralWords();
  const problemText = useProblemText();
  return (
    <>
      {query.error && (
        <Alert color="red" title={problemText(query.error)}>
          <Button variant="default" onClick={() => query.refetch()}>
            {general('retry')}
          </Button>
        </Alert>
      )}
      {query.data !== undefined && children(query.data)}
      {query.isPending && (
        <Center p="xl">
          <Loader role="status" aria-label={general('loading')} />
        </Center>
      )}
    </>
  );
}
