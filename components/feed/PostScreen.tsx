import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {getPost} from '../../models/api/posts';
import {isFinalRefusal} from '../../services/api/errors';
import {showCommentCount} from '../../services/posts/lists';
import {endpointQuery} from '../../services/queries';
import {CommentComposer} from '../comments/CommentComposer';
import {Comments} from '../comments/Comments';
import {RefusedComments} from '../comments/RefusedComment';
import {useThread} from '../comments/useThread';
import {
  EmptyState,
  OfflineBanner,
  QueryView,
  Screen,
  Stack,
  useWorkspace,
} from '../generic';
import {useAppNavigation, type ScreenProps} from '../navigation';
import {PostCard} from './PostCard';

export function PostScreen({route}: ScreenProps<'Post'>) {
  const {id, commentId} = route.params;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const query = useQuery(endpointQuery(workspace.api, getPost, {id}));
  const thread = useThread(
    {targetType: 'post', targetId: id},
    query.data && commentId,
  );
  const count = thread.query.data?.count;
  useEffect(() => {
    if (count !== undefined) {
      showCommentCount(workspace, id, count);
    }
  }, [workspace, id, count]);

  if (isFinalRefusal(query.error) || thread.isGone) {
    return (
      <Screen scroll title={t('feed.post')}>
        <EmptyState icon="eyeOff" title={t('feed.gone')} />
        <Stack padded>
          <RefusedComments items={thread.queued} />
        </Stack>
      </Screen>
    );
  }
  return (
    <Screen
      scroll
      scrollRef={thread.scrollRef}
      title={t('feed.post')}
      top={<OfflineBanner />}
      footer={query.data && <CommentComposer thread={thread} />}>
      <QueryView query={query}>
        {post => (
          <>
            <PostCard opened post={post} onDeleted={navigation.goBack} />
            <Comments thread={thread} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
