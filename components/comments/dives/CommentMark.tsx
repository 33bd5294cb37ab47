import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {diveActivityOf} from '../../../services/comments/activity';
import {themedStyles} from '../../../stylesheets';
import {Icon, Row, Text, useWorkspace} from '../../generic';

/** One read serves every row, and live events keep it current. */
export function useDiveActivity(diveId: string) {
  const {query, find} = diveActivityOf(useWorkspace());
  return useQuery({
    ...query,
    staleTime: Infinity,
    retryOnMount: false,
    select: listed => find(listed, diveId) ?? null,
  }).data;
}

export function CommentCount({
  count,
  unread,
}: {
  count: number;
  unread?: boolean;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const color = unread ? 'accent' : 'muted';
  return (
    count > 0 && (
      <Row
        gap="xs"
        role="img"
        aria-label={t(unread ? 'comments.countUnread' : 'comments.count', {
          count,
        })}>
        <Icon name="comment" size={15} color={color} />
        <Text variant={unread ? 'label' : 'small'} color={color}>
          {count}
        </Text>
        {unread && <View style={styles.dot} />}
      </Row>
    )
  );
}

/** For a Logbook row, which is drawn without waiting for it. */
export function CommentMark({diveId}: {diveId: string}) {
  const activity = useDiveActivity(diveId);
  return (
    activity && <CommentCount count={activity.count} unread={activity.unread} />
  );
}

const useStyles = themedStyles(({colors}) => ({
  dot: {width: 8, height: 8, borderRadius: 4, backgroundColor: colors.danger},
}));
