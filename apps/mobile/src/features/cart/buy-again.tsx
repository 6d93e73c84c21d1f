import { api, type Order } from '@ferreteria/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '@/api/request';
import { problemText } from '@/i18n/wording';
import { Button, type ButtonProps } from '@/ui/button';
import { showSnackbar } from '@/ui/snackbar';
import { offSale, useAddToCart, useOpenCart } from './add-to-cart';

type Props = { order: Pick<Order, 'lines'> } & Pick<ButtonProps, 'kind' | 'style' | 'spokenLabel'>;

/** Adds an order's lines as they were bought, so that the cart's banner says what has changed since. */
export function BuyAgainButton({ order: { lines }, ...button }: Props) {
  const { t } = useTranslation();
  const addToCart = useAddToCart();
  const openCart = useOpenCart();
  const [busy, setBusy] = useState(false);
  const buyAgain = async () => {
    setBusy(true);
    try {
      const { items } = await request(api.lookUpProducts, {
        body: { productIds: lines.map((line) => line.productId) },
      });
      const additions = lines.map((line) => ({
        product: items.find(({ id }) => id === line.productId) ?? offSale(line),
        qty: line.qty,
        priceCentsAtAdd: line.unitPriceCents,
      }));
      if (addToCart(additions)) openCart();
    } catch (error) {
      showSnackbar(problemText(error));
    } finally {
      setBusy(false);
    }
  };
  return (
    <Button
      kind="tonal"
      icon="repeat"
      label={t('cart.buyAgain')}
      busy={busy}
      onPress={buyAgain}
      {...button}
    />
  );
}
