import {
  listThreadActivity,
  markThreadRead,
  threadActivity,
} from '../../models/api/comments';
import type {ThreadActivity, ThreadTarget} from '../../models/comments';
import {endpointQuery} from '../queries';
import {perWorkspace} from '../workspace';
import {updateQuery} from './updateQuery';

type Listed = {threads: ThreadActivity[]};

/** The comment count and the unread mark of each of the diver's own dives. */
export const diveActivityOf = perWorkspace(workspace => {
  const {api, realtime, queries} = workspace;
  const query = endpointQuery(api, listThreadActivity, {targetType: 'dive'});
  const indexes = new WeakMap<Listed, Map<string, ThreadActivity>>();

  realtime.on(threadActivity, activity => {
    if (activity.targetType !== 'dive') {
      return;
    }
    updateQuery<Listed>(workspace, query.queryKey, ({threads}) => ({
      threads: [
        ...threads.filter(({targetId}) => targetId !== activity.targetId),
        activity,
      ],
    }));
    // A read under way may be older than this event.
    if (queries.isFetching(query)) {
      void queries.invalidateQueries(query);
    }
  });

  return {
    query,
    find(listed: Listed, diveId: string) {
      const index =
        indexes.get(listed) ??
        new Map(listed.threads.map(each => [each.targetId, each]));
      indexes.set(listed, index);
      return index.get(diveId);
    },
    markRead: (target: ThreadTarget, position: number) =>
      api.call(markThreadRead, {...target, position}),
  };
});
