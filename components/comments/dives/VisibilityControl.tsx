import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {VISIBILITIES, type Dive} from '../../../models/dive';
import {
  ListRow,
  Notice,
  SectionHeading,
  Segmented,
  Stack,
  SwitchRow,
  Text,
  attempt,
  useOnline,
  useSyncState,
  useWorkspace,
} from '../../generic';
import {useAppNavigation} from '../../navigation';

export function VisibilityControl({
  dive,
  isOnServer,
}: {
  dive: Dive;
  isOnServer: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dives = useWorkspace().records.of('dive');
  const syncState = useSyncState('dive', dive.id);
  const online = useOnline();
  const isBehind =
    syncState === 'refused' || (syncState === 'pending' && !online);
  const update = (patch: Partial<Dive>) =>
    attempt(() => dives.update(dive.id, patch));
  const title = t('comments.visibility.title');
  return (
    <View>
      <Stack padded gap="sm">
        <SectionHeading title={title} />
        <Segmented
          label={title}
          value={dive.visibility}
          options={VISIBILITIES.map(value => ({
            value,
            label: t(`comments.visibility.${value}`),
          }))}
          onChange={visibility => update({visibility})}
        />
        <Text variant="small" color="muted">
          {t(`comments.visibility.hint.${dive.visibility}`)}
        </Text>
        {isBehind && (isOnServer || dive.visibility !== 'private') && (
          <Notice tone="warning" message={t('comments.visibility.unsynced')} />
        )}
      </Stack>
      <ListRow
        icon="eye"
        title={t('comments.visibility.preview')}
        onPress={() => navigation.push('DivePreview', {id: dive.id})}
      />
      {(dive.visibility !== 'private' || dive.commentsOff) && (
        <SwitchRow
          icon="comment"
          title={t('comments.visibility.allowComments')}
          value={!dive.commentsOff}
          onChange={allowed =>
            update({commentsOff: allowed ? undefined : true})
          }
        />
      )}
    </View>
  );
}
