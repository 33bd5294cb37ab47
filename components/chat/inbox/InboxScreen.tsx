import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {openDirect} from '../../../models/api/chat';
import {WORLDWIDE, type Conversation} from '../../../models/chat';
import {
  Button,
  EmptyState,
  ListRow,
  OfflineBanner,
  QueryView,
  Screen,
  SectionHeading,
  attempt,
  useWorkspace,
} from '../../generic';
import {useAppNavigation} from '../../navigation';
import {InboxNotices} from '../../notifications/InboxNotices';
import {DiverPicker} from '../../people/DiverPicker';
import {ConversationRow} from './ConversationRow';
import {NewGroupSheet} from './NewGroupSheet';
import {RequestRow} from './RequestRow';
import {useInbox, useOpenRoom} from './useInbox';

export function InboxScreen() {
  const {t} = useTranslation();
  const {api} = useWorkspace();
  const navigation = useAppNavigation();
  const {query, conversations, loadMore} = useInbox();
  const openRoom = useOpenRoom();
  const [sheet, setSheet] = useState<'message' | 'group'>();
  const closeSheet = () => setSheet(undefined);
  const open = ({id}: Conversation) => navigation.push('Chat', {id});
  const requests = conversations.filter(({status}) => status === 'requested');
  const active = conversations.filter(({status}) => status === 'active');

  return (
    <Screen
      title={t('common.tabs.Inbox')}
      top={<OfflineBanner />}
      actions={[
        {
          icon: 'people',
          label: t('chat.group.new'),
          onPress: () => setSheet('group'),
        },
        {
          icon: 'edit',
          label: t('chat.inbox.newMessage'),
          onPress: () => setSheet('message'),
        },
      ]}>
      <FlatList
        data={active}
        renderItem={({item}) => (
          <ConversationRow conversation={item} onPress={() => open(item)} />
        )}
        onEndReached={loadMore}
        ListHeaderComponent={
          <>
            <InboxNotices />
            <ListRow
              icon="globe"
              title={t('chat.rooms.browse')}
              onPress={() => navigation.push('Rooms')}
            />
            {requests.length > 0 && (
              <SectionHeading inset title={t('chat.inbox.requests')} />
            )}
            {requests.map(request => (
              <RequestRow
                key={request.id}
                conversation={request}
                onPress={() => open(request)}
              />
            ))}
            {active.length > 0 && (
              <SectionHeading inset title={t('chat.inbox.conversations')} />
            )}
          </>
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="chat"
                title={t('chat.inbox.empty')}
                message={t('chat.inbox.emptyMessage')}>
                <Button
                  icon="globe"
                  label={t('chat.rooms.joinWorldwide')}
                  onPress={() => openRoom(WORLDWIDE)}
                />
              </EmptyState>
            )}
          </QueryView>
        }
      />
      {sheet === 'message' && (
        <DiverPicker
          title={t('chat.inbox.newMessage')}
          onClose={closeSheet}
          onPick={({id}) =>
            attempt(() => api.call(openDirect, {diverId: id}).then(open))
          }
        />
      )}
      {sheet === 'group' && (
        <NewGroupSheet onClose={closeSheet} onCreated={open} />
      )}
    </Screen>
  );
}
