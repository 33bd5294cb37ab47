import type {z} from 'zod';
import * as api from '../../models/api/comments';
import {
  Refusal,
  fieldRefusal,
  forbidden,
  notFound,
} from '../../models/api/refusal';
import {threadIdOf} from '../../models/comments';
import {MINUTE} from '../../models/time';
import type {Context} from '../context';
import type {Db} from '../db';
import {rateLimit, spend} from '../limits';
import {isBlocked} from '../people/blocks';
import {HOSTS, openThread, type OpenThread} from './hosts';
import {announceActivity, watchersOf} from './live';
import {notifyOfComment, notifyOfEdit} from './notices';
import {toCommentState} from './shown';
import {
  EMPTIED,
  changeComment,
  findStored,
  lockThread,
  nextSeq,
  requireStored,
  type Stored,
} from './store';
import {comments} from './tables';

export const COMMENTING = rateLimit('commenting', 30, MINUTE);

type Input<Endpoint extends {input: z.ZodType}> = z.output<Endpoint['input']>;

const stateOf = ({row, author}: Stored) => toCommentState(row, author);

async function broadcast(context: Context, stored: Stored) {
  const {row, target, ownerId} = stored;
  const {rooms, except} = await watchersOf(context.db, target, row.authorId);
  context.realtime.emit(
    rooms,
    api.commentChanged,
    {...target, comment: stateOf(stored)},
    except,
  );
  if (ownerId) {
    await announceActivity(context, ownerId, target);
  }
}

function requireOpen({closed}: OpenThread) {
  if (closed) {
    throw new Refusal(403, 'commentsOff', 'Comments are turned off here.');
  }
}

async function checkMoment(
  db: Db,
  {target, viewerId}: OpenThread,
  tSec: number,
) {
  const last = await HOSTS[target.targetType]?.lastMomentSec?.(
    db,
    viewerId,
    target.targetId,
  );
  if (last === undefined || tSec > last) {
    throw fieldRefusal(
      400,
      'tSec',
      'momentOutsideProfile',
      'That moment is not in a recorded profile.',
    );
  }
}

/** It may have been deleted since the reply was written; the reply still stands. */
async function findAnswered(
  db: Db,
  {target, viewerId}: OpenThread,
  id: string,
) {
  const {row} = await requireStored(db, target, id);
  if (row.authorId && (await isBlocked(db, viewerId, row.authorId))) {
    throw notFound('comment');
  }
  return row;
}

/** What an earlier try stored under this id, even if the thread has closed since. */
async function findRepeat(
  db: Db,
  diverId: string,
  input: Input<typeof api.addComment>,
) {
  const stored = await findStored(db, input.id);
  if (
    stored &&
    (stored.row.authorId !== diverId ||
      stored.row.threadId !== threadIdOf(input))
  ) {
    throw new Refusal(409, 'conflict', 'Another comment has this id.');
  }
  return stored;
}

export async function addComment(
  context: Context,
  diverId: string,
  input: Input<typeof api.addComment>,
) {
  const {db} = context;
  const {id, text, tSec, replyToId} = input;
  const repeat = await findRepeat(db, diverId, input);
  if (repeat) {
    return stateOf(repeat);
  }
  const thread = await openThread(db, diverId, input);
  requireOpen(thread);
  if (tSec !== undefined) {
    await checkMoment(db, thread, tSec);
  }
  const answered = replyToId
    ? await findAnswered(db, thread, replyToId)
    : undefined;

  const isNew = await db.transaction(async tx => {
    await spend(context, COMMENTING, diverId, tx);
    await lockThread(tx, thread);
    const position = await nextSeq(tx, thread.id, 1);
    const inserted = await tx
      .insert(comments)
      .values({
        id,
        text,
        tSec,
        position,
        version: position,
        threadId: thread.id,
        parentId: answered && (answered.parentId ?? answered.id),
        authorId: diverId,
        createdAt: new Date(context.now()),
      })
      .onConflictDoNothing()
      .returning({id: comments.id});
    if (inserted.length === 0) {
      // A repeat overtook this call.
      await nextSeq(tx, thread.id, -1);
    }
    return inserted.length > 0;
  });

  const stored = await findRepeat(db, diverId, input);
  if (!stored) {
    throw notFound(input.targetType);
  }
  if (isNew) {
    await broadcast(context, stored);
    await notifyOfComment(context, thread, stored.row, answered);
  }
  return stateOf(stored);
}

export async function editComment(
  context: Context,
  diverId: string,
  input: Input<typeof api.editComment>,
) {
  const {db} = context;
  const thread = await openThread(db, diverId, input);
  const stored = await requireStored(db, input, input.id);
  if (stored.row.authorId !== diverId) {
    throw forbidden('Only its author may edit a comment.');
  }
  if (stored.row.text === input.text) {
    return stateOf(stored);
  }
  requireOpen(thread);
  const row = await db.transaction(async tx => {
    await spend(context, COMMENTING, diverId, tx);
    return changeComment(tx, stored.row, {text: input.text, edited: true});
  });
  if (!row) {
    throw notFound('comment');
  }
  await broadcast(context, {...stored, row});
  await notifyOfEdit(context, thread, stored.row, row);
  return stateOf({...stored, row});
}

export async function removeComment(context: Context, stored: Stored) {
  const row = await context.db.transaction(tx =>
    changeComment(tx, stored.row, EMPTIED),
  );
  if (row) {
    await broadcast(context, {...stored, row});
  }
  return toCommentState(row ?? stored.row);
}

/** An author may take a comment back even from a dive that they no longer see. */
export async function deleteComment(
  context: Context,
  diverId: string,
  input: Input<typeof api.deleteComment>,
) {
  const {db} = context;
  const isAuthor = (await findStored(db, input.id))?.row.authorId === diverId;
  if (!isAuthor && !(await openThread(db, diverId, input)).mayModerate) {
    throw forbidden('Only its author or the owner may delete a comment.');
  }
  return removeComment(context, await requireStored(db, input, input.id));
}
