import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getDive} from '../../../models/api/dives';
import {unpackSamples} from '../../../models/dive/profile';
import {isFinalRefusal} from '../../../services/api/errors';
import {endpointQuery} from '../../../services/queries';
import {
  EmptyState,
  OfflineBanner,
  QueryView,
  RecordsGate,
  Screen,
  Stack,
  showActions,
  useRecord,
  useWorkspace,
} from '../../generic';
import {DiveScreen} from '../../logbook/detail/DiveScreen';
import type {ScreenProps} from '../../navigation';
import {useSafetyActions} from '../../people/safety';
import {CommentComposer} from '../CommentComposer';
import {Comments} from '../Comments';
import {RefusedComments} from '../RefusedComment';
import {useThread} from '../useThread';
import {DiveReactions} from './DiveReactions';
import {ShownDiveBody} from './ShownDiveBody';
import {useChartPins} from './useChartPins';

function OthersDive({
  id,
  commentId,
}: ScreenProps<'SharedDive'>['route']['params']) {
  const {t} = useTranslation();
  const safetyActions = useSafetyActions();
  const query = useQuery(endpointQuery(useWorkspace().api, getDive, {id}));
  const {data} = query;
  // Only once the dive is drawn above it does a comment have its final place.
  const thread = useThread(
    {targetType: 'dive', targetId: id},
    data && commentId,
  );
  const chart = useChartPins(thread, data?.dive.commentsOff);
  const packed = data?.packedProfile;
  const samples = useMemo(
    () => (packed ? unpackSamples(packed) : undefined),
    [packed],
  );

  if (isFinalRefusal(query.error) || thread.isGone) {
    return (
      <Screen scroll title={t('comments.dive.title')}>
        <EmptyState
          icon="eyeOff"
          title={t('comments.dive.gone')}
          message={t('comments.dive.goneMessage')}
        />
        <Stack padded>
          <RefusedComments items={thread.queued} />
        </Stack>
      </Screen>
    );
  }

  const openMenu = () =>
    showActions(safetyActions({type: 'dive', id}, data?.owner));

  return (
    <Screen
      scroll
      scrollRef={thread.scrollRef}
      title={
        data
          ? t('logbook.diveTitle', {number: data.dive.diveNumber})
          : t('comments.dive.title')
      }
      actions={
        data && [{icon: 'more', label: t('common.more'), onPress: openMenu}]
      }
      top={<OfflineBanner />}
      footer={data && <CommentComposer thread={thread} samples={samples} />}>
      <QueryView query={query}>
        {({dive, owner}) => (
          <>
            <ShownDiveBody {...{dive, owner, samples, chart}}>
              <DiveReactions thread={thread} />
            </ShownDiveBody>
            <Comments thread={thread} samples={samples} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function SharedDiveScreen({route}: ScreenProps<'SharedDive'>) {
  const {t} = useTranslation();
  const isOwn = !!useRecord('dive', route.params.id);
  return (
    <RecordsGate title={t('comments.dive.title')}>
      {isOwn ? <DiveScreen route={route} /> : <OthersDive {...route.params} />}
    </RecordsGate>
  );
}
