import { api } from '@ferreteria/contract';
import { request } from '@/api/request';
import { cartChecked } from '@/state/cart';
import type { AppDispatch, AppState } from '@/state/store';

/** Brings the cart's prices and stock per branch up to date; rejects with a `Problem`. */
export const checkCart = () => async (dispatch: AppDispatch, getState: () => AppState) => {
  const productIds = getState().cart.map(({ product }) => product.id);
  if (productIds.length === 0) return;
  const { items } = await request(api.lookUpProducts, { body: { productIds } });
  dispatch(cartChecked({ productIds, found: items }));
};
