import { createTable, type SchemaDb, text, varchar } from './schema';

export async function up(db: SchemaDb) {
  await createTable(
    db,
    'import_mappings',
    { headersHash: varchar(64), mapping: text },
    { primaryKey: ['headersHash'] },
  );
  await createTable(
    db,
    'postal_codes',
    { code: varchar(5), town: varchar(120), state: varchar(120), neighborhoods: text },
    { primaryKey: ['code'] },
  );
}
