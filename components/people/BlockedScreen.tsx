import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {listBlocked} from '../../models/api/people';
import {endpointQuery} from '../../services/queries';
import {
  Button,
  EmptyState,
  OfflineBanner,
  QueryView,
  Screen,
  attempt,
  useWorkspace,
} from '../generic';
import {DiverRow} from './DiverRow';
import {useBlocking} from './safety';

export function BlockedScreen() {
  const {t} = useTranslation();
  const {unblock} = useBlocking();
  const blocked = useQuery(endpointQuery(useWorkspace().api, listBlocked, {}));
  return (
    <Screen title={t('people.block.listTitle')} top={<OfflineBanner />}>
      <QueryView query={blocked}>
        {({divers}) => (
          <FlatList
            data={divers}
            renderItem={({item}) => (
              <DiverRow
                diver={item}
                action={
                  <Button
                    kind="plain"
                    label={t('people.block.lift')}
                    onPress={() => attempt(() => unblock(item))}
                  />
                }
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="shield"
                title={t('people.block.none')}
                message={t('people.block.noneHint')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
