import {createReadStream, createWriteStream} from 'node:fs';
import {createInterface} from 'node:readline';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {createGunzip, createGzip} from 'node:zlib';
import {sql} from 'drizzle-orm';
import type {Db} from '../db';
import {rowsOf} from './catalogue';

interface Table {
  name: string;
  columns: string;
}

const INSERT_LENGTH = 2_000_000;

/** Writes a table as one JSON row a line, and counts the rows. */
export async function writeTable(tx: Db, {name, columns}: Table, file: string) {
  let count = 0;
  async function* lines() {
    // Through jsonb, whose text never holds a line break.
    await tx.execute(sql`declare dump no scroll cursor for
      select to_jsonb(stored)::text as line
      from (select ${sql.raw(columns)} from ${sql.identifier(name)}) stored`);
    for (;;) {
      const rows = await rowsOf<{line: string}>(tx, sql`fetch 500 from dump`);
      if (rows.length === 0) {
        break;
      }
      count += rows.length;
      yield rows.map(({line}) => `${line}\n`).join('');
    }
    await tx.execute(sql`close dump`);
  }
  await pipeline(
    Readable.from(lines()),
    createGzip(),
    createWriteStream(file, {flush: true}),
  );
  return count;
}

/** Inserts the rows of a file that `writeTable` made, and counts them. */
export async function readTable(tx: Db, {name, columns}: Table, file: string) {
  const table = sql.identifier(name);
  const insert = (lines: string) =>
    tx.execute(sql`insert into ${table} (${sql.raw(columns)}) overriding system value
      select ${sql.raw(columns)}
      from jsonb_populate_recordset(null::${table}, ${`[${lines}]`}::text::jsonb)`);

  let count = 0;
  await pipeline(createReadStream(file), createGunzip(), async input => {
    let batch = '';
    for await (const line of createInterface({input: input as Readable})) {
      batch += batch ? `,${line}` : line;
      count++;
      if (batch.length > INSERT_LENGTH) {
        await insert(batch);
        batch = '';
      }
    }
    await insert(batch);
  });
  return count;
}
