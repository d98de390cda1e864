import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty database: on the server at TEST_POSTGRES_URL if that is set, else SQLite. */
export async function scratchDatabase(serverUrl = process.env.TEST_POSTGRES_URL) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'loyalty-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (serverUrl) await administer(serverUrl, `create database ${name}`);
  return {
    environment: { DATA_DIR, DATABASE_URL: serverUrl && new URL(name, serverUrl).href },
    async remove() {
      rmSync(DATA_DIR, { recursive: true, force: true });
      if (serverUrl) await administer(serverUrl, `drop database ${name} with (force)`);
    },
  };
}
