import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {Dive} from '../../../models/dive';
import {diveActivityOf} from '../../../services/comments/activity';
import {Button, Stack, useWorkspace} from '../../generic';
import {useSamples} from '../../logbook/useSamples';
import {CommentComposer} from '../CommentComposer';
import {Comments} from '../Comments';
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
  const {t} = useTranslation();
  const {data: samples, isLoading} = useSamples(dive);
  const thread = useThread(
    {targetType: 'dive', targetId: dive.id},
    isLoading ? undefined : commentId,
  );
  const closed = !!dive.commentsOff;
  const chart = useChartPins(thread, closed);
  const {focus} = thread.controls;
  // Most dives are private, and their page should not give up room to a text box.
  const hasComposer =
    useStore(focus, state => state.isWriting) || dive.visibility !== 'private';
  useMarkRead(thread);

  return {
    chart,
    scrollRef: thread.scrollRef,
    footer: hasComposer && (
      <CommentComposer key={dive.id} {...{thread, samples, closed}} />
    ),
    section: (
      <>
        <VisibilityControl dive={dive} isOnServer={thread.isOnServer} />
        <Stack padded>
          <DiveReactions thread={thread} />
        </Stack>
        <Comments {...{thread, samples, closed}} />
        {!hasComposer && !closed && (
          <Stack padded>
            <Button
              kind="secondary"
              icon="comment"
              label={t('comments.add')}
              onPress={() => focus.setState({isWriting: true})}
            />
          </Stack>
        )}
      </>
    ),
  };
}
