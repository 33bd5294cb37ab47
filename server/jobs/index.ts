import {lte} from 'drizzle-orm';
import {MINUTE} from '../../models/time';
import type {Context, Job} from '../context';
import {databaseCause} from '../db/errors';
import {jobSchedule} from './tables';

/** Moving the due time is one statement, so only one process succeeds. */
async function claim({db, now}: Context, {name, everyMs}: Job) {
  const dueAt = new Date(now() + everyMs);
  const claimed = await db
    .insert(jobSchedule)
    .values({name, dueAt})
    .onConflictDoUpdate({
      target: jobSchedule.name,
      set: {dueAt},
      setWhere: lte(jobSchedule.dueAt, new Date(now())),
    })
    .returning();
  return claimed.length > 0;
}

export async function runDueJobs(context: Context) {
  for (const job of context.features.flatMap(({jobs = []}) => jobs)) {
    try {
      if (await claim(context, job)) {
        await job.run(context);
      }
    } catch (error) {
      context.log.error(
        {err: databaseCause(error), job: job.name},
        'job failed',
      );
    }
  }
}

/** Returns the way to stop, which waits for a running job. */
export function scheduleJobs(context: Context) {
  let running = Promise.resolve();
  const timer = setInterval(() => {
    running = running.then(() => runDueJobs(context));
  }, MINUTE);
  return () => {
    clearInterval(timer);
    return running;
  };
}
