import {and, eq, inArray, isNull, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {z} from 'zod';
import {TARGET_TYPES, targetSchema} from '../../models/target';
import {accounts, profiles} from '../accounts/tables';
import type {Context, OperatorCommand} from '../context';
import {hasHandle} from '../people/divers';
import {diverRoom} from '../realtime';
import {kindOf} from '../targets';
import {reports} from './tables';

const isOpen = isNull(reports.closedAt);

/** Divers' words must not be able to drive the operator's terminal. */
const quote = (value: unknown) =>
  JSON.stringify(value).replace(
    /[\x7f-\x9f\p{Bidi_Control}]/gu,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

async function listReports({db}: Context, [option]: string[]) {
  const reporters = alias(profiles, 'reporters');
  const rows = await db
    .select({
      report: reports,
      author: profiles.handle,
      reporter: reporters.handle,
    })
    .from(reports)
    .leftJoin(profiles, eq(profiles.id, reports.authorId))
    .leftJoin(reporters, eq(reporters.id, reports.reporterId))
    .where(option === '--all' ? undefined : isOpen)
    .orderBy(reports.id);
  const entries = rows.map(({report, author, reporter}) => {
    const {text, details} = report.snapshot;
    const state = report.closedAt ? 'closed' : 'open';
    return [
      `Report ${report.id}: ${report.reason}, ${report.createdAt.toISOString()}, ${state}`,
      `target:   ${report.targetType} ${report.targetId}`,
      author && `author:   @${author}`,
      reporter && `reporter: @${reporter}`,
      report.note && `note:     ${quote(report.note)}`,
      `text:     ${quote(text)}`,
      details && `details:  ${quote(details)}`,
    ]
      .filter(Boolean)
      .join('\n  ');
  });
  return entries.join('\n\n') || 'No reports.';
}

async function closeReports({db, now}: Context, which: SQL) {
  const closed = await db
    .update(reports)
    .set({closedAt: new Date(now())})
    .where(and(isOpen, which))
    .returning({id: reports.id});
  return closed.length;
}

async function closeReport(context: Context, [number]: string[]) {
  const id = z.int32().safeParse(Number(number)).data;
  if (!id || !(await closeReports(context, eq(reports.id, id)))) {
    throw new Error('Give the number of an open report.');
  }
  return `Closed report ${id}.`;
}

async function removeContent(context: Context, [type, id]: string[]) {
  const target = targetSchema.safeParse({type, id}).data;
  const remove = target && kindOf(context, target.type)?.remove;
  if (!target || !remove) {
    const types = TARGET_TYPES.filter(each => kindOf(context, each)?.remove);
    throw new Error(`Give a type (${types.join(', ')}) and an id.`);
  }
  await remove(context, target.id);
  const closed = await closeReports(context, eq(reports.targetId, target.id));
  return `Removed ${type} ${id}. Reports closed: ${closed}.`;
}

const setSuspended =
  (isSuspended: boolean) =>
  async ({db, now, realtime}: Context, [handle = '']: string[]) => {
    const holder = db
      .select({id: profiles.id})
      .from(profiles)
      .where(hasHandle(handle));
    const [account] = await db
      .update(accounts)
      .set({suspendedAt: isSuspended ? new Date(now()) : null})
      .where(inArray(accounts.id, holder))
      .returning({id: accounts.id});
    if (!account) {
      throw new Error(`No diver has the handle "${handle}".`);
    }
    realtime.disconnect(diverRoom(account.id));
    return `${isSuspended ? 'Suspended' : 'Reinstated'} ${handle}.`;
  };

export const moderationCommands: OperatorCommand[] = [
  {
    name: 'reports list',
    usage: '[--all]',
    summary: 'Show open reports with their snapshots',
    run: listReports,
  },
  {
    name: 'reports close',
    usage: 'NUMBER',
    summary: 'Close a report and leave its content',
    run: closeReport,
  },
  {
    name: 'content remove',
    usage: 'TYPE ID',
    summary: 'Remove reported content and close its reports',
    run: removeContent,
  },
  {
    name: 'accounts suspend',
    usage: 'HANDLE',
    summary: 'Shut a diver out of all but their own logbook and export',
    run: setSuspended(true),
  },
  {
    name: 'accounts reinstate',
    usage: 'HANDLE',
    summary: 'End a suspension',
    run: setSuspended(false),
  },
];
