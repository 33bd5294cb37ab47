import {useTranslation} from 'react-i18next';
import {isUnsent, type CommentRow} from '../../models/comments/rows';
import {confirm, useWorkspace} from '../generic';
import {useSafetyActions} from '../people/safety';
import {copyAction} from './copyAction';
import type {ThreadControls} from './useThread';

export interface Rights {
  closed: boolean;
  mayModerate: boolean;
}

/** What the diver may do with one comment, for its menu. */
export function useCommentActions(
  {target, focus, queue}: ThreadControls,
  {comment}: Pick<CommentRow, 'comment'>,
  rights: Rights,
) {
  const {t} = useTranslation();
  const {diverId} = useWorkspace();
  const safetyActions = useSafetyActions();
  const {id, content} = comment;
  const isOwn = content?.author.id === diverId;
  const mayAnswer = !rights.closed && !isUnsent(comment);
  const answer = (kind: 'reply' | 'edit') => () =>
    focus.setState({answering: {kind, comment}, isWriting: true});

  async function remove() {
    const agreed = await confirm({
      title: t('comments.deleteTitle'),
      message: t('comments.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) {
      // An unsent comment may be on its way, so the server is told as well.
      await queue.discard(id);
      await queue.add({action: 'delete', target, id});
    }
  }

  const reply = mayAnswer ? answer('reply') : undefined;
  const actions = content
    ? [
        !!reply && {
          label: t('comments.reply'),
          icon: 'reply' as const,
          onPress: reply,
        },
        copyAction(content.text),
        isOwn &&
          !rights.closed && {
            label: t('common.edit'),
            icon: 'edit' as const,
            onPress: answer('edit'),
          },
        (isOwn || rights.mayModerate) && {
          label: t('common.delete'),
          icon: 'delete' as const,
          danger: true,
          onPress: remove,
        },
        ...(isOwn ? [] : safetyActions({type: 'comment', id}, content.author)),
      ]
    : [];
  return {reply, actions: actions.filter(action => !!action)};
}
