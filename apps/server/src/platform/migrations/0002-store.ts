import type { SchemaDb } from './schema';

export async function up(_db: SchemaDb) {}
