import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure, useAction } from '@/ui/action';
import { IconButton } from '@/ui/button';
import type { IconName } from '@/ui/icons';
import { Row } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/rows';
import { Content, PinnedAction, Screen } from '@/ui/screen';
import { ConfirmDialog } from '@/ui/sheet';
import { EmptyState, Loaded, type Query } from '@/ui/states';

type Props<Item> = {
  section: 'addresses' | 'cards' | 'tax';
  icon: IconName;
  query: Query<{ items: Item[] }>;
  describe: (item: Item) => { title: string; detail: string };
  onDelete: (id: string) => Promise<unknown>;
  editable?: boolean;
  /** The sheet that adds an item, or changes the one given. */
  editor: (item: Item | undefined, onClose: () => void) => ReactNode;
};

/** The screen that addresses, cards and tax profiles share. */
export function SavedItems<Item extends { id: string }>({
  section,
  icon,
  query,
  describe,
  onDelete,
  editable,
  editor,
}: Props<Item>) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ item?: Item }>();
  const [deleting, setDeleting] = useState<Item>();
  const removal = useAction((id: string) => onDelete(id).then(() => setDeleting(undefined)));
  const row = (item: Item) => {
    const { title: name, detail } = describe(item);
    const buttons = (
      <Row style={{ gap: 0, marginRight: -12 }}>
        {editable && (
          <IconButton icon="edit" label={t('ui.edit', { name })} onPress={() => setEditing({ item })} />
        )}
        <IconButton icon="trash" label={t('ui.deleteNamed', { name })} onPress={() => setDeleting(item)} />
      </Row>
    );
    return <ListRow key={item.id} title={name} detail={detail} trailing={buttons} />;
  };
  return (
    <Screen
      title={t(`account.${section}.title`)}
      footer={<PinnedAction icon="plus" label={t(`account.${section}.add`)} onPress={() => setEditing({})} />}
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={icon}
              title={t(`account.${section}.empty`)}
              text={t(`account.${section}.emptyHint`)}
            />
          ) : (
            <Content onRefresh={query.refetch}>
              <RowGroup>{items.map(row)}</RowGroup>
            </Content>
          )
        }
      </Loaded>
      {editing && editor(editing.item, () => setEditing(undefined))}
      {deleting && (
        <ConfirmDialog
          title={t('ui.deleteQuestion', { name: describe(deleting).title })}
          confirm={{ label: t('ui.delete'), busy: removal.busy, onPress: () => removal.run(deleting.id) }}
          onClose={() => setDeleting(undefined)}
        >
          <Failure error={removal.error} />
        </ConfirmDialog>
      )}
    </Screen>
  );
}
