import type { Branch } from '@ferreteria/contract';
import { formatPesos } from '@ferreteria/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { buyableQty, type CartLine, linesRestored, productsRemoved, qtyChosen } from '@/state/cart';
import { useAppDispatch } from '@/state/hooks';
import { Badge } from '@/ui/notice';
import { showSnackbar } from '@/ui/snackbar';
import { mostToBuy } from './add-to-cart';
import { LineRow } from './line-row';

export const CartRow = memo(
  ({ line, index, myBranch }: { line: CartLine; index: number; myBranch?: Branch }) => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { product } = line;
    const remove = () => {
      dispatch(productsRemoved([product.id]));
      showSnackbar(t('cart.removed', { name: product.name }), {
        label: t('ui.undo'),
        onPress: () => dispatch(linesRestored({ removed: [line], index })),
      });
    };
    return (
      <LineRow
        product={product}
        qty={buyableQty(line)}
        max={mostToBuy(product)}
        myBranch={myBranch}
        onQty={(qty) => dispatch(qtyChosen({ productId: product.id, qty }))}
        onRemove={remove}
        notes={<ChangeBadges line={line} />}
      />
    );
  },
);

export function ChangeBadges({ line }: { line: CartLine }) {
  const { t } = useTranslation();
  const { product, priceCentsAtAdd } = line;
  const left = buyableQty(line);
  const prices = { from: formatPesos(priceCentsAtAdd), to: formatPesos(product.priceCents) };
  return (
    <>
      {product.priceCents > priceCentsAtAdd && <Badge tone="warning" label={t('cart.priceRose', prices)} />}
      {product.priceCents < priceCentsAtAdd && <Badge tone="success" label={t('cart.priceFell', prices)} />}
      {left > 0 && left < line.qty && (
        <Badge tone="warning" label={t('cart.fewerLeft', { wanted: line.qty, left })} />
      )}
      {left === 0 && <Badge tone="error" label={t('cart.soldOut')} />}
    </>
  );
}
