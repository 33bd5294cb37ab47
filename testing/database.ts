import {randomUUID} from 'node:crypto';
import pg from 'pg';

async function onServer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new database under TEST_DATABASE_URL, or nothing when that is not set. */
export async function createTestDatabase(
  serverUrl = process.env.TEST_DATABASE_URL,
) {
  if (!serverUrl) {
    return undefined;
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => onServer(serverUrl, `drop database ${name} with (force)`),
  };
}
