import {useTranslation} from 'react-i18next';
import type {Dive} from '../../../models/dive';
import {positionOf} from '../../../models/logbook/order';
import {useOwnDiveThread} from '../../comments/dives/useOwnDiveThread';
import {
  EmptyState,
  RecordsGate,
  Screen,
  showActions,
  useRecord,
  useSyncState,
} from '../../generic';
import {useAppNavigation, type ScreenProps} from '../../navigation';
import {useFilteredDives, type DiveFilter} from '../useDives';
import {NeighbourLinks} from './NeighbourLinks';
import {OwnDive} from './OwnDive';
import {SwipeBetween} from './SwipeBetween';
import {useDiveActions} from './useDiveActions';

interface Props {
  dive: Dive;
  filter: DiveFilter;
  commentId?: string;
}

function DivePage({dive, filter, commentId}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const thread = useOwnDiveThread(dive, commentId);
  const actions = useDiveActions(dive);
  const syncState = useSyncState('dive', dive.id);
  const list = useFilteredDives(filter);
  const position = positionOf(list, dive);
  const newer = list[position - 1];
  // An edit may have taken this dive out of the list that it was opened from.
  const older = list[list[position]?.id === dive.id ? position + 1 : position];
  const title = t('logbook.diveTitle', {number: dive.diveNumber});

  const turnTo = (other?: Dive) => {
    if (other) {
      navigation.setParams({id: other.id, commentId: undefined});
      thread.scrollRef.current?.scrollTo({y: 0, animated: false});
    }
  };

  return (
    <Screen
      scroll
      scrollRef={thread.scrollRef}
      footer={thread.footer}
      title={title}
      subtitle={
        syncState === 'synced' ? undefined : t(`logbook.sync.${syncState}`)
      }
      actions={[
        {
          icon: 'edit',
          label: t('common.edit'),
          onPress: () => navigation.navigate('DiveEditor', {id: dive.id}),
        },
        {
          icon: 'more',
          label: t('common.more'),
          onPress: () => showActions(actions, title),
        },
      ]}>
      <SwipeBetween
        onPrevious={() => turnTo(newer)}
        onNext={() => turnTo(older)}>
        <OwnDive key={dive.id} dive={dive} chart={thread.chart} />
      </SwipeBetween>
      {thread.section}
      <NeighbourLinks newer={newer} older={older} onOpen={turnTo} />
    </Screen>
  );
}

export function MissingDive() {
  const {t} = useTranslation();
  return (
    <Screen title={t('logbook.title')}>
      <RecordsGate>
        <EmptyState
          icon="logbook"
          title={t('logbook.detail.missing')}
          message={t('logbook.detail.missingMessage')}
        />
      </RecordsGate>
    </Screen>
  );
}

export function DiveScreen({route}: ScreenProps<'Dive'>) {
  const {id, commentId, ...filter} = route.params;
  const dive = useRecord('dive', id);
  return dive ? (
    <DivePage dive={dive} filter={filter} commentId={commentId} />
  ) : (
    <MissingDive />
  );
}
