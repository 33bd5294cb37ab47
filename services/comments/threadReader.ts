import * as endpoints from '../../models/api/comments';
import {
  TOP_LEVEL,
  threadIdOf,
  type CommentState,
  type Thread,
  type ThreadTarget,
} from '../../models/comments';
import {withChange, withPage} from '../../models/comments/changes';
import {isFinalRefusal} from '../api/errors';
import type {Workspace} from '../workspace';
import {threadCacheOf, threadKey} from './cache';
import {watchingOf} from './watching';

/** One screen's reading of a thread: how far back it has gone, and its live events. */
export class ThreadReader {
  readonly query;
  private readonly cache;
  /** For each list, the position that the diver has read back to. */
  private readonly reached = new Map<string, number>();
  private readonly located = new Set<string>();
  private joinAgain?: () => void;

  constructor(
    private readonly workspace: Workspace,
    private readonly target: ThreadTarget,
  ) {
    this.cache = threadCacheOf(workspace);
    this.query = {queryKey: threadKey(target), queryFn: () => this.load()};
  }

  /** Follows the thread live until the result is called. */
  watch() {
    const {realtime, queries} = this.workspace;
    const watching = watchingOf(this.workspace);
    const {queryKey} = this.query;
    let stopped = false;
    const join = async () => {
      this.joinAgain = undefined;
      try {
        const {seq} = await watching.join(this.target);
        // The first read does not wait for the socket, so it may have begun too early.
        await queries
          .getQueryCache()
          .find({queryKey})
          ?.promise?.catch(() => undefined);
        if (!stopped && (this.cache.read(this.target)?.seq ?? -1) < seq) {
          await queries.invalidateQueries({queryKey});
        }
      } catch (error) {
        if (isFinalRefusal(error) && !stopped) {
          await queries.invalidateQueries({queryKey});
        }
        this.joinAgain = stopped ? undefined : join;
      }
    };
    const stops = [watching.hold(this.target), realtime.onConnect(join)];
    void join();
    return () => {
      stopped = true;
      this.joinAgain = undefined;
      stops.forEach(stop => stop());
    };
  }

  async loadEarlier(list: string) {
    const before = this.cache.read(this.target)?.earlier[list];
    if (before !== undefined) {
      const page = await this.readBefore(list, before);
      this.reached.set(list, page.earlier[list] ?? 0);
      this.cache.update(this.target, thread =>
        thread.earlier[list] === before ? withPage(thread, page, list) : thread,
      );
    }
  }

  /** Makes sure that a comment is loaded, however old it is. */
  async reveal(id: string) {
    this.located.clear();
    this.located.add(id);
    if (!this.holds(this.cache.read(this.target), id)) {
      await this.cache.locate(this.target, id);
    }
  }

  async setMuted(muted: boolean) {
    await this.workspace.api.call(endpoints.muteThread, {
      ...this.target,
      muted,
    });
    this.cache.update(this.target, thread => ({...thread, muted}));
  }

  private holds(thread: Thread | undefined, id: string) {
    return !!thread?.comments.some(each => each.id === id);
  }

  private readBefore(list: string, before: number) {
    const parentId = list === TOP_LEVEL ? undefined : list;
    return this.workspace.api.call(endpoints.listComments, {
      ...this.target,
      parentId,
      before,
    });
  }

  /** Reads everything on screen afresh, since a block or a new name is no event of the thread. */
  private async load() {
    const {api} = this.workspace;
    const meanwhile: CommentState[] = [];
    const stop = this.cache.onReceived((target, comment) => {
      if (threadIdOf(target) === threadIdOf(this.target)) {
        meanwhile.push(comment);
      }
    });
    try {
      let thread = await api.call(endpoints.getThread, this.target);
      const readBack = async (list: string) => {
        const reached = this.reached.get(list) ?? Infinity;
        for (let before; (before = thread.earlier[list] ?? 0) > reached;) {
          thread = withPage(thread, await this.readBefore(list, before), list);
        }
      };
      await readBack(TOP_LEVEL);
      for (const id of this.located) {
        if (!this.holds(thread, id)) {
          const page = await api
            .call(endpoints.locateComment, {...this.target, id})
            .catch(() => undefined);
          thread = page ? withPage(thread, page) : thread;
        }
      }
      for (const list of this.reached.keys()) {
        await readBack(list);
      }
      this.joinAgain?.();
      return meanwhile.reduce(withChange, thread);
    } finally {
      stop();
    }
  }
}
