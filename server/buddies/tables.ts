import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {accounts, ownerColumn} from '../accounts/tables';
import {moment} from '../db/columns';

const optionalDiver = () =>
  uuid().references(() => accounts.id, {onDelete: 'cascade'});

/** Holds `buddyId`, or `inviteEmail` until that address is confirmed. */
export const buddyLinks = pgTable(
  'buddy_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: ownerColumn(),
    buddyId: optionalDiver(),
    inviteEmail: text(),
    invitedAt: moment(),
    isDefault: boolean().notNull().default(false),
  },
  table => [
    uniqueIndex().on(table.ownerId, table.buddyId),
    uniqueIndex().on(table.inviteEmail, table.ownerId),
    index().on(table.buddyId),
  ],
);

export const buddyGroups = pgTable(
  'buddy_groups',
  {id: uuid().primaryKey(), ownerId: ownerColumn(), name: text().notNull()},
  table => [index().on(table.ownerId)],
);

export const buddyGroupMembers = pgTable(
  'buddy_group_members',
  {
    groupId: uuid()
      .notNull()
      .references(() => buddyGroups.id, {onDelete: 'cascade'}),
    linkId: uuid()
      .notNull()
      .references(() => buddyLinks.id, {onDelete: 'cascade'}),
  },
  table => [
    primaryKey({columns: [table.groupId, table.linkId]}),
    index().on(table.linkId),
  ],
);

/** Apart from the links, so that removing an invitation resets no limit. */
export const sentInvitations = pgTable(
  'sent_invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    senderId: ownerColumn(),
    email: text().notNull(),
    sentAt: moment().notNull(),
  },
  table => [index().on(table.senderId)],
);

/** A share for an invitee has `heldForLinkId` and no `toId` yet. */
export const diveShares = pgTable(
  'dive_shares',
  {
    id: uuid().primaryKey().defaultRandom(),
    fromId: ownerColumn(),
    toId: optionalDiver(),
    heldForLinkId: uuid().references(() => buddyLinks.id, {
      onDelete: 'cascade',
    }),
    sourceDiveId: uuid().notNull(),
    /** The id of the recipient's copy, the same however often it is accepted. */
    copyId: uuid().notNull().defaultRandom(),
    dive: jsonb(),
    packedProfile: text(),
    status: text()
      .$type<'pending' | 'accepted' | 'declined' | 'expired'>()
      .notNull(),
    offeredAt: moment().notNull(),
  },
  table => [
    uniqueIndex().on(table.toId, table.sourceDiveId),
    uniqueIndex().on(table.heldForLinkId, table.sourceDiveId),
    index().on(table.fromId),
  ],
);
