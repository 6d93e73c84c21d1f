import type { MatchedLine } from '@ferreteria/contract';
import { subtotalOf } from '@ferreteria/domain';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { codeOf } from '@/api/problem';
import { useMyBranch } from '@/features/branches/my-branch';
import { useAddToCart, useOpenCart } from '@/features/cart/add-to-cart';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { listTyped } from '@/state/visit';
import { IconButton } from '@/ui/button';
import { layout } from '@/ui/layout';
import { List } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { goBack, PinnedAction, Screen } from '@/ui/screen';
import { EmptyState, Loaded, Skeleton } from '@/ui/states';
import { type Choice, choiceOf, useListMatchesQuery } from './list-matches';
import { ProductPicker } from './product-picker';
import { ReviewRow } from './review-row';
import { useSaveToList } from './save-to-list';

const tooLong = ['too_large', 'invalid_request', 'limit_reached'];

export function ReviewScreen() {
  const { t } = useTranslation();
  const pastedList = useAppSelector((state) => state.visit.pastedList);
  const branch = useAppSelector((state) => state.preferences.myBranchId) ?? undefined;
  // Fixed on opening: the customer's changes are to these lines.
  const [asked] = useState({ text: pastedList, branch });
  const query = useListMatchesQuery(asked, { skip: !asked.text });
  if (!asked.text) return <Redirect href="/paste" />;
  if (query.currentData?.lines.length) return <Review lines={query.currentData.lines} />;

  const edit = { label: t('lists.paste.edit'), onPress: goBack };
  return (
    <Screen title={t('lists.paste.reviewTitle')} ground="surface">
      {tooLong.includes(codeOf(query.error) ?? '') ? (
        <EmptyState
          icon="clipboard"
          title={t('lists.paste.tooLong')}
          text={t('lists.paste.hint')}
          action={edit}
        />
      ) : (
        <Loaded query={query} skeleton={<Skeleton picture={64} />}>
          {() => (
            <EmptyState
              icon="clipboard"
              title={t('lists.paste.noLines')}
              text={t('lists.paste.hint')}
              action={edit}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}

function Review({ lines }: { lines: MatchedLine[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const myBranch = useMyBranch();
  const addToCart = useAddToCart();
  const openCart = useOpenCart();
  const [changes, setChanges] = useState<Record<number, Choice>>({});
  const [pickingIndex, setPicking] = useState<number>();
  const change = (index: number, choice: Choice) => setChanges((before) => ({ ...before, [index]: choice }));

  const rows = lines.map((line, index) => ({ line, index, choice: changes[index] ?? choiceOf(line) }));
  const kept = rows.map(({ choice }) => choice).filter(({ skipped }) => !skipped);
  const chosen = kept.flatMap(({ product, qty }) => (product ? [{ product, qty }] : []));
  const inStock = chosen.filter(({ product }) => product.availableQty > 0);
  const toCheck = kept.filter(
    ({ product, qty, doubtful }) => doubtful || (product?.availableQty ?? 0) < qty,
  ).length;
  const saveToList = useSaveToList(chosen.map(({ product, qty }) => ({ productId: product.id, qty })));
  const picking = pickingIndex === undefined ? undefined : rows[pickingIndex];

  const addAll = () => {
    if (!addToCart(inStock)) return;
    dispatch(listTyped(''));
    router.dismissAll();
    openCart();
  };
  const action = (
    <PinnedAction
      label={t('lists.paste.addAll', { count: inStock.length })}
      cents={subtotalOf(
        inStock.map(({ product, qty }) => ({
          qty: Math.min(qty, product.availableQty),
          unitPriceCents: product.priceCents,
        })),
      )}
      disabledReason={inStock.length === 0 ? t('lists.nothingAvailable') : null}
      onPress={addAll}
    />
  );
  return (
    <Screen
      title={t('lists.paste.reviewTitle')}
      ground="surface"
      actions={
        <IconButton
          icon="list-plus"
          label={t('lists.saveTo')}
          disabled={chosen.length === 0}
          onPress={saveToList.open}
        />
      }
      footer={action}
    >
      <List
        data={rows}
        keyExtractor={({ index }) => String(index)}
        header={
          <View style={layout.inset}>
            {toCheck > 0 ? (
              <Notice tone="warning" text={t('lists.paste.toCheck', { count: toCheck })} />
            ) : (
              <Notice tone="success" text={t('lists.paste.allFound')} />
            )}
          </View>
        }
        renderRow={({ line, index, choice }) => (
          <ReviewRow
            line={line}
            choice={choice}
            myBranch={myBranch}
            onChange={(changed) => change(index, changed)}
            onPick={() => setPicking(index)}
          />
        )}
      />
      {picking && (
        <ProductPicker
          title={picking.line.query}
          suggestions={picking.line.candidates}
          initialSearch={picking.line.candidates.length === 0 ? picking.line.query : ''}
          chosenId={picking.choice.product?.id}
          onChoose={(product) => {
            const same = product.id === picking.choice.product?.id;
            change(picking.index, {
              ...(same ? picking.choice : choiceOf(picking.line, product)),
              doubtful: false,
            });
            setPicking(undefined);
          }}
          onClose={() => setPicking(undefined)}
        />
      )}
      {saveToList.sheet}
    </Screen>
  );
}
