import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import type { CompiledQuery, QueryResult } from 'kysely';
import { type Handle, whenFree } from './sqlite-file';

export type Turn = {
  run<Row>(query: CompiledQuery): QueryResult<Row>;
  end(how: 'commit' | 'rollback'): Promise<void>;
};

export type Writer = ReturnType<typeof createWriter>;

/**
 * Transactions take turns, and those that arrive together share one of SQLite's and so one sync of the
 * disk. Each has a savepoint of its own, and none returns before the shared commit is durable.
 */
export function createWriter(handle: Handle) {
  const turns = new Mutex();
  const exec = (sql: string) => void handle.prepare(sql).run();
  let group: { committed: Promise<void>; commit(): void } | undefined;

  async function openGroup() {
    await whenFree(() => exec('begin immediate'));
    let commit = () => {};
    const committed = new Promise<void>((resolve, reject) => {
      commit = () => {
        group = undefined;
        try {
          exec('commit');
          resolve();
        } catch (error) {
          reject(error);
          if (handle.file.inTransaction) exec('rollback');
        }
      };
    });
    const opened = { committed, commit };
    void nextLoopTurn().then(() => turns.runExclusive(() => group === opened && commit()));
    return opened;
  }

  async function begin(): Promise<Turn> {
    const release = await turns.acquire();
    // The first needs no savepoint, which would make a large import copy every page that it changes.
    const first = !group;
    try {
      group ??= await openGroup();
      if (!first) exec('savepoint turn');
    } catch (error) {
      release();
      throw error;
    }
    const { committed, commit } = group;
    return {
      run(query) {
        if (!handle.file.inTransaction) throw new Error('SQLite has rolled the transaction back');
        return handle.run(query);
      },
      async end(how) {
        try {
          // Some errors, a full disk among them, roll back the whole group. Its commit then fails for every member.
          if (!handle.file.inTransaction) commit();
          else if (!first)
            for (const step of how === 'commit' ? ['release'] : ['rollback to', 'release'])
              exec(`${step} turn`);
          else if (how === 'rollback') {
            group = undefined;
            return exec('rollback');
          }
        } finally {
          release();
        }
        // A refusal waits too, since it may rest on what the others wrote. It keeps its own error.
        await (how === 'commit' ? committed : committed.catch(() => {}));
      },
    };
  }

  const outsideGroups = <T>(work: () => T) =>
    turns.runExclusive(() => {
      group?.commit();
      return whenFree(work);
    });

  return {
    begin,
    async write<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const turn = await begin();
      let how: 'commit' | 'rollback' = 'rollback';
      try {
        const result = turn.run<Row>(query);
        how = 'commit';
        return result;
      } finally {
        await turn.end(how);
      }
    },
    /** For statements, such as pragmas, that may not run inside a transaction. */
    runAlone: <Row>(query: CompiledQuery) => outsideGroups(() => handle.run<Row>(query)),
    close: () => outsideGroups(() => void handle.file.close()),
  };
}
