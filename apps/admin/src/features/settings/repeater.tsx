import { ActionIcon, Button, Group, Stack } from '@mantine/core';
import { IconTrash } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useGeneralWords } from '../../i18n/general';

type Props = {
  form: {
    insertListItem(path: string, item: unknown): void;
    removeListItem(path: string, index: number): void;
  };
  path: string;
  count: number;
  blank: object;
  addLabel: string;
  children(itemPath: string, index: number): ReactNode;
};

/** The rows of a list inside a form, each with its own remove button. */
export function Repeater({ form, path, count, blank, addLabel, children }: Props) {
  const general = useGeneralWords();
  return (
    <Stack gap="xs">
      {Array.from({ length: count }, (_, index) => `${path}.${index}`).map((itemPath, index) => (
        <Group key={itemPath} wrap="nowrap" align="flex-start" gap="xs">
          <div style={{ flex: 1, minWidth: 0 }}>{children(itemPath, index)}</div>
          <ActionIcon
            variant="default"
            size="lg"
            mt={25}
            aria-label={general('remove')}
            onClick={() => form.removeListItem(path, index)}
          >
            <IconTrash size={16} />
          </ActionIcon>
        </Group>
      ))}
      <Group>
        <Button variant="default" size="xs" onClick={() => form.insertListItem(path, blank)}>
          {addLabel}
        </Button>
      </Group>
    </Stack>
  );
}
