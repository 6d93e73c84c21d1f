import { parentPort, workerData } from 'node:worker_threads';
import { connect, Refusal } from '../platform';
import { perform } from './tasks';

const { name, input, bytes, database, clockAheadMs } = workerData;
const db = await connect(database);
try {
  const output = await perform(
    name,
    {
      db,
      bytes: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
      now: () => Date.now() + clockAheadMs,
      onProgress: (progress) => parentPort?.postMessage({ progress }),
    },
    input,
  );
  parentPort?.postMessage({ output });
} catch (error) {
  if (!(error instanceof Refusal && error.code === 'import_refused')) throw error;
  parentPort?.postMessage({ refusal: error.particulars.details });
} finally {
  await db.destroy();
}
