import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {useStore} from 'zustand';
import {listMembers} from '../../../models/api/chat';
import {MAX_MESSAGE_LENGTH, excerptOf} from '../../../models/chat';
import {themedStyles} from '../../../stylesheets';
import {Composer} from '../../compose';
import {Text, useWorkspace} from '../../generic';
import type {ChatView} from './useConversation';

export function ChatComposer({chat: {controls, transcript}}: {chat: ChatView}) {
  const {store, focus, queue} = controls;
  const conversationId = store.id;
  const {t} = useTranslation();
  const styles = useStyles();
  const {api} = useWorkspace();
  const answering = useStore(focus, state => state.answering);
  const [typist, another] = useStore(store.presence.typing).divers;

  async function send(text: string) {
    if (answering?.kind === 'edit') {
      const {id} = answering.message;
      await queue.add({action: 'edit', conversationId, id, text});
    } else {
      const id = uuid();
      const replyTo = answering && excerptOf(answering.message);
      await queue.add({action: 'send', conversationId, id, text, replyTo}, id);
    }
    focus.setState({answering: undefined, highlightedId: undefined});
  }

  const context = answering && {
    id: answering.message.id,
    kind: answering.kind,
    title:
      answering.kind === 'edit'
        ? t('conversation.editing')
        : t('conversation.replyingTo', {
            name: answering.message.sender.displayName,
          }),
    text: answering.message.text,
    onCancel: () => focus.setState({answering: undefined}),
  };

  return (
    <>
      {typist && (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          style={styles.typing}>
          {another
            ? t('conversation.severalTyping')
            : t('conversation.typing', {name: typist.displayName})}
        </Text>
      )}
      <Composer
        draftKey={`chat:${conversationId}`}
        label={t('conversation.write')}
        maxLength={MAX_MESSAGE_LENGTH}
        context={context}
        people={transcript?.messages.slice(0, 50).map(({sender}) => sender)}
        findPeople={async query =>
          (await api.call(listMembers, {id: conversationId, query})).items
        }
        onSend={send}
        onTyping={store.presence.announceTyping}
      />
    </>
  );
}

const useStyles = themedStyles(({space}) => ({
  typing: {paddingHorizontal: space.lg, paddingBottom: space.xs},
}));
