import {useTranslation} from 'react-i18next';
import {ConfirmEmailNotice} from '../account/ConfirmEmailNotice';
import {Achievements} from '../certifications/Achievements';
import {PostsSection} from '../feed/PostList';
import {ListRow, RecordsGate, Screen, Stack, useAccount} from '../generic';
import {TotalsBand} from '../logbook/Figures';
import {useDives} from '../logbook/useDives';
import {useAppNavigation} from '../navigation';
import {Identity} from './Identity';
import {PROFILE_LINKS} from './links';

export function ProfileScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {id, emailConfirmed} = useAccount();
  const {totals} = useDives();
  return (
    <Screen scroll title={t('common.tabs.Profile')}>
      <Identity />
      <RecordsGate>
        <TotalsBand totals={totals} />
        <Achievements />
      </RecordsGate>
      {!emailConfirmed && (
        <Stack padded>
          <ConfirmEmailNotice />
        </Stack>
      )}
      {PROFILE_LINKS.map(({screen, icon, title}) => (
        <ListRow
          key={screen}
          icon={icon}
          title={t(title)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
      <PostsSection by={id} />
    </Screen>
  );
}
