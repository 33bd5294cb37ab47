import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {listRooms} from '../../../models/api/chat';
import {WORLDWIDE} from '../../../models/chat';
import {endpointQuery} from '../../../services/queries';
import {
  CountryPicker,
  ListRow,
  OfflineBanner,
  QueryView,
  Screen,
  useWorkspace,
} from '../../generic';
import {useRoomName} from './naming';
import {useOpenRoom} from './useInbox';

const busiestCountries = (members: Record<string, number>) =>
  Object.entries(members)
    .filter(([key]) => key !== WORLDWIDE)
    .sort(([, a], [, b]) => b - a)
    .map(([key]) => key);

export function RoomsScreen() {
  const {t} = useTranslation();
  const query = useQuery(endpointQuery(useWorkspace().api, listRooms, {}));
  const roomName = useRoomName();
  const openRoom = useOpenRoom();
  const [picking, setPicking] = useState(false);
  return (
    <Screen scroll title={t('chat.rooms.title')} top={<OfflineBanner />}>
      <ListRow
        icon="search"
        title={t('chat.rooms.find')}
        onPress={() => setPicking(true)}
      />
      <QueryView query={query}>
        {({members}) =>
          [WORLDWIDE, ...busiestCountries(members)].map(key => (
            <ListRow
              key={key}
              icon={key === WORLDWIDE ? 'globe' : 'pin'}
              title={roomName(key)}
              subtitle={t('chat.rooms.members', {count: members[key] ?? 0})}
              onPress={() => openRoom(key)}
            />
          ))
        }
      </QueryView>
      {picking && (
        <CountryPicker onPick={openRoom} onClose={() => setPicking(false)} />
      )}
    </Screen>
  );
}
