import {
  type CartChanges,
  type ProductItem,
  type StockedProduct,
  stockedProduct,
} from '@ferreteria/contract';
import { maxCartLines, maxLineQty } from '@ferreteria/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const cartLine = z.object({
  /** As last heard from the server. `stock` is empty until the cart has been checked. */
  product: stockedProduct,
  /** What the customer asked for, which may be more than is left. */
  qty: z.int().min(1),
  priceCentsAtAdd: z.int(),
});
export type CartLine = z.infer<typeof cartLine>;

export type Addition = {
  product: ProductItem | StockedProduct;
  qty: number;
  /** The price that the customer has in mind, when it is not today's. */
  priceCentsAtAdd?: number;
};

const initialState: CartLine[] = [];
const lineOf = (lines: CartLine[], productId: string) =>
  lines.find(({ product }) => product.id === productId);

export const buyableQty = ({ qty, product }: CartLine) => Math.min(qty, product.availableQty);
export const hasChanged = (line: CartLine) =>
  line.priceCentsAtAdd !== line.product.priceCents || buyableQty(line) < line.qty;

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    productsAdded(lines, { payload }: PayloadAction<Addition[]>) {
      for (const { product, qty, priceCentsAtAdd = product.priceCents } of payload) {
        const line = lineOf(lines, product.id);
        const added = {
          product: stockedProduct.parse({
            stock: line?.product.stock ?? [],
            ...product,
            branchQty: undefined,
          }),
          qty: Math.min((line?.qty ?? 0) + qty, maxLineQty),
          priceCentsAtAdd,
        };
        if (line) Object.assign(line, added);
        else if (lines.length < maxCartLines) lines.push(added);
      }
    },
    qtyChosen(lines, { payload }: PayloadAction<{ productId: string; qty: number }>) {
      const line = lineOf(lines, payload.productId);
      if (line) line.qty = payload.qty;
    },
    productsRemoved: (lines, { payload }: PayloadAction<string[]>) =>
      lines.filter(({ product }) => !payload.includes(product.id)),
    /** Undoes a removal, keeping whatever was done to other lines since. */
    linesRestored(lines, { payload }: PayloadAction<{ removed: CartLine[]; index: number }>) {
      const missing = payload.removed.filter(({ product }) => !lineOf(lines, product.id));
      lines.splice(payload.index, 0, ...missing.slice(0, maxCartLines - lines.length));
    },
    /** A product that was asked about and not found is off sale. */
    cartChecked(lines, { payload }: PayloadAction<{ productIds: string[]; found: StockedProduct[] }>) {
      for (const line of lines.filter(({ product }) => payload.productIds.includes(product.id))) {
        const current = payload.found.find(({ id }) => id === line.product.id);
        line.product = current ?? { ...line.product, availableQty: 0, stock: [] };
      }
    },
    /** Checkout's 409. With `branchId`, its quantities are that pickup branch's. */
    cartRefused(lines, { payload }: PayloadAction<{ changes: CartChanges; branchId?: string | null }>) {
      const { changes, branchId } = payload;
      for (const { productId, unitPriceCents, availableQty } of changes.lines) {
        const product = lineOf(lines, productId)?.product;
        if (!product) continue;
        product.priceCents = unitPriceCents;
        if (branchId) {
          const elsewhere = product.stock.filter((row) => row.branchId !== branchId);
          product.stock = [...elsewhere, { branchId, qty: availableQty }];
          product.availableQty = product.stock.reduce((sum, row) => sum + row.qty, 0);
        } else product.availableQty = availableQty;
      }
    },
    /** Takes out what was bought, and leaves what was added while the payment was on its way. */
    linesBought: (lines, { payload }: PayloadAction<{ productId: string; qty: number }[]>) =>
      lines
        .map((line) => {
          const bought = payload.find(({ productId }) => productId === line.product.id)?.qty ?? 0;
          return { ...line, qty: line.qty - bought };
        })
        .filter(({ qty }) => qty > 0),
    changesAccepted: (lines) =>
      lines
        .map((line) => ({ ...line, qty: buyableQty(line), priceCentsAtAdd: line.product.priceCents }))
        .filter(({ qty }) => qty > 0),
  },
});

export const {
  productsAdded,
  qtyChosen,
  productsRemoved,
  linesRestored,
  cartChecked,
  cartRefused,
  linesBought,
  changesAccepted,
} = cartSlice.actions;

export const selectCart = (state: { cart: CartLine[] }) => state.cart;

/** The cart as it can be bought now: today's prices, and no more than is left. */
export const selectBuyableLines = createSelector(selectCart, (lines) =>
  lines
    .map((line) => ({
      ...line.product,
      productId: line.product.id,
      qty: buyableQty(line),
      unitPriceCents: line.product.priceCents,
    }))
    .filter(({ qty }) => qty > 0),
);
