import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Post} from '../../models/api/posts';
import {publisherOf} from '../../services/posts/publisher';
import {hairline, themedStyles} from '../../stylesheets';
import {DiveCardView} from '../comments/dives/DiveCardView';
import {RichText} from '../compose/RichText';
import {
  Avatar,
  Icon,
  IconButton,
  Row,
  Stack,
  Tappable,
  Text,
  confirm,
  showActions,
  showToast,
  useFormat,
  useWorkspace,
} from '../generic';
import {useAppNavigation} from '../navigation';
import {useSafetyActions} from '../people/safety';
import {ReactionChips} from '../reactions';
import {Carousel} from './Carousel';

const LINES_IN_LIST = 6;

interface Props {
  post: Post;
  /** On its own screen: the whole caption, with the comments below. */
  opened?: boolean;
  onDeleted?(): void;
}

function Byline({post, onDeleted}: Props) {
  const {id, author, page} = post;
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const safetyActions = useSafetyActions();
  const name = page?.name ?? author?.displayName ?? '';

  async function remove() {
    const agreed = await confirm({
      title: t('feed.delete.title'),
      message: t('feed.delete.message'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) {
      await publisherOf(workspace).remove(id);
      onDeleted?.();
      showToast(t('feed.delete.done'));
    }
  }
  const openMenu = () =>
    showActions(
      post.mayDelete
        ? [
            {
              icon: 'delete',
              label: t('feed.delete.action'),
              danger: true,
              onPress: remove,
            },
          ]
        : safetyActions({type: 'post', id}, author),
    );

  return (
    <Row style={styles.byline}>
      <Tappable
        style={styles.author}
        onPress={() =>
          author
            ? navigation.push('Diver', {id: author.id})
            : page && navigation.push('Page', {id: page.id})
        }>
        <Avatar name={name} mediaId={author?.avatarMediaId} />
        <View style={styles.grow}>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {format.relative(post.createdAt)}
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon="more"
        color="muted"
        label={t('feed.menu', {name})}
        onPress={openMenu}
      />
    </Row>
  );
}

export const PostCard = memo((props: Props) => {
  const {post, opened} = props;
  const {id, caption, commentCount: count} = post;
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const open = () => navigation.push('Post', {id});
  return (
    <View role="article" style={styles.card}>
      <Byline {...props} />
      <Carousel media={post.media} />
      <Stack
        gap="sm"
        style={[styles.body, post.media.length > 0 && styles.belowMedia]}>
        {!!caption && (
          <RichText
            text={caption}
            selectable={opened}
            onPress={opened ? undefined : open}
            numberOfLines={opened ? undefined : LINES_IN_LIST}
          />
        )}
        {post.dive && <DiveCardView card={post.dive} />}
        <Row top>
          <ReactionChips
            canAdd
            target={{type: 'post', id}}
            summary={post.reactions}
            style={styles.grow}
          />
          {!opened && (
            <Tappable
              aria-label={
                count > 0 ? t('feed.comments', {count}) : t('feed.comment')
              }
              onPress={open}
              style={styles.comments}>
              <Icon name="comment" size={20} />
              <Text variant="label" color="accent">
                {count > 0 ? format.number(count) : t('feed.comment')}
              </Text>
            </Tappable>
          )}
        </Row>
      </Stack>
    </View>
  );
});

const useStyles = themedStyles(({colors, space, touch}) => ({
  card: {borderBottomWidth: hairline, borderColor: colors.divider},
  byline: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  author: {
    flex: 1,
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  grow: {flex: 1},
  body: {paddingHorizontal: space.lg, paddingBottom: space.xs},
  belowMedia: {paddingTop: space.md},
  comments: {
    minHeight: touch,
    minWidth: touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
}));
