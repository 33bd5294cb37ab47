import {and, eq, ne} from 'drizzle-orm';
import * as api from '../../models/api/accounts';
import {fieldRefusal} from '../../models/api/refusal';
import {foldText} from '../../models/text';
import type {Context} from '../context';
import {isUniqueViolation} from '../db/errors';
import type {Router} from '../http/router';
import {announceAccountChange, readAccount} from './queries';
import {profiles} from './tables';

export function serveProfile(context: Context, router: Router) {
  const {db} = context;

  router.account(api.getAccount, ({diverId}) => readAccount(db, diverId));

  router.account(api.checkHandle, async ({input, diverId}) => {
    const holders = await db.$count(
      profiles,
      and(eq(profiles.handle, input.handle), ne(profiles.id, diverId)),
    );
    return {available: holders === 0};
  });

  router.account(api.saveProfile, async ({input, diverId}) => {
    const fields = {
      ...input,
      searchText: foldText(`${input.handle} ${input.displayName}`),
    };
    try {
      await db
        .insert(profiles)
        .values({...fields, id: diverId, createdAt: new Date(context.now())})
        .onConflictDoUpdate({target: profiles.id, set: fields});
    } catch (error) {
      throw isUniqueViolation(error)
        ? fieldRefusal(409, 'handle', 'handleTaken', 'That handle is taken.')
        : error;
    }
    await announceAccountChange(context, diverId);
    return readAccount(db, diverId);
  });
}
