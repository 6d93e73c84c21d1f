import { createTable, id, integer, nullable, real, type SchemaDb, text, varchar } from './schema';

export async function up(db: SchemaDb) {
  await createTable(
    db,
    'settings',
    { id: integer, version: integer, document: text },
    { primaryKey: ['id'] },
  );
  await createTable(
    db,
    'branches',
    {
      id,
      name: varchar(80),
      town: varchar(80),
      street: varchar(200),
      lat: real,
      lng: real,
      phone: varchar(10),
      hours: text,
      active: integer,
      version: integer,
    },
    { primaryKey: ['id'] },
  );
  await createTable(
    db,
    'categories',
    {
      id,
      name: varchar(120),
      nameKey: varchar(400),
      parentId: nullable(id),
      illustration: nullable(varchar(40)),
      sort: integer,
      installments: integer,
      noParcel: integer,
      version: integer,
    },
    { primaryKey: ['id'], unique: [['nameKey']] },
  );
  await createTable(
    db,
    'products',
    {
      id,
      sku: varchar(64),
      skuKey: varchar(128),
      name: varchar(300),
      brand: varchar(80),
      description: text,
      categoryId: id,
      unit: varchar(40),
      priceCents: integer,
      code: nullable(varchar(64)),
      barcode: nullable(varchar(64)),
      weightGrams: nullable(integer),
      volumeCm3: nullable(integer),
      satKey: nullable(varchar(8)),
      satUnit: nullable(varchar(3)),
      installments: nullable(integer),
      noParcel: nullable(integer),
      active: integer,
      pictures: varchar(400),
      version: integer,
      updatedAt: integer,
    },
    { primaryKey: ['id'], unique: [['skuKey']] },
  );
  await createTable(
    db,
    'invoices',
    {
      orderId: id,
      status: varchar(12),
      reason: nullable(text),
      taxData: text,
      uuid: nullable(varchar(36)),
      billedCents: nullable(integer),
      requestedAt: integer,
      dueAt: integer,
      issuedAt: nullable(integer),
    },
    { primaryKey: ['orderId'], unique: [['uuid']], indexes: [['status', 'dueAt']] },
  );
  await createTable(
    db,
    'job_lists',
    { id, customerId: id, name: varchar(80), lines: text, updatedAt: integer },
    { primaryKey: ['id'], indexes: [['customerId']] },
  );
}
