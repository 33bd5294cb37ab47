import {mkdtempSync, readFileSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {joinRoom} from '../../models/api/chat';
import {getThread} from '../../models/api/comments';
import {getHistory} from '../../models/api/messages';
import {packSamples} from '../../models/dive/profile';
import {onDive} from '../../testing/comments';
import {createTestDatabase} from '../../testing/database';
import {createDevice} from '../../testing/device';
import {PASSWORD} from '../../testing/divers';
import {SAMPLES} from '../../testing/dives';
import {memoryDisk, memoryStorage} from '../../testing/memoryStorage';
import {startServer} from '../../testing/server';
import {readConfig} from '../config';
import {restore} from './restore';

// Each release wrote its own folder here. Never regenerate one.
const RELEASED = 'testing/released';

test.each(readdirSync(RELEASED))(
  'the database and device store of %s open whole',
  async release => {
    const database = await createTestDatabase();
    const env = {
      DATA_DIR: mkdtempSync(join(tmpdir(), 'dive-log-')),
      DATABASE_URL: database?.url ?? '',
    };
    const options = {
      config: readConfig(env),
      migrationsFolder: 'server/db/migrations',
    };
    await restore(options, join(RELEASED, release, 'backup'));
    const server = await startServer(env);

    const {email, store} = JSON.parse(
      readFileSync(join(RELEASED, release, 'device.json'), 'utf8'),
    );
    const [logbook, rest] = [
      memoryStorage(new Map(Object.entries(store))),
      memoryDisk(),
    ];
    const phone = createDevice(server.url, {
      disk: name => (name.startsWith('logbook-') ? logbook : rest(name)),
    });
    const laptop = createDevice(server.url);
    for (const device of [phone, laptop]) {
      await device.session.signIn({email, password: PASSWORD});
      await device.workspace.sync.run();
    }

    const {records, attachments, api} = laptop.workspace;
    const dives = records.of('dive').all();
    expect(dives.map(({notes}) => notes)).toEqual(['Synced', 'Logged offline']);
    for (const {id} of dives) {
      expect(await attachments.read(id)).toBe(packSamples(SAMPLES));
    }
    expect(
      JSON.stringify(await api.call(getThread, onDive(dives[0].id))),
    ).toContain('A comment');
    const room = await api.call(joinRoom, {key: 'world'});
    expect(
      (await api.call(getHistory, {conversationId: room.id})).messages,
    ).toMatchObject([{text: 'A message'}]);

    await Promise.all([phone.close(), laptop.close()]);
    await server.close();
    await database?.drop();
    rmSync(env.DATA_DIR, {recursive: true});
  },
  180_000,
);
