import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isAbandoned} from '../../../models/chat';
import {isFinalRefusal} from '../../../services/api/errors';
import {
  EmptyState,
  Notice,
  OfflineBanner,
  QueryView,
  Screen,
  describeError,
} from '../../generic';
import {useAppNavigation, type ScreenProps} from '../../navigation';
import {useConversationName} from '../inbox/naming';
import {ChatComposer} from './ChatComposer';
import {MessageList} from './MessageList';
import {RequestBar} from './RequestBar';
import {SearchSheet} from './SearchSheet';
import {useConversation, type ChatView} from './useConversation';

function Footer({chat}: {chat: ChatView}) {
  const {t} = useTranslation();
  const {conversation, error, rows, controls} = chat;
  if (isFinalRefusal(error)) {
    return (
      rows.length > 0 && (
        <Notice banner tone="neutral" message={describeError(error)} />
      )
    );
  }
  if (conversation && isAbandoned(conversation)) {
    return (
      <Notice banner tone="neutral" message={t('conversation.abandoned')} />
    );
  }
  return conversation && conversation.status !== 'active' ? (
    <RequestBar store={controls.store} />
  ) : (
    <ChatComposer chat={chat} />
  );
}

export function ChatScreen({route}: ScreenProps<'Chat'>) {
  const {id, messageId} = route.params;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const nameOf = useConversationName();
  const [isSearching, setSearching] = useState(false);
  const chat = useConversation(id, messageId);
  const {conversation, transcript, error, controls} = chat;
  return (
    <Screen
      title={conversation ? nameOf(conversation) : t('conversation.title')}
      actions={
        conversation && [
          {
            icon: 'search',
            label: t('conversation.search.title'),
            onPress: () => setSearching(true),
          },
          {
            icon: 'info',
            label: t('conversation.info'),
            onPress: () => navigation.push('ChatInfo', {id}),
          },
        ]
      }
      top={<OfflineBanner />}
      footer={<Footer chat={chat} />}>
      {chat.rows.length > 0 ? (
        <MessageList key={id} chat={chat} />
      ) : (
        <QueryView
          query={{data: transcript, error, refetch: controls.store.refresh}}>
          {() => (
            <EmptyState
              icon="chat"
              title={t('conversation.emptyTitle')}
              message={t('conversation.emptyMessage')}
            />
          )}
        </QueryView>
      )}
      {isSearching && (
        <SearchSheet controls={controls} onClose={() => setSearching(false)} />
      )}
    </Screen>
  );
}
