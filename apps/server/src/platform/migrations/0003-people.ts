import { createTable, id, integer, nullable, type SchemaDb, serial, text, varchar } from './schema';

const hash = varchar(64);

export async function up(db: SchemaDb) {
  await createTable(
    db,
    'customers',
    {
      id,
      email: nullable(varchar(254)),
      emailConfirmed: integer,
      phone: nullable(varchar(10)),
      name: varchar(120),
      passwordHash: nullable(varchar(200)),
      language: varchar(2),
      notifications: integer,
      createdAt: integer,
    },
    { primaryKey: ['id'], unique: [['email'], ['phone']] },
  );
  await createTable(
    db,
    'sessions',
    { id, customerId: id, pushToken: nullable(varchar(190)), usedAt: integer },
    { primaryKey: ['id'], unique: [['pushToken']], indexes: [['customerId']] },
  );
  await createTable(
    db,
    'refresh_tokens',
    { hash, sessionId: id, parentHash: nullable(hash), supersededAt: nullable(integer) },
    { primaryKey: ['hash'], indexes: [['sessionId']] },
  );
  for (const table of ['addresses', 'tax_profiles']) {
    await createTable(
      db,
      table,
      { id, customerId: id, data: text, createdAt: integer },
      { primaryKey: ['id'], indexes: [['customerId']] },
    );
  }
  await createTable(
    db,
    'one_time_secrets',
    { subject: hash, secret: hash, ownerId: nullable(id), tries: integer, expiresAt: integer },
    { primaryKey: ['subject'], indexes: [['secret']] },
  );
  await createTable(
    db,
    'throttles',
    { subject: hash, count: integer, resetsAt: integer },
    { primaryKey: ['subject'] },
  );
  await createTable(
    db,
    'staff',
    {
      id,
      email: varchar(254),
      name: varchar(120),
      role: varchar(12),
      branchId: nullable(id),
      passwordHash: varchar(200),
      active: integer,
      version: integer,
    },
    { primaryKey: ['id'], unique: [['email']] },
  );
  await createTable(
    db,
    'staff_sessions',
    { hash, staffId: id, expiresAt: integer },
    { primaryKey: ['hash'] },
  );
  await createTable(
    db,
    'api_keys',
    { id, name: varchar(80), hash, createdAt: integer },
    { primaryKey: ['id'], unique: [['hash']] },
  );
  await createTable(db, 'audit', {
    id: serial,
    staffId: id,
    staffName: varchar(120),
    action: varchar(60),
    subject: varchar(400),
    before: text,
    after: text,
    searchText: varchar(1500),
    at: integer,
  });
  await createTable(db, 'outbox', {
    id: serial,
    channel: varchar(8),
    recipient: varchar(254),
    subject: text,
    body: text,
    at: integer,
  });
}
