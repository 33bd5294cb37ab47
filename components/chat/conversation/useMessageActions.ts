import {useTranslation} from 'react-i18next';
import type {Message} from '../../../models/chat';
import {isUnsent} from '../../../services/chat/rows';
import {copyAction} from '../../comments/copyAction';
import {confirm, useWorkspace} from '../../generic';
import {useSafetyActions} from '../../people/safety';
import type {Actions} from '../../reactions/sheets';
import type {ChatControls} from './useConversation';

/** What the diver may do with one message, for its menu. */
export function useMessageActions(
  {focus, queue}: ChatControls,
  message: Message,
): Actions {
  const {t} = useTranslation();
  const {diverId} = useWorkspace();
  const safetyActions = useSafetyActions();
  const {id, conversationId, sender} = message;
  const isOwn = sender.id === diverId;
  const isSent = !isUnsent(message);
  const answer = (kind: 'reply' | 'edit') => () =>
    focus.setState({answering: {kind, message}});

  async function remove() {
    const agreed = await confirm({
      title: t('conversation.deleteTitle'),
      message: t('conversation.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) {
      // An unsent message may be on its way, so the server is told as well.
      await queue.discard(id);
      await queue.add({action: 'delete', conversationId, id});
    }
  }

  if (message.deleted) {
    return [];
  }
  return [
    isSent && {
      label: t('conversation.reply'),
      icon: 'reply',
      onPress: answer('reply'),
    },
    copyAction(message.text),
    isOwn &&
      isSent && {
        label: t('common.edit'),
        icon: 'edit',
        onPress: answer('edit'),
      },
    isOwn && {
      label: t('common.delete'),
      icon: 'delete',
      danger: true,
      onPress: remove,
    },
    ...safetyActions({type: 'message', id}, sender),
  ];
}
