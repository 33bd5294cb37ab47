import {eq} from 'drizzle-orm';
import type {Account} from '../../models/account';
import {notFound} from '../../models/api/refusal';
import type {Context} from '../context';
import type {Db} from '../db';
import {accounts, diverColumns, profiles} from './tables';

export async function readAccount(db: Db, id: string): Promise<Account> {
  const [row] = await db
    .select({
      email: accounts.email,
      confirmedAt: accounts.emailConfirmedAt,
      profile: diverColumns,
    })
    .from(accounts)
    .leftJoin(profiles, eq(profiles.id, accounts.id))
    .where(eq(accounts.id, id));
  if (!row) {
    throw notFound('account');
  }
  const {email, confirmedAt, profile} = row;
  return {id, email, profile, emailConfirmed: confirmedAt !== null};
}

export async function findByEmail(db: Db, email: string) {
  const [account] = await db
    .select()
    .from(accounts)
    .where(eq(accounts.email, email));
  return account;
}

export async function announceAccountChange(context: Context, id: string) {
  for (const feature of context.features) {
    await feature.afterAccountChanged?.(context, id);
  }
}
