import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

const WRITES_PER_CHECKPOINT = 100;

// Inline, so that it needs no entry of its own in the bundle.
const THREAD = `
  const { parentPort, workerData } = require('node:worker_threads');
  const sqlite = require(workerData.driver)(workerData.file, { fileMustExist: true });
  sqlite.pragma('synchronous = FULL');
  parentPort.on('message', (isClosing) => {
    if (isClosing) return parentPort.close(sqlite.close());
    sqlite.pragma('wal_checkpoint(PASSIVE)');
    parentPort.postMessage('done');
  });
`;

/**
 * Copies the write-ahead log into the database on a thread of its own, which leaves the writer's
 * own checkpoints little to do. It is only a help: if it fails, those do all the work.
 */
export function backgroundCheckpointer(file: string) {
  let thread: { worker: Worker; ended: Promise<unknown> } | undefined;
  let isBusy = false;
  let writes = 0;

  function start() {
    const driver = createRequire(import.meta.url).resolve('better-sqlite3');
    const worker = new Worker(THREAD, { eval: true, execArgv: [], workerData: { driver, file } });
    worker.on('message', () => (isBusy = false));
    const ended = once(worker, 'exit').catch(() => ([thread, isBusy] = [undefined, false]));
    return { worker, ended };
  }

  return {
    countWrites(count: number) {
      writes += count;
      if (isBusy || writes < WRITES_PER_CHECKPOINT) return;
      [isBusy, writes] = [true, 0];
      (thread ??= start()).worker.postMessage(false);
    },
    async close() {
      thread?.worker.postMessage(true);
      await thread?.ended;
    },
  };
}
