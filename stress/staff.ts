import { adminApi } from '@ferreteria/contract/admin';
import { decimalPesos, nextStep } from '@ferreteria/domain';
import type { Day } from './customers';
import type { Dice } from './dice';

/** Takes an order as far as it goes. Corrections are clicked twice, and refusals are part of the day. */
export async function workOrder({ shop: { owner } }: Day, dice: Dice, id: string) {
  const params = { id };
  const twice = (click: () => Promise<unknown>) => Promise.all([click(), click()]);
  const opened = await owner.send(adminApi.getAdminOrder, { params });
  // An order that was pending may have been declined since, which takes it off the counter.
  if (!opened.body) return;
  let order = opened.body;
  const anyLine = () => {
    const { id: lineId, refundedQty } = dice.pick(order.lines.filter((line) => line.refundedQty < line.qty));
    return { lineId, refundedQty, qty: 1, reason: 'Prueba' };
  };

  for (let to = nextStep(order); to; to = nextStep(order)) {
    if (dice.chance(0.1)) {
      const body = { ...anyLine(), missing: dice.chance(0.5) };
      await twice(() => owner.send(adminApi.refundLine, { params, body }));
    }
    if (dice.chance(0.04))
      await twice(() => owner.send(adminApi.cancelAdminOrder, { params, body: { reason: 'Prueba' } }));
    if (order.picks.some(({ branchId }) => branchId !== order.branchId))
      await owner.send(adminApi.gatherOrder, { params });
    const { body } = await owner.send(adminApi.advanceOrder, {
      params,
      body: { to, override: true, trackingNumber: '1234567890' },
    });
    if (!body) return;
    order = body;
  }
  if (order.state !== 'cancelled' && dice.chance(0.1)) {
    const body = { ...anyLine(), restock: dice.chance(0.5) };
    await twice(() => owner.send(adminApi.returnLine, { params, body }));
  }
}

/** Imports counts for the staples, some below what is set aside, and a few new prices. Says whether it was applied. */
export async function importStaples({ shop }: Day, dice: Dice) {
  const rows = await Promise.all(
    shop.staples.map(async ({ productId, sku, unitPriceCents }) => {
      const price = decimalPesos(dice.chance(0.03) ? unitPriceCents + 1 : unitPriceCents);
      const { items } = await shop.owner.call(adminApi.getProductStock, { params: { id: productId } });
      return shop.branches.map(({ id, name }) => {
        const reserved = items.find(({ branchId }) => branchId === id)?.reserved ?? 0;
        return `${sku},Artículo ${sku},${price},${name},${Math.max(0, reserved + dice.between(-2, 40))}`;
      });
    }),
  );
  const text = ['SKU,Nombre,Precio,Sucursal,Existencia', ...rows.flat()].join('\n');
  const { body } = await shop.owner.send(adminApi.applyImport, { query: {}, text });
  return /"done"/.test(String(body));
}
