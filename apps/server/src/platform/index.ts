export { type Changes, changeLifeMs, recordChange } from './changes';
export { type Clock, isoTime } from './clock';
export { type Config, isLoopback, readConfig } from './config';
export {
  connect,
  type DatabaseLocation,
  type Db,
  databaseLocation,
  isMysql,
  type Tx,
} from './database/connect';
export { isDuplicate, refuseDuplicate } from './database/failures';
export { batchesOf, type Flag, flag, fromExcluded, holdsWords, readPage } from './database/queries';
export type { Tables } from './database/tables';
export { readSnapshot, transact } from './database/transactions';
export { deleteFiles, readFile, type StoredFile, saveFile } from './files';
export {
  type CustomerCaller,
  createHttp,
  type Download,
  type Guards,
  type Http,
  type KeyCaller,
  parseInput,
  type StaffCaller,
} from './http/route';
export { createServer } from './http/server';
export { serveSites } from './http/sites';
export { newId } from './ids';
export { version } from './installation';
export { enqueue, type JobKind } from './jobs';
export { createLog, describeError, type Log } from './log';
export { appliedMigrations, migrate, migrations } from './migrations';
export { openExistingPlatform, openPlatform, type Platform, type PlatformOptions } from './open';
export { found, Refusal, requireVersion, SetupError } from './refusal';
export { startWorker } from './workers';
