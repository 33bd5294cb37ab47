import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  getConversation,
  removeMember,
  setMuted,
} from '../../../models/api/chat';
import {refetchConversations} from '../../../services/inbox';
import {endpointQuery} from '../../../services/queries';
import {
  ListRow,
  OfflineBanner,
  QueryView,
  Screen,
  SwitchRow,
  attempt,
  confirm,
  useWorkspace,
} from '../../generic';
import {useAppNavigation, type ScreenProps} from '../../navigation';
import {Members} from './Members';
import {useConversationName} from './naming';

export function ChatInfoScreen({route}: ScreenProps<'ChatInfo'>) {
  const {id} = route.params;
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const {api, diverId} = workspace;
  const navigation = useAppNavigation();
  const nameOf = useConversationName();
  const query = useQuery(endpointQuery(api, getConversation, {id}));

  const mute = async (muted: boolean) => {
    await api.call(setMuted, {id, muted});
    await refetchConversations(workspace);
  };
  const leave = async (name: string) => {
    const agreed = await confirm({
      title: t('chat.info.leaveQuestion', {name}),
      message: t('chat.info.leaveEffect'),
      confirmLabel: t('chat.info.leave'),
      danger: true,
    });
    if (agreed) {
      await api.call(removeMember, {id, diverId});
      navigation.popToTop();
      await refetchConversations(workspace);
    }
  };

  return (
    <Screen
      scroll
      title={query.data ? nameOf(query.data) : t('chat.info.title')}
      top={<OfflineBanner />}>
      <QueryView query={query}>
        {conversation => (
          <>
            <SwitchRow
              icon="bellOff"
              title={t('chat.info.mute')}
              subtitle={t('chat.info.muteEffect')}
              value={conversation.muted}
              onChange={muted => attempt(() => mute(muted))}
            />
            {['group', 'room'].includes(conversation.kind) && (
              <ListRow
                danger
                icon="signOut"
                title={t('chat.info.leaveConversation')}
                chevron={false}
                onPress={() => attempt(() => leave(nameOf(conversation)))}
              />
            )}
            <Members conversation={conversation} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
