import * as api from '../../models/api/sync';
import type {Feature} from '../context';
import {applyChanges} from './push';
import {changesAfter, purgeTombstones, readAttachments} from './queries';

/** Small enough to arrive within the app's time-out on a poor connection. */
const ATTACHMENT_REPLY_LENGTH = 500_000;

function firstThatFit(contents: (string | null)[]) {
  let length = 0;
  return contents.filter(content => {
    const fits = length < ATTACHMENT_REPLY_LENGTH;
    length += content?.length ?? 0;
    return fits;
  });
}

export const syncFeature: Feature = {
  serve(context, router) {
    router.account(
      api.pushChanges,
      ({input: {deviceId, sentAt, changes}, diverId, reply}) => {
        const now = context.now();
        // Time spent receiving the body is not clock error.
        const clockError = Math.round(now - reply.elapsedTime) - sentAt;
        return applyChanges(
          context,
          {ownerId: diverId, deviceId, now, clockError},
          changes,
        );
      },
      {bodyLimit: api.MAX_PUSH_BYTES},
    );

    router.account(api.pullChanges, ({input, diverId}) =>
      changesAfter(context.db, diverId, input.after, input.limit),
    );

    router.account(api.fetchAttachments, async ({input, diverId}) => ({
      contents: firstThatFit(
        await readAttachments(context.db, diverId, input.wanted),
      ),
    }));
  },
  jobs: [purgeTombstones],
};
