import fc from 'fast-check';
import { aProduct } from '@/testing/samples';
import {
  cartChecked,
  cartRefused,
  cartSlice,
  changesAccepted,
  hasChanged,
  linesRestored,
  productsAdded,
  productsRemoved,
  selectBuyableLines,
} from './cart';

const cartAfter = (...actions) => actions.reduce(cartSlice.reducer, []);
const add = (changes, qty = 1) => productsAdded([{ product: aProduct(changes), qty }]);

test('a product added twice is one line, of at most 999', () => {
  expect(cartAfter(add({}, 2), add({}, 3))).toMatchObject([{ qty: 5 }]);
  expect(cartAfter(add({}, 900), add({}, 900))).toMatchObject([{ qty: 999 }]);
});

test('a check that was sent before a product was added does not take it off sale', () => {
  const cart = cartAfter(add({}), add({ id: 'saw' }), cartChecked({ productIds: ['hammer'], found: [] }));

  expect(selectBuyableLines({ cart })).toMatchObject([{ productId: 'saw' }]);
});

test("a pickup branch's shortage leaves the stock of the other branches", () => {
  const stock = [
    { branchId: 'centro', qty: 4 },
    { branchId: 'lerdo', qty: 8 },
  ];
  const changes = { lines: [{ productId: 'hammer', unitPriceCents: 19_900, availableQty: 1 }] };

  const cart = cartAfter(add({ stock }, 3), cartRefused({ changes, branchId: 'centro' }));

  expect(selectBuyableLines({ cart })).toMatchObject([{ qty: 3, unitPriceCents: 19_900, availableQty: 9 }]);
  expect(cart.every(hasChanged)).toBe(true);
});

test('undoing a removal puts the line back in its place, once', () => {
  const adds = [add({ id: 'a' }), add({ id: 'b' }), add({ id: 'c' })];
  const undo = linesRestored({ removed: [cartAfter(...adds)[1]], index: 1 });

  const cart = cartAfter(...adds, productsRemoved(['b']), undo, undo);

  expect(cart.map(({ product }) => product.id)).toEqual(['a', 'b', 'c']);
});

test('accepting changes clears the banner and never alters what would be bought', () => {
  const change = fc.record({
    qty: fc.integer({ min: 1, max: 20 }),
    availableQty: fc.nat(20),
    priceCents: fc.integer({ min: 18_899, max: 18_901 }),
  });
  const property = fc.property(fc.array(change, { maxLength: 6 }), (changes) => {
    const found = changes.map(({ qty: _, ...now }, index) => aProduct({ id: `p${index}`, ...now }));
    const cart = cartAfter(
      ...changes.map(({ qty }, index) => add({ id: `p${index}` }, qty)),
      cartChecked({ productIds: found.map(({ id }) => id), found }),
    );
    const accepted = cartSlice.reducer(cart, changesAccepted());

    expect(accepted.some(hasChanged)).toBe(false);
    expect(selectBuyableLines({ cart: accepted })).toEqual(selectBuyableLines({ cart }));
  });
  fc.assert(property, { seed: 1 });
});
