import { mkdirSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { migrate } from './migrate';
import { sharedCommitWriter } from './shared-commit';
import { sqliteDialect } from './sqlite-dialect';
import { sqliteFile } from './sqlite-file';
import type { Database, Tables } from './types';

export async function openSqlite(dataDir: string): Promise<Database> {
  const file = sqliteFile(dataDir);
  // The file holds password hashes and the signing key, so only its owner may read it.
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  writeFileSync(file, '', { flag: 'a', mode: 0o600 });

  const writer = new Sqlite(file, { timeout: 10_000 });
  writer.pragma('journal_mode = WAL');
  // WAL mode's default syncs only now and then.
  writer.pragma('synchronous = FULL');
  // Without this, INSERT OR REPLACE slips past the ledger's triggers.
  writer.pragma('recursive_triggers = ON');
  // Erased personal data is overwritten, not just unlinked.
  writer.pragma('secure_delete = ON');
  writer.pragma('temp_store = MEMORY');

  const tx = new Kysely<Tables>({ dialect: sqliteDialect(writer) });
  await migrate(tx, 'sqlite').catch((error: unknown) => {
    writer.close();
    throw error;
  });

  const reader = new Sqlite(file, { readonly: true });
  const { write, idle } = sharedCommitWriter(writer, tx);
  return {
    engine: 'sqlite',
    read: new Kysely<Tables>({ dialect: sqliteDialect(reader) }),
    write,
    async snapshot(work) {
      const frozen = new Sqlite(file, { readonly: true }).exec('begin');
      return work(new Kysely<Tables>({ dialect: sqliteDialect(frozen) })).finally(() =>
        frozen.close(),
      );
    },
    async close() {
      await idle();
      reader.close();
      writer.close();
    },
  };
}
