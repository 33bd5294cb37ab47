import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {addBuddy, listBuddies} from '../../models/api/buddies';
import {getDiver, type PublicProfile} from '../../models/api/people';
import {refetch} from '../../services/people';
import {endpointQuery} from '../../services/queries';
import {DiverDives} from '../comments/dives/DiveLists';
import {PostsSection} from '../feed/PostList';
import {
  OfflineBanner,
  QueryView,
  Screen,
  showActions,
  useWorkspace,
} from '../generic';
import type {ScreenProps} from '../navigation';
import {DiverHeading} from './DiverHeading';
import {useSafetyActions} from './safety';

export function DiverScreen({route: {params}}: ScreenProps<'Diver'>) {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const safetyActions = useSafetyActions();
  const query = useQuery(
    endpointQuery(workspace.api, getDiver, {id: params.id}),
  );
  const shown = query.data;

  const openMenu = ({diver, isBuddy}: PublicProfile) =>
    showActions([
      !isBuddy && {
        icon: 'personAdd',
        label: t('people.profile.addBuddy'),
        async onPress() {
          await workspace.api.call(addBuddy, {handle: diver.handle});
          await refetch(workspace, getDiver, listBuddies);
        },
      },
      ...safetyActions({type: 'diver', id: diver.id}, diver),
    ]);
  const hasMenu =
    shown && !shown.isBlocked && shown.diver.id !== workspace.diverId;

  return (
    <Screen
      scroll
      title={t('people.profile.title')}
      top={<OfflineBanner />}
      actions={
        hasMenu
          ? [
              {
                icon: 'more',
                label: t('common.more'),
                onPress: () => openMenu(shown),
              },
            ]
          : []
      }>
      <QueryView query={query}>
        {profile => (
          <>
            <DiverHeading profile={profile} />
            {!profile.isBlocked && <PostsSection by={profile.diver.id} />}
            {!profile.isBlocked && <DiverDives diverId={profile.diver.id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
