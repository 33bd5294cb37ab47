import {eq} from 'drizzle-orm';
import {deleteAccount} from '../../models/api/accounts';
import type {Context} from '../context';
import {databaseCause} from '../db/errors';
import type {Router} from '../http/router';
import {diverRoom} from '../realtime';
import {readAccount} from './queries';
import {checkPassword} from './signIn';
import {accounts, orphanedSessions, sessions} from './tables';

async function removeAccount(context: Context, id: string) {
  const afterwards = await context.db.transaction(async tx => {
    // Holds back anything that would add a row for this account meanwhile.
    await tx.select().from(accounts).where(eq(accounts.id, id)).for('update');
    const tasks = [];
    for (const feature of context.features) {
      tasks.push(await feature.beforeAccountDeleted?.(context, tx, id));
    }
    await tx
      .insert(orphanedSessions)
      .select(
        tx
          .select({refreshTokenHash: sessions.refreshTokenHash})
          .from(sessions)
          .where(eq(sessions.accountId, id)),
      );
    await tx.delete(accounts).where(eq(accounts.id, id));
    return tasks;
  });
  context.realtime.disconnect(diverRoom(id));
  for (const task of afterwards) {
    try {
      await task?.();
    } catch (error) {
      context.log.error(
        {err: databaseCause(error)},
        'tidying after a deletion failed',
      );
    }
  }
}

export function serveDeletion(context: Context, router: Router) {
  router.account(deleteAccount, async ({input, diverId}) => {
    const {email} = await readAccount(context.db, diverId);
    await checkPassword(context, email, input.password);
    await removeAccount(context, diverId);
    return {};
  });
}
