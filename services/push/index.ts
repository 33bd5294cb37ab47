import type {Diver} from '../../models/account';
import {
  notificationNew,
  type Notification,
} from '../../models/api/notifications';
import {messageCreated} from '../../models/api/messages';
import {shareNew} from '../../models/api/shares';
import {Emitter} from '../emitter';
import type {Workspace} from '../workspace';
import {pushOfMessage} from './messages';

/** Something to tell the diver now. `path` is the address that it opens. */
export type PushMessage = {path: string; from: Diver; excerpt: string} & (
  | {type: 'notification'; notification: Notification}
  | {type: 'message'; /** The page that wrote, or the group. */ source?: string}
  | {type: 'share'}
);

export interface PushGateway {
  register(): Promise<void>;
  /** Returns the way to stop listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

/** Push with no vendor: it works while the app is open and connected. */
export function localPushGateway(workspace: Workspace): PushGateway {
  const {realtime} = workspace;
  const messages = new Emitter<[PushMessage]>();
  let stops: (() => void)[] = [];
  const stop = () => stops.splice(0).forEach(each => each());
  return {
    onMessage: messages.on,
    unregister: async () => stop(),
    async register() {
      stop();
      stops = [
        realtime.on(messageCreated, async message => {
          const push = await pushOfMessage(workspace, message).catch(
            () => undefined,
          );
          if (push) {
            messages.emit(push);
          }
        }),
        realtime.on(shareNew, ({id, from, dive}) =>
          messages.emit({
            type: 'share',
            from,
            path: `/shares/${id}`,
            excerpt: dive.siteNameFree ?? '',
          }),
        ),
        realtime.on(notificationNew, ({notification, isQuiet}) => {
          const {path, actor: from, excerpt} = notification;
          if (!isQuiet) {
            messages.emit({
              type: 'notification',
              notification,
              path,
              from,
              excerpt,
            });
          }
        }),
      ];
    },
  };
}
