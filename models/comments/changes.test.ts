import fc from 'fast-check';
import type {CommentState, Thread} from '.';
import {NO_REACTIONS} from '../reaction';
import {withChange} from './changes';
import {threadRows} from './rows';

const me = {id: 'me', handle: 'me', displayName: 'Me', avatarMediaId: null};

const steps = fc.array(
  fc.tuple(fc.constantFrom('add', 'reply', 'edit', 'delete'), fc.nat()),
  {maxLength: 25},
);

/** Each step as the event that the server would send for it. */
function eventsOf(history: [string, number][]) {
  const current: CommentState[] = [];
  return history.map(([step, pick], index) => {
    const version = index + 1;
    const live = current.filter(each => each.content);
    const other = live[pick % live.length];
    const content = {
      author: me,
      text: `v${version}`,
      tSec: pick % 2 ? pick : null,
      edited: false,
    };
    if (other?.content && (step === 'edit' || step === 'delete')) {
      const changed = {
        ...other,
        version,
        content:
          step === 'edit' ? {...other.content, text: content.text} : null,
      };
      return (current[current.indexOf(other)] = changed);
    }
    const parentId =
      other && step === 'reply' ? (other.parentId ?? other.id) : null;
    const added = {
      id: `c${version}`,
      parentId,
      position: version,
      version,
      createdAt: '',
      content,
    };
    current.push(added);
    return added;
  });
}

function readAfter(events: CommentState[]): Thread {
  const comments = [
    ...new Map(
      events.map(each => [each.id, {...each, reactions: NO_REACTIONS}]),
    ).values(),
  ];
  return {
    comments,
    earlier: {},
    seq: events.length,
    count: comments.filter(each => each.content).length,
    pins: comments.flatMap(({id, content}) =>
      typeof content?.tSec === 'number' ? {id, tSec: content.tSec} : [],
    ),
    reactions: NO_REACTIONS,
    closed: false,
    mayModerate: false,
    muted: false,
  };
}

const onScreen = (thread: Thread) => ({
  count: thread.count,
  rows: threadRows(thread, [], me),
  pins: thread.pins.map(({id}) => id).sort(),
});

const deliveries = steps.chain(history => {
  const events = eventsOf(history);
  const twice = [...events, ...events];
  return fc.record({
    events: fc.constant(events),
    readAt: fc.nat(events.length),
    arriving: fc.shuffledSubarray(twice, {minLength: twice.length}),
  });
});

test('events in any order, repeated, over a read from any moment, give what a fresh read gives', () => {
  fc.assert(
    fc.property(deliveries, ({events, readAt, arriving}) => {
      const folded = arriving.reduce(
        withChange,
        readAfter(events.slice(0, readAt)),
      );
      expect(onScreen(folded)).toEqual(onScreen(readAfter(events)));
    }),
  );
});

test('the count stays right when the comments that change are on unread pages', () => {
  fc.assert(
    fc.property(deliveries, ({events, readAt, arriving}) => {
      const folded = arriving.reduce(withChange, {
        ...readAfter(events.slice(0, readAt)),
        comments: [],
      });
      expect(folded.count).toBe(readAfter(events).count);
    }),
  );
});
