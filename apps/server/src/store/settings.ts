import type { Settings } from '@ferreteria/contract/admin';
import { type Db, recordChange } from '../platform';

export type StoredSettings = Settings & { logoId: string | null };

const defaults: StoredSettings = {
  name: 'Ferretería',
  colour: '#C2410C',
  logoId: null,
  timeZone: 'America/Mexico_City',
  rfc: '',
  ivaPercent: 16,
  towns: [],
  deliveryFeeCents: 9900,
  freeDeliveryFromCents: null,
  deliveryDays: 1,
  heavyAboveKg: 500,
  heavyPerTonneCents: 0,
  pickupReadyHours: 2,
  uncollectedAfterDays: 3,
  safetyQty: 0,
  carriers: [],
  installmentMinCents: 300_000,
  cashLimitCents: 1_000_000,
  invoiceAfterPurchase: false,
  privacyNotice: { es: '', en: '' },
};

export async function readSettings(db: Db): Promise<StoredSettings & { version: number }> {
  const row = await db.selectFrom('settings').selectAll().executeTakeFirst();
  return { ...defaults, ...JSON.parse(row?.document ?? '{}'), version: row?.version ?? 0 };
}

/** Returns the settings as they were, which stay locked until the transaction ends. */
export async function changeSettings(tx: Db, change: Partial<StoredSettings>) {
  await tx
    .insertInto('settings')
    .values({ id: 1, version: 0, document: '{}' })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  const before = await readSettings(tx);
  await tx
    .updateTable('settings')
    .set({ version: before.version + 1, document: JSON.stringify({ ...before, ...change }) })
    .execute();
  await recordChange(tx, 'store', null);
  return before;
}
