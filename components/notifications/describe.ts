import type {TFunction} from 'i18next';
import type {Notification} from '../../models/api/notifications';

export function describeNotification(t: TFunction, notification: Notification) {
  const {kind, about, actor, otherCount: count, emoji} = notification;
  const name = actor.displayName;
  if (kind === 'buddy' || kind === 'pageManager' || kind === 'pageOwner') {
    return t(`notifications.${kind}`, {name});
  }
  const thread = about === 'post' ? 'post' : 'dive';
  const reacted = about === 'message' || about === 'comment' ? about : thread;
  const key =
    kind === 'reaction'
      ? (`reaction.${reacted}` as const)
      : kind === 'comment'
        ? (`comment.${thread}` as const)
        : kind;
  return count
    ? t(`notifications.grouped.${key}`, {name, count})
    : t(`notifications.single.${key}`, {name, emoji: emoji ?? ''});
}
