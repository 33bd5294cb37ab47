import {addBuddy} from '../../models/api/buddies';
import {commentChanged, watchThread} from '../../models/api/comments';
import {onDive, postComment, recordEvents} from '../../testing/comments';
import {createTestDatabase} from '../../testing/database';
import {pushDive} from '../../testing/dives';
import {eventually} from '../../testing/eventually';
import {startServer} from '../../testing/server';
import {editRecord} from '../sync/push';

// Only PostgreSQL can be shared between servers.
const onPostgres = process.env.TEST_DATABASE_URL ? test : test.skip;

onPostgres(
  'a broadcast from one server follows visibility for watchers on another',
  async () => {
    const database = (await createTestDatabase())!;
    const writing = await startServer({DATABASE_URL: database.url});
    const watching = await startServer({DATABASE_URL: database.url});
    try {
      const owner = await writing.createDiver();
      const divers = [
        await watching.createDiver('Buddy'),
        await watching.createDiver('Stranger'),
      ];
      await owner.api.call(addBuddy, {handle: divers[0]!.handle});
      const {id} = await pushDive(owner.api, {visibility: 'public'});
      const heard: ReturnType<typeof recordEvents>[] = [];
      for (const diver of divers) {
        const socket = await watching.connect(diver);
        await socket.request(watchThread, onDive(id));
        heard.push(recordEvents(socket, [commentChanged]));
      }
      for (const visibility of ['buddies', 'private', 'public']) {
        await editRecord(writing.context, id, {visibility});
        await postComment(owner, onDive(id), visibility);
      }
      const saying = (text: string) => ({
        payload: {comment: {content: {text}}},
      });
      await eventually(() =>
        expect(heard).toMatchObject([
          [saying('buddies'), saying('public')],
          [saying('public')],
        ]),
      );
    } finally {
      await Promise.all([writing.close(), watching.close()]);
      await database.drop();
    }
  },
  60_000,
);
