export { changeLifeMs, recordChange } from './changes';
export { type Clock, isoTime } from './clock';
export { type Config, isLoopback, readConfig } from './config';
export {
  connect,
  type Db,
  databaseLocation,
  isMysql,
  type Tx,
} from './database/connect';
export { isDuplicate, refuseDuplicate } from './database/failures';
export { batchesOf, flag, fromExcluded, holdsWords, readPage } from './database/queries';
export type { Tables } from './database/tables';
export { readSnapshot, transact } from './database/transactions';
export { deleteFiles, readFile, saveFile } from './files';
export {
  createHttp,
  type Guards,
  type Http,
  parseInput,
  type StaffCaller,
} from './http/route';
export { createServer } from './http/server';
export { serveSites } from './http/sites';
export { newId } from './ids';
export { version } from './installation';
export { dequeue, enqueue } from './jobs';
export { createLog, type Log } from './log';
export { appliedMigrations, migrate, migrations } from './migrations';
export { openExistingPlatform, openPlatform, type Platform } from './open';
export { found, Refusal, requireVersion, SetupError } from './refusal';
export { startWorker } from './workers';
