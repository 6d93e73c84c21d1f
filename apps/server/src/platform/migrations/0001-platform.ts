import { bytes, createTable, id, integer, nullable, type SchemaDb, serial, text, varchar } from './schema';

export async function up(db: SchemaDb) {
  await createTable(
    db,
    'installation',
    { id: integer, mode: varchar(8), secret: varchar(100), createdAt: integer },
    { primaryKey: ['id'] },
  );
  await createTable(
    db,
    'jobs',
    {
      id: varchar(190),
      kind: varchar(60),
      payload: text,
      runAt: integer,
      attempts: integer,
      claim: nullable(id),
      lastError: nullable(text),
      createdAt: integer,
    },
    { primaryKey: ['id'], indexes: [['kind', 'runAt']] },
  );
  await createTable(db, 'changes', { id: serial, topic: varchar(40), subjects: text, at: integer });
  await createTable(
    db,
    'files',
    { id: varchar(100), contentType: varchar(100), bytes, createdAt: integer },
    { primaryKey: ['id'] },
  );
}
