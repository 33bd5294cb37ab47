import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TOP_LEVEL} from '../../models/comments';
import type {Sample} from '../../models/dive/profile';
import {themedStyles} from '../../stylesheets';
import {
  Button,
  ErrorState,
  IconButton,
  LoadingState,
  Row,
  SectionHeading,
  Stack,
  Text,
  attempt,
  showError,
  showToast,
  useOnline,
} from '../generic';
import {CommentItem, REPLY_INDENT} from './CommentItem';
import {RefusedComments} from './RefusedComment';
import type {ThreadControls, ThreadView} from './useThread';

function Earlier({controls, list}: {controls: ThreadControls; list: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {mutate, isPending} = useMutation({
    mutationFn: () => controls.reader.loadEarlier(list),
    onError: showError,
  });
  const isTop = list === TOP_LEVEL;
  return (
    <Button
      kind="plain"
      icon="up"
      label={t(isTop ? 'comments.earlier' : 'comments.earlierReplies')}
      busy={isPending}
      onPress={() => mutate()}
      style={[styles.earlier, !isTop && styles.earlierReplies]}
    />
  );
}

function MuteButton({
  controls,
  muted,
}: {
  controls: ThreadControls;
  muted: boolean;
}) {
  const {t} = useTranslation();
  const toggle = async () => {
    await controls.reader.setMuted(!muted);
    showToast(t(muted ? 'comments.unmuted' : 'comments.muted'));
  };
  return (
    <IconButton
      icon={muted ? 'bellOff' : 'bell'}
      label={t(muted ? 'comments.unmute' : 'comments.mute')}
      onPress={() => attempt(toggle)}
    />
  );
}

function ThreadState({
  thread: {query, rows, isOnServer},
  closed,
}: {
  thread: ThreadView;
  closed: boolean;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const isMissing = isOnServer && !query.data;
  if (isMissing && online) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <LoadingState />
    );
  }
  const note = closed
    ? 'closed'
    : isMissing
      ? 'unavailableOffline'
      : rows.length === 0 && 'empty';
  return (
    note && (
      <Text color="muted" style={styles.note}>
        {t(`comments.${note}`)}
      </Text>
    )
  );
}

interface Props {
  thread: ThreadView;
  /** Gives pinned comments their depth. */
  samples?: readonly Sample[];
  /** For the owner, whose own setting is ahead of the server's. */
  closed?: boolean;
}

/** A thread's heading and comments, the full width of a scrolling screen. */
export function Comments({thread, samples, ...props}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {controls, query, rows, queued} = thread;
  const {count = 0, mayModerate = false} = query.data ?? {};
  const closed = props.closed ?? !!query.data?.closed;
  const unplaced = queued.filter(
    item =>
      item.refusal &&
      !rows.some(row => row.kind === 'comment' && row.queued === item),
  );
  return (
    <View>
      <Row style={styles.heading}>
        <Stack grow>
          <SectionHeading
            title={
              count > 0
                ? t('comments.titleWithCount', {total: count})
                : t('comments.title')
            }
          />
        </Stack>
        {query.data && (
          <MuteButton controls={controls} muted={query.data.muted} />
        )}
      </Row>
      {rows.map(row =>
        row.kind === 'earlier' ? (
          <Earlier
            key={`earlier:${row.list}`}
            controls={controls}
            list={row.list}
          />
        ) : (
          <CommentItem
            key={row.comment.id}
            comment={row.comment}
            queued={row.queued}
            {...{controls, samples, closed, mayModerate}}
          />
        ),
      )}
      <ThreadState thread={thread} closed={closed} />
      {unplaced.length > 0 && (
        <Stack padded>
          <RefusedComments items={unplaced} />
        </Stack>
      )}
    </View>
  );
}

const useStyles = themedStyles(({space, touch}) => ({
  heading: {minHeight: touch, paddingLeft: space.lg, paddingRight: space.xs},
  note: {paddingHorizontal: space.lg, paddingVertical: space.sm},
  earlier: {alignSelf: 'flex-start', marginLeft: space.md},
  earlierReplies: {marginLeft: REPLY_INDENT},
}));
