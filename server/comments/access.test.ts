import {randomUUID} from 'node:crypto';
import {addBuddy} from '../../models/api/buddies';
import * as comments from '../../models/api/comments';
import * as dives from '../../models/api/dives';
import {fileReport, setBlock} from '../../models/api/people';
import {reactionNew, setReaction} from '../../models/api/reactions';
import {statusOf} from '../../services/api/errors';
import {SAMPLES, pushDive} from '../../testing/dives';
import {flushEvents, onDive, recordEvents} from '../../testing/comments';
import {startServer, type TestServer} from '../../testing/server';
import type {TestDiver} from '../../testing/divers';
import type {Realtime} from '../../services/realtime';
import {editRecord} from '../sync/push';

const SIGNED_IN = ['owner', 'buddy', 'stranger', 'blocked'] as const;
const ROLES = [...SIGNED_IN, 'signedOut'] as const;
const MAY_SEE = {
  private: ['owner'],
  buddies: ['owner', 'buddy'],
  public: ['owner', 'buddy', 'stranger'],
  deleted: [] as string[],
};
const SECRETS = {
  notes: 'Mask flooded twice',
  gearIds: [randomUUID()],
  buddyNames: ['Named Buddy'],
  buddyProfileIds: [randomUUID()],
  lat: 12.345678,
  lng: 98.765432,
  sourceFingerprint: 'computer-4711',
  lostText: [
    {field: 'notes', text: 'An earlier note', at: '2024-05-04T10:00:00.000Z'},
  ],
};
const LEAKS = [
  ...Object.keys(SECRETS).map(field => `"${field}"`),
  ...[
    'Mask flooded',
    'Named Buddy',
    '12.345678',
    'An earlier note',
    SECRETS.gearIds[0]!,
  ],
];

let server: TestServer;
const divers = {} as Record<(typeof SIGNED_IN)[number], TestDiver>;
const sockets = {} as Record<(typeof SIGNED_IN)[number], Realtime>;

beforeAll(async () => {
  server = await startServer();
  for (const role of SIGNED_IN) {
    divers[role] = await server.createDiver(role);
    sockets[role] = await server.connect(divers[role]);
  }
  await divers.owner.api.call(addBuddy, {handle: divers.buddy.handle});
  // Listing the owner gives nothing: only the owner's own list counts.
  await divers.stranger.api.call(addBuddy, {handle: divers.owner.handle});
}, 60_000);
afterAll(() => server.close());

/** Everyone comments and watches while the dive is public; then it is narrowed. */
async function prepare(state: keyof typeof MAY_SEE) {
  const {owner, blocked} = divers;
  await owner.api.call(setBlock, {id: blocked.id, on: false});
  const dive = await pushDive(
    owner.api,
    {...SECRETS, visibility: 'public'},
    {samples: SAMPLES},
  );
  const target = onDive(dive.id);
  const commentBy: Record<string, string> = {signedOut: randomUUID()};
  for (const role of SIGNED_IN) {
    commentBy[role] = randomUUID();
    await divers[role].api.call(comments.addComment, {
      ...target,
      id: commentBy[role],
      text: `By ${role}`,
    });
    await sockets[role].request(comments.watchThread, target);
  }
  await owner.api.call(setBlock, {id: blocked.id, on: true});
  await (state === 'deleted'
    ? pushDive(owner.api, dive, {deleted: true})
    : editRecord(server.context, dive.id, {visibility: state}));
  return {dive, target, commentBy};
}

