import {setImmediate as nextTurn} from 'node:timers/promises';
import type {SiteCursor} from '../../models/api/sites';
import {SiteIndex} from '../../models/site/siteIndex';
import type {Db} from '../db';
import {readChanges, readHead} from './changes';

const ROWS_A_READ = 5000;

/** Gives this process's index, brought up to the database's last write. */
export function createLiveIndex(db: Db) {
  let index = new SiteIndex();
  let cursor: SiteCursor = {version: 0};
  let catchingUp: Promise<void> | undefined;

  async function catchUp() {
    for (let more = true; more;) {
      const read = await readChanges(db, cursor, ROWS_A_READ);
      index = read.afresh ? new SiteIndex() : index;
      index.apply(read.changes);
      ({cursor, more} = read);
      // The embedded database never yields, and other requests are waiting.
      await nextTurn();
    }
  }

  return async () => {
    // A round that is under way may have begun before the newest write.
    await catchingUp?.catch(() => undefined);
    const head = await readHead(db);
    if (head.revision !== cursor.revision || head.version !== cursor.version) {
      await (catchingUp ??= catchUp().finally(() => (catchingUp = undefined)));
    }
    return index;
  };
}
