import { createTable, id, integer, nullable, real, type SchemaDb, serial, text, varchar } from './schema';

const word = varchar(32);
const card = { brand: word, last4: varchar(4), funding: word, expMonth: integer, expYear: integer };

export async function up(db: SchemaDb) {
  await createTable(
    db,
    'stock',
    { productId: id, branchId: id, onHand: integer, reserved: integer, countedAt: nullable(integer) },
    { primaryKey: ['productId', 'branchId'], indexes: [['branchId', 'countedAt']] },
  );
  await createTable(
    db,
    'stock_movements',
    {
      id: serial,
      productId: id,
      branchId: id,
      kind: word,
      onHandDelta: integer,
      reservedDelta: integer,
      orderId: nullable(id),
      staffId: nullable(id),
      note: nullable(varchar(300)),
      at: integer,
    },
    { indexes: [['productId']] },
  );
  await createTable(
    db,
    'reservations',
    { orderId: id, lineId: id, productId: id, branchId: id, qty: integer },
    { primaryKey: ['orderId', 'lineId', 'branchId'] },
  );
  await createTable(
    db,
    'orders',
    {
      serial,
      id,
      customerId: id,
      idempotencyKey: varchar(128),
      requestHash: varchar(64),
      state: word,
      cancelReason: nullable(word),
      fulfilment: word,
      branchId: id,
      address: nullable(text),
      contactName: varchar(120),
      contactPhone: nullable(varchar(10)),
      searchText: varchar(600),
      pickupCode: nullable(varchar(8)),
      carrier: nullable(varchar(40)),
      etaDays: nullable(integer),
      trackingNumber: nullable(varchar(60)),
      trackingUrl: nullable(text),
      subtotalCents: integer,
      shippingCents: integer,
      ivaPercent: real,
      totalCents: integer,
      taxProfileId: nullable(id),
      lastEvent: integer,
      toForget: integer,
      createdAt: integer,
      stateAt: integer,
      updatedAt: integer,
    },
    {
      unique: [['id'], ['customerId', 'idempotencyKey']],
      indexes: [
        ['state', 'branchId', 'cancelReason'],
        ['customerId', 'serial', 'cancelReason'],
        ['toForget'],
      ],
    },
  );
  await createTable(
    db,
    'order_lines',
    {
      id,
      orderId: id,
      position: integer,
      productId: id,
      sku: varchar(64),
      name: varchar(300),
      unit: varchar(40),
      imageUrl: varchar(200),
      qty: integer,
      unitPriceCents: integer,
      refundedQty: integer,
    },
    { primaryKey: ['orderId', 'position'] },
  );
  await createTable(
    db,
    'order_events',
    {
      orderId: id,
      seq: integer,
      kind: word,
      state: word,
      note: nullable(text),
      amountCents: nullable(integer),
      at: integer,
    },
    { primaryKey: ['orderId', 'seq'] },
  );
  await createTable(
    db,
    'payments',
    {
      id,
      orderId: id,
      method: word,
      status: word,
      amountCents: integer,
      paidCents: integer,
      installments: integer,
      source: nullable(text),
      reference: nullable(varchar(190)),
      card: nullable(varchar(200)),
      declineReason: nullable(word),
      challengeUrl: nullable(text),
      voucherRef: nullable(varchar(64)),
      voucherExpiresAt: nullable(integer),
      voucherUrl: nullable(text),
      attention: nullable(word),
      open: integer,
      createdAt: integer,
      paidAt: nullable(integer),
    },
    { primaryKey: ['orderId'], unique: [['id']], indexes: [['paidAt'], ['attention'], ['open']] },
  );
  await createTable(
    db,
    'refunds',
    {
      id,
      orderId: id,
      amountCents: integer,
      state: word,
      reason: nullable(text),
      createdAt: integer,
      settledAt: nullable(integer),
    },
    { primaryKey: ['id'], indexes: [['orderId'], ['state'], ['createdAt']] },
  );
  await createTable(
    db,
    'cards',
    { id, customerId: id, token: varchar(190), fingerprint: varchar(100), ...card, createdAt: integer },
    { primaryKey: ['id'], unique: [['customerId', 'fingerprint']] },
  );
  await createTable(db, 'gateway_tokens', { token: id, outcome: word, ...card }, { primaryKey: ['token'] });
  await createTable(
    db,
    'gateway_charges',
    {
      id,
      attemptId: id,
      status: word,
      amountCents: integer,
      card: nullable(varchar(200)),
      declineReason: nullable(word),
      voucherRef: nullable(varchar(64)),
      voucherExpiresAt: nullable(integer),
    },
    { primaryKey: ['attemptId'], unique: [['id']] },
  );
  await createTable(
    db,
    'gateway_refunds',
    { id, chargeId: id, amountCents: integer },
    { primaryKey: ['id'], indexes: [['chargeId']] },
  );
}
