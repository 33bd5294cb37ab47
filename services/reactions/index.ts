import {
  addReaction,
  reactionNew,
  setReaction,
  type ReactionChange,
} from '../../models/api/reactions';
import {emojiKey} from '../../models/emoji';
import {
  applyReaction,
  withOwnChange,
  type ReactionEvent,
  type ReactionSummary,
} from '../../models/reaction';
import {targetKey, type ReactableTarget} from '../../models/target';
import {isFinalRefusal} from '../api/errors';
import {Emitter} from '../emitter';
import {outboxQueue} from '../outbox';
import {perWorkspace} from '../workspace';

const MAX_TARGETS_HEARD = 1000;

/** What this device has learnt of a target, which may be newer than a screen's copy. */
interface Heard {
  reply?: ReactionSummary;
  events: ReactionEvent[];
}

const queue = outboxQueue<ReactionChange>({
  name: 'reaction',
  lane: () => 'reactions',
  subject: ({target, emoji}) => `${targetKey(target)}:${emojiKey(emoji)}`,
  send: (workspace, {payload}): Promise<void> =>
    reactionsOf(workspace).deliver(payload),
});

export const reactionsOf = perWorkspace(workspace => {
  const {diverId, realtime, api} = workspace;
  const heard = new Map<string, Heard>();
  const changed = new Emitter();
  const refused = new Emitter<[error: unknown]>();
  const outbox = queue(workspace);

  function hear(target: ReactableTarget, update: (before: Heard) => Heard) {
    const key = targetKey(target);
    const next = update(heard.get(key) ?? {events: []});
    heard.delete(key);
    heard.set(key, next);
    if (heard.size > MAX_TARGETS_HEARD) {
      heard.delete(heard.keys().next().value!);
    }
    changed.emit();
  }

  outbox.state.subscribe(() => changed.emit());
  realtime.on(reactionNew, event =>
    hear(event.target, ({reply, events}) => ({
      reply,
      // The newest has every count; only own events say which chips are own.
      events: [...events, event]
        .sort((a, b) => a.version - b.version)
        .filter((each, i) => i === events.length || each.diverId === diverId),
    })),
  );

  return {
    subscribe: changed.on,
    onRefused: refused.on,

    /** Shows at once, and is sent when there is a connection. */
    set: (change: ReactionChange) => outbox.add(change),

    /** A summary from the server, brought up to date and with queued changes. */
    chipsOf(target: ReactableTarget, summary: ReactionSummary) {
      const {reply = summary, events = []} = heard.get(targetKey(target)) ?? {};
      const {chips} = events.reduce(
        (folded, event) => applyReaction(folded, event, diverId),
        reply.version > summary.version ? reply : summary,
      );
      return outbox.state
        .getState()
        .items.map(({payload}) => payload)
        .filter(change => targetKey(change.target) === targetKey(target))
        .reduce(withOwnChange, chips);
    },

    async deliver(change: ReactionChange) {
      try {
        const reply = await (realtime.connected
          ? realtime.request(addReaction, change)
          : api.call(setReaction, change));
        hear(change.target, ({events}) => ({
          reply,
          events: events.filter(({version}) => version > reply.version),
        }));
      } catch (error) {
        // Unlike a message, a refused reaction holds nothing worth keeping.
        if (!isFinalRefusal(error)) {
          throw error;
        }
        refused.emit(error);
      }
    },
  };
});
