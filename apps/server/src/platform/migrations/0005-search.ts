import { createTable, id, integer, type SchemaDb, varchar } from './schema';

export async function up(db: SchemaDb) {
  await createTable(db, 'synonyms', { id, phrase: varchar(80), means: varchar(200) }, { primaryKey: ['id'] });
  await createTable(
    db,
    'missed_searches',
    { phrase: varchar(80), count: integer, lastAt: integer },
    { primaryKey: ['phrase'] },
  );
}
