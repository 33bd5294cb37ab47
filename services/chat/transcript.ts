import {HISTORY_PAGE, type History} from '../../models/api/messages';
import {excerptOf, type Message} from '../../models/chat';

/**
 * The newest stretch of a conversation, newest first. It holds every change
 * up to `seq`, and may hold later ones.
 */
export type Transcript = History;

function requote(message: Message, changed: Map<string, Message>) {
  const {replyTo} = message;
  const quoted = replyTo && changed.get(replyTo.id);
  return quoted && quoted.seq > replyTo.seq && (quoted.edited || quoted.deleted)
    ? {...message, replyTo: excerptOf(quoted)}
    : message;
}

/** Drops repeats and stale copies. Unchanged messages keep their identity. */
export function withMessages(
  transcript: Transcript,
  incoming: Message[],
  // A change to something older would leave a hole in the stretch.
  floor = transcript.more ? (transcript.messages.at(-1)?.position ?? 0) : 0,
): Transcript {
  if (incoming.length === 0) {
    return transcript;
  }
  const byId = new Map(transcript.messages.map(each => [each.id, each]));
  const changed = new Map<string, Message>();
  for (const message of incoming) {
    if (message.seq > (byId.get(message.id)?.seq ?? 0)) {
      changed.set(message.id, message);
      if (message.position >= floor) {
        byId.set(message.id, message);
      }
    }
  }
  const messages = [...byId.values()]
    .map(message => requote(message, changed))
    .sort((a, b) => b.position - a.position);
  return {...transcript, messages};
}

export const withChanges = (
  transcript: Transcript | undefined,
  {afresh, ...reply}: History & {afresh: boolean},
): Transcript =>
  afresh || !transcript
    ? reply
    : {
        ...withMessages(transcript, reply.messages),
        seq: Math.max(transcript.seq, reply.seq),
      };

/** The cursor steps back, since changes to the page were ignored until now. */
export const withOlder = (transcript: Transcript, page: History) => ({
  ...withMessages(transcript, page.messages, 0),
  seq: Math.min(transcript.seq, page.seq),
  more: page.more,
});

/** What is kept for reading offline. */
export const latestPage = (transcript: Transcript): Transcript => ({
  ...transcript,
  messages: transcript.messages.slice(0, HISTORY_PAGE),
  more: transcript.more || transcript.messages.length > HISTORY_PAGE,
});
