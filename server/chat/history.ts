import {and, eq, gt, gte, lt, sql} from 'drizzle-orm';
import {z} from 'zod';
import {
  HISTORY_PAGE,
  getChanges,
  getHistory,
  getMessage,
  searchMessages,
} from '../../models/api/messages';
import {notFound} from '../../models/api/refusal';
import {foldText} from '../../models/text';
import type {Context} from '../context';
import type {Db} from '../db';
import {readCursor, toCursor} from '../http/paging';
import type {Router} from '../http/router';
import {spend} from '../limits';
import {requireMembership, visibleTo, type Membership} from './access';
import {SEARCHES} from './limits';
import {readMessages} from './queries';
import {messages} from './tables';
import {findVisible} from './target';

/** A device that is further behind is better served by the latest page. */
export const MAX_CATCH_UP = 500;
/** How far back along the counter one search request reads. */
const SEARCH_SPAN = 50_000;

async function readPage(db: Db, member: Membership, before?: number) {
  const found = await readMessages(
    db,
    member.diverId,
    and(
      visibleTo(member),
      before === undefined ? undefined : lt(messages.position, before),
    ),
    HISTORY_PAGE + 1,
  );
  return {
    messages: found.slice(0, HISTORY_PAGE),
    more: found.length > HISTORY_PAGE,
  };
}

// The counter is always read before the messages: they may then be newer than
// the reply says, which is harmless, but never older.
export function serveHistory(context: Context, router: Router) {
  const {db} = context;

  router.diver(getHistory, async ({input, diverId}) => {
    const member = await requireMembership(db, input.conversationId, diverId);
    return {...member, ...(await readPage(db, member, input.before))};
  });

  router.diver(getChanges, async ({input, diverId}) => {
    const member = await requireMembership(db, input.conversationId, diverId);
    const behind = member.seq - input.after;
    if (
      input.edition !== member.edition ||
      behind < 0 ||
      behind > MAX_CATCH_UP
    ) {
      return {...member, ...(await readPage(db, member)), afresh: true};
    }
    const which = and(visibleTo(member), gt(messages.seq, input.after));
    const changed = behind > 0 ? await readMessages(db, diverId, which) : [];
    return {...member, messages: changed, more: false, afresh: false};
  });

  router.diver(getMessage, async ({input: {id}, diverId}) => {
    const [visible] = await findVisible(db, diverId, [id]);
    const [message] = visible
      ? await readMessages(db, diverId, eq(messages.id, id))
      : [];
    if (!message) {
      throw notFound('message');
    }
    return message;
  });

  router.diver(searchMessages, async ({input, diverId}) => {
    await spend(context, SEARCHES, diverId);
    const member = await requireMembership(db, input.conversationId, diverId);
    const before = readCursor(input.cursor, z.int()) ?? member.seq + 1;
    const from = before - SEARCH_SPAN;
    const words = foldText(input.query).split(/\s+/);
    const items = await readMessages(
      db,
      diverId,
      and(
        visibleTo(member),
        lt(messages.position, before),
        gte(messages.position, from),
        ...words.map(word => sql`strpos(${messages.searchText}, ${word}) > 0`),
      ),
      HISTORY_PAGE,
    );
    const reached = items[HISTORY_PAGE - 1]?.position ?? from;
    return {
      items,
      next: reached > member.hiddenPosition + 1 ? toCursor(reached) : null,
    };
  });
}
