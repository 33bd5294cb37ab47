import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Dive} from '../../../models/dive';
import {diveActivityOf} from '../../../services/comments/activity';
import {Stack, useWorkspace} from '../../generic';
import {useSamples} from '../../logbook/useSamples';
import {useThread, type ThreadView} from '../useThread';
import {useDiveActivity} from './CommentMark';
import {DiveReactions} from './DiveReactions';
import {useChartPins} from './useChartPins';
import {VisibilityControl} from './VisibilityControl';

function useMarkRead({controls: {target}, query: {data}}: ThreadView) {
  const activity = diveActivityOf(useWorkspace());
  const isUnread = useDiveActivity(target.targetId)?.unread;
  const isFocused = useIsFocused();
  const position = data?.comments.reduce(
    (last, each) => Math.max(last, each.position),
    data.seq,
  );
  useEffect(() => {
    if (isUnread && isFocused && position) {
      // Offline, the dot stays until the dive is opened with a connection.
      activity.markRead(target, position).catch(() => undefined);
    }
  }, [activity, target, isUnread, isFocused, position]);
}

/** The parts that sharing and comments add to the owner's Dive Detail. */
export function useOwnDiveThread(dive: Dive, commentId?: string) {
  const {isLoading} = useSamples(dive);
  const thread = useThread(
    {targetType: 'dive', targetId: dive.id},
    isLoading ? undefined : commentId,
  );
  const chart = useChartPins(thread, true);
  useMarkRead(thread);

  return {
    chart,
    scrollRef: thread.scrollRef,
    footer: null,
    section: (
      <>
        <VisibilityControl dive={dive} isOnServer={thread.isOnServer} />
        <Stack padded>
          <DiveReactions thread={thread} />
        </Stack>
      </>
    ),
  };
}
