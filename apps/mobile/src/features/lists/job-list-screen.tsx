import type { JobList } from '@ferreteria/contract';
import { maxLineQty, subtotalOf } from '@ferreteria/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ForCustomers } from '@/features/auth/for-customers';
import { useMyBranch } from '@/features/branches/my-branch';
import { offSale, useAddToCart, useOpenCart } from '@/features/cart/add-to-cart';
import { LineRow } from '@/features/cart/line-row';
import { problemText } from '@/i18n/wording';
import { useAppDispatch } from '@/state/hooks';
import { Button, IconButton } from '@/ui/button';
import { Column, layout } from '@/ui/layout';
import { List } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { goBack, PinnedAction, Screen } from '@/ui/screen';
import { ConfirmDialog } from '@/ui/sheet';
import { showSnackbar } from '@/ui/snackbar';
import { EmptyState, Loaded, Skeleton } from '@/ui/states';
import {
  editLines,
  useAddToJobListMutation,
  useDeleteJobListMutation,
  useJobListQuery,
  useRenameJobListMutation,
} from './job-lists';
import { NameSheet } from './name-sheet';
import { ProductPicker } from './product-picker';
import { ShareQuoteButton } from './share-quote';

export function JobListScreen() {
  const { t } = useTranslation();
  return (
    <ForCustomers title={t('lists.title')} icon="list" why={t('lists.emptyHint')}>
      <JobListPage />
    </ForCustomers>
  );
}

function JobListPage() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJobListQuery(id);
  const list = query.currentData;
  const [rename] = useRenameJobListMutation();
  const [add] = useAddToJobListMutation();
  const [open, setOpen] = useState<'rename' | 'delete' | 'add'>();
  const close = () => setOpen(undefined);
  const addProduct = async (productId: string) => {
    close();
    const { error } = await add({ id, lines: [{ productId, qty: 1 }] });
    if (error) showSnackbar(problemText(error));
  };
  const actions = list && (
    <>
      <IconButton icon="edit" label={t('lists.rename')} onPress={() => setOpen('rename')} />
      <IconButton icon="trash" label={t('lists.delete')} onPress={() => setOpen('delete')} />
    </>
  );
  return (
    <Screen
      title={list?.name ?? t('lists.title')}
      ground="surface"
      actions={actions}
      footer={list?.lines.length ? <SendToCart list={list} /> : null}
    >
      <Loaded query={query} skeleton={<Skeleton picture={64} />}>
        {(loaded) => <Lines list={loaded} onRefresh={query.refetch} onAdd={() => setOpen('add')} />}
      </Loaded>
      {open === 'add' && (
        <ProductPicker
          title={t('lists.addProduct')}
          onChoose={(product) => addProduct(product.id)}
          onClose={close}
        />
      )}
      {open === 'rename' && (
        <NameSheet
          title={t('lists.rename')}
          name={list?.name}
          onSave={(name) => rename({ id, name }).unwrap().then(close)}
          onClose={close}
        />
      )}
      {open === 'delete' && list && <DeleteDialog list={list} onClose={close} />}
    </Screen>
  );
}

function Lines({ list, onRefresh, onAdd }: { list: JobList; onRefresh: () => unknown; onAdd: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const myBranch = useMyBranch();
  const edit = (change: Parameters<typeof editLines>[1]) =>
    dispatch(editLines(list.id, change)).catch((error: unknown) => showSnackbar(problemText(error)));
  const remove = (line: JobList['lines'][number], index: number) => {
    const without = (lines: JobList['lines']) =>
      lines.filter(({ productId }) => productId !== line.productId);
    void edit(without);
    showSnackbar(t('cart.removed', { name: line.name }), {
      label: t('ui.undo'),
      onPress: () =>
        edit((lines) => [...without(lines).slice(0, index), line, ...without(lines).slice(index)]),
    });
  };
  const onSale = list.lines
    .filter(({ product }) => product)
    .map(({ productId, qty }) => ({ productId, qty }));
  const addAction = { icon: 'plus', label: t('lists.addProduct'), onPress: onAdd } as const;
  if (list.lines.length === 0) {
    return (
      <EmptyState icon="list" title={t('lists.noLines')} text={t('lists.emptyHint')} action={addAction} />
    );
  }
  return (
    <List
      data={list.lines}
      keyExtractor={({ productId }) => productId}
      onRefresh={onRefresh}
      renderRow={(line, index) => (
        <LineRow
          product={line.product ?? offSale(line)}
          qty={line.qty}
          max={line.product ? maxLineQty : 0}
          myBranch={myBranch}
          onQty={(qty) =>
            edit((lines) =>
              lines.map((other) => (other.productId === line.productId ? { ...other, qty } : other)),
            )
          }
          onRemove={() => remove(line, index)}
        />
      )}
      footer={
        <View style={layout.inset}>
          <Column gap="sm">
            <Button kind="outlined" {...addAction} />
            {onSale.length > 0 && <ShareQuoteButton title={list.name} lines={onSale} />}
          </Column>
        </View>
      }
    />
  );
}

/** Sends every line, so that the cart says which of them it cannot fill. */
function SendToCart({ list }: { list: JobList }) {
  const { t } = useTranslation();
  const addToCart = useAddToCart();
  const openCart = useOpenCart();
  const additions = list.lines.map((line) => ({ product: line.product ?? offSale(line), qty: line.qty }));
  const buyable = additions.map(({ product, qty }) => ({
    qty: Math.min(qty, product.availableQty),
    unitPriceCents: product.priceCents,
  }));
  return (
    <PinnedAction
      label={t('lists.sendToCart')}
      cents={subtotalOf(buyable)}
      disabledReason={buyable.some(({ qty }) => qty > 0) ? null : t('lists.nothingAvailable')}
      onPress={() => addToCart(additions) && openCart()}
    />
  );
}

function DeleteDialog({ list, onClose }: { list: JobList; onClose: () => void }) {
  const { t } = useTranslation();
  const [deleteList, { isLoading, error }] = useDeleteJobListMutation();
  const confirm = async () => {
    if ((await deleteList(list.id)).error) return;
    onClose();
    goBack();
  };
  return (
    <ConfirmDialog
      title={t('lists.deleteTitle', { name: list.name })}
      text={t('lists.deleteHint')}
      confirm={{ label: t('lists.delete'), busy: isLoading, onPress: confirm }}
      onClose={onClose}
    >
      {error ? <Notice tone="error" text={problemText(error)} /> : null}
    </ConfirmDialog>
  );
}
