import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {v4 as uuid} from 'uuid';
import {isAbandoned, type Conversation} from '../../../models/chat';
import type {Dive} from '../../../models/dive';
import {buddiesIn, buddyListQuery} from '../../../services/buddies/list';
import {messageQueue} from '../../../services/chat/queue';
import {ensureVisibility} from '../../comments/dives/ensureVisibility';
import {
  EmptyState,
  OfflineBanner,
  QueryView,
  RecordsGate,
  Screen,
  showError,
  useRecord,
  useWorkspace,
} from '../../generic';
import {useAppNavigation, type ScreenProps} from '../../navigation';
import {ConversationRow} from './ConversationRow';
import {useInbox} from './useInbox';

function Destinations({dive}: {dive: Dive}) {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const {query, conversations, loadMore} = useInbox();
  const buddies = buddiesIn(useQuery(buddyListQuery(workspace)).data);

  const send = useMutation({
    async mutationFn({id: conversationId, peer}: Conversation) {
      const isBuddy = buddies.some(buddy => buddy.id === peer?.id);
      if (
        await ensureVisibility(workspace, dive, isBuddy ? 'buddies' : 'public')
      ) {
        const id = uuid();
        const text = t('logbook.diveTitle', {number: dive.diveNumber});
        await messageQueue(workspace).add(
          {action: 'send', conversationId, id, text, diveId: dive.id},
          id,
        );
        navigation.replace('Chat', {id: conversationId});
      }
    },
    onError: showError,
  });

  return (
    <FlatList
      data={conversations.filter(
        each => each.status === 'active' && !isAbandoned(each),
      )}
      renderItem={({item}) => (
        <ConversationRow
          conversation={item}
          onPress={() => send.isPending || send.mutate(item)}
        />
      )}
      onEndReached={loadMore}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="chat"
              title={t('comments.dive.noChats')}
              message={t('comments.dive.noChatsMessage')}
            />
          )}
        </QueryView>
      }
    />
  );
}

export function SendDiveScreen({route}: ScreenProps<'SendDive'>) {
  const {t} = useTranslation();
  const dive = useRecord('dive', route.params.diveId);
  return (
    <Screen title={t('comments.dive.send')} top={<OfflineBanner />}>
      <RecordsGate>
        {dive ? (
          <Destinations dive={dive} />
        ) : (
          <EmptyState icon="logbook" title={t('common.problems.notFound')} />
        )}
      </RecordsGate>
    </Screen>
  );
}
