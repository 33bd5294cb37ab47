import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {moment} from '../db/columns';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  emailConfirmedAt: moment(),
  suspendedAt: moment(),
  createdAt: moment().notNull(),
});

/** A column for the diver that a row belongs to; the row goes with the account. */
export const ownerColumn = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, {onDelete: 'cascade'});

export const profiles = pgTable('profiles', {
  id: ownerColumn().primaryKey(),
  handle: text().notNull().unique(),
  displayName: text().notNull(),
  /** The handle and the name through `foldText`. */
  searchText: text().notNull(),
  avatarMediaId: uuid(),
  createdAt: moment().notNull(),
});

/** Selects a profile as a `Diver`. */
export const diverColumns = {
  id: profiles.id,
  handle: profiles.handle,
  displayName: profiles.displayName,
  avatarMediaId: profiles.avatarMediaId,
};

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: ownerColumn(),
    refreshTokenHash: text().notNull().unique(),
    refreshedAt: moment().notNull(),
  },
  table => [index().on(table.accountId)],
);

/** Sessions of deleted accounts, so that their devices learn to erase themselves. */
export const orphanedSessions = pgTable('orphaned_sessions', {
  refreshTokenHash: text().primaryKey(),
});
