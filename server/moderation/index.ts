import {fileReport} from '../../models/api/people';
import {HOUR} from '../../models/time';
import type {Feature} from '../context';
import {rateLimit, spend} from '../limits';
import {requireTarget} from '../targets';
import {moderationCommands} from './commands';
import {reports} from './tables';

const REPORTS = rateLimit('reports', 30, HOUR);

export const moderationFeature: Feature = {
  commands: moderationCommands,
  serve(context, router) {
    router.diver(fileReport, async ({input, diverId}) => {
      const {target, reason, note} = input;
      await spend(context, REPORTS, diverId);
      const found = await requireTarget(context, diverId, target);
      await context.db
        .insert(reports)
        .values({
          reason,
          note,
          reporterId: diverId,
          authorId: found.authorId,
          targetType: target.type,
          targetId: target.id,
          snapshot: {text: found.text, details: found.snapshot},
          createdAt: new Date(context.now()),
        })
        .onConflictDoNothing();
      return {};
    });
  },
};
