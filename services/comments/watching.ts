import {unwatchThread, watchThread} from '../../models/api/comments';
import {threadIdOf, type ThreadTarget} from '../../models/comments';
import {perWorkspace} from '../workspace';

/** One socket serves every screen, so a thread is left only when its last screen closes. */
export const watchingOf = perWorkspace(({realtime}) => {
  const screens = new Map<string, number>();
  return {
    join: (target: ThreadTarget) => realtime.request(watchThread, target),
    hold(target: ThreadTarget) {
      const id = threadIdOf(target);
      screens.set(id, (screens.get(id) ?? 0) + 1);
      return () => {
        const left = (screens.get(id) ?? 1) - 1;
        if (left > 0) {
          screens.set(id, left);
        } else {
          screens.delete(id);
          realtime.request(unwatchThread, target).catch(() => undefined);
        }
      };
    },
  };
});