describe.each(['private', 'buddies', 'public', 'deleted'] as const)(
  'a dive that is %s',
  state => {
    let given: Awaited<ReturnType<typeof prepare>>;
    beforeAll(async () => void (given = await prepare(state)), 60_000);

    describe.each(ROLES)('to the %s', role => {
      const sees = MAY_SEE[state].includes(role);
      const refused = role === 'signedOut' ? 401 : 404;
      const api = () => (role === 'signedOut' ? server.api : divers[role].api);
      const outcome = (call: Promise<unknown>) =>
        call.then(reply => {
          LEAKS.forEach(leak =>
            expect(JSON.stringify(reply)).not.toContain(leak),
          );
          return 200;
        }, statusOf);

      test('reads and writes', async () => {
        const {
          dive: {id},
          target,
          commentBy,
        } = given;
        const {call} = api();
        const comment = {type: 'comment', id: commentBy.owner!} as const;
        const outcomes = {
          dive: await outcome(call(dives.getDive, {id})),
          card: await outcome(call(dives.getDiveCard, {id})),
          thread: await outcome(call(comments.getThread, target)),
          page: await outcome(
            call(comments.listComments, {...target, before: 99}),
          ),
          replies: await outcome(
            call(comments.listComments, {
              ...target,
              parentId: comment.id,
              before: 99,
            }),
          ),
          locate: await outcome(
            call(comments.locateComment, {...target, id: comment.id}),
          ),
          add: await outcome(
            call(comments.addComment, {
              ...target,
              id: randomUUID(),
              text: 'Nice',
            }),
          ),
          reply: await outcome(
            call(comments.addComment, {
              ...target,
              id: randomUUID(),
              text: 'Yes',
              replyToId: comment.id,
              tSec: 60,
            }),
          ),
          edit: await outcome(
            call(comments.editComment, {
              ...target,
              id: commentBy[role]!,
              text: 'Changed',
            }),
          ),
          mute: await outcome(
            call(comments.muteThread, {...target, muted: false}),
          ),
          read: await outcome(
            call(comments.markThreadRead, {...target, position: 1}),
          ),
          reactToDive: await outcome(
            call(setReaction, {
              target: {type: 'dive', id},
              emoji: '🐠',
              on: true,
            }),
          ),
          reactToComment: await outcome(
            call(setReaction, {target: comment, emoji: '🐠', on: true}),
          ),
          ...(role !== 'owner' && {
            report: await outcome(
              call(fileReport, {target: comment, reason: 'spam'}),
            ),
          }),
          ...(role !== 'signedOut' && {
            watch: await outcome(
              sockets[role].request(comments.watchThread, target),
            ),
          }),
        };
        expect(outcomes).toEqual(
          Object.fromEntries(
            Object.keys(outcomes).map(name => [name, sees ? 200 : refused]),
          ),
        );
      });

      test('lists', async () => {
        const lists = (page: Promise<{items: {id: string}[]}>) =>
          page.then(
            async ({items}) =>
              (await outcome(page)) === 200 &&
              items.some(({id}) => id === given.dive.id),
            statusOf,
          );
        expect([
          await lists(api().call(dives.listRecentDives, {})),
          await lists(api().call(dives.listDiverDives, {id: divers.owner.id})),
        ]).toEqual(
          role === 'signedOut'
            ? [401, 401]
            : [sees && state === 'public', sees && state !== 'private'],
        );
      });

      test("changing others' comments", async () => {
        const {target, commentBy} = given;
        const theirs = {
          ...target,
          id: commentBy[role === 'owner' ? 'blocked' : 'owner']!,
        };
        expect([
          await outcome(
            api().call(comments.editComment, {...theirs, text: 'Mine now'}),
          ),
          await outcome(api().call(comments.deleteComment, theirs)),
        ]).toEqual(
          sees ? [403, role === 'owner' ? 200 : 403] : [refused, refused],
        );
      });
    });

    test('live events reach only those who may see it, though all are watching', async () => {
      const {dive, target, commentBy} = given;
      const {owner, buddy} = divers;
      const events = [comments.commentChanged, reactionNew, dives.divesChanged];
      await flushEvents(Object.values(sockets));
      const heard = SIGNED_IN.map(role => recordEvents(sockets[role], events));
      // The one write that stays open to an author who can no longer see the dive.
      await buddy.api.call(comments.deleteComment, {
        ...target,
        id: commentBy.buddy!,
      });
      if (state !== 'deleted') {
        const comment = {...target, id: randomUUID()};
        await owner.api.call(comments.addComment, {...comment, text: 'Live'});
        await owner.api.call(comments.editComment, {
          ...comment,
          text: 'Edited',
        });
        await owner.api.call(setReaction, {
          target: {type: 'comment', id: comment.id},
          emoji: '🦈',
          on: true,
        });
        await owner.api.call(setReaction, {
          target: {type: 'dive', id: dive.id},
          emoji: '🦈',
          on: true,
        });
        await editRecord(server.context, dive.id, {
          notes: 'A private edit tells nobody',
        });
        await editRecord(server.context, dive.id, {rating: 5});
        await editRecord(server.context, dive.id, {visibility: 'private'});
      }
      await flushEvents(Object.values(sockets));
      const expected = [
        ...Array(3).fill('comment:changed'),
        ...Array(2).fill('reaction:new'),
        ...Array(state === 'private' ? 0 : 2).fill('dives:changed'),
      ];
      expect(heard.map(each => each.map(({name}) => name))).toEqual(
        SIGNED_IN.map(role => (MAY_SEE[state].includes(role) ? expected : [])),
      );
      LEAKS.forEach(leak => expect(JSON.stringify(heard)).not.toContain(leak));
    });
  },
);
