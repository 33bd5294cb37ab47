import {memo, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {isUnsent, type CommentRow} from '../../models/comments/rows';
import type {Sample} from '../../models/dive/profile';
import {themedStyles} from '../../stylesheets';
import {RichText} from '../compose';
import {
  Avatar,
  Chip,
  IconButton,
  Row,
  Tappable,
  Text,
  useFormat,
  useOnline,
} from '../generic';
import {useAppNavigation} from '../navigation';
import {Reactable, ReactionChips, openReactionMenu} from '../reactions';
import {RefusedComment} from './RefusedComment';
import {useCommentActions, type Rights} from './useCommentActions';
import {useMomentLabel} from './useMomentLabel';
import type {ThreadControls} from './useThread';

interface Props extends Omit<CommentRow, 'kind'>, Rights {
  controls: ThreadControls;
  samples?: readonly Sample[];
}

function Status({comment, queued}: Pick<Props, 'comment' | 'queued'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const written = [
    format.relative(comment.createdAt),
    comment.content?.edited && t('comments.edited'),
  ];
  return (
    <Text variant="caption" color="muted">
      {queued && !queued.refusal
        ? t(online ? 'comments.sending' : 'comments.waiting')
        : written.filter(Boolean).join(' · ')}
    </Text>
  );
}

/** Scrolls to the comment when it is asked for, which may be before it is drawn. */
function useSought({focus, scrollTo}: ThreadControls, id: string) {
  const view = useRef<View>(null);
  const isSought = useStore(focus, state => state.soughtId === id);
  useEffect(() => {
    if (isSought) {
      const frame = requestAnimationFrame(() => {
        scrollTo(view.current);
        focus.setState({soughtId: undefined});
      });
      return () => cancelAnimationFrame(frame);
    }
  }, [isSought, focus, scrollTo]);
  return view;
}

export const CommentItem = memo((props: Props) => {
  const {controls, comment, queued, samples} = props;
  const {id, content, parentId, reactions: summary} = comment;
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const momentLabel = useMomentLabel(samples);
  const view = useSought(controls, id);
  const isHighlighted = useStore(
    controls.focus,
    state => state.highlightedId === id,
  );
  const {reply, actions} = useCommentActions(controls, props, props);

  if (!content) {
    return (
      <Text variant="small" color="muted" style={styles.placeholder}>
        {t('comments.placeholder')}
      </Text>
    );
  }
  const {author, text, tSec} = content;
  const name = author.displayName;
  const target = {type: 'comment', id} as const;
  const unsent = isUnsent(comment);
  const showOnChart = () => {
    controls.focus.setState({highlightedId: id});
    controls.scrollTo();
  };

  return (
    <View
      ref={view}
      role="article"
      aria-label={t('comments.by', {name})}
      aria-selected={isHighlighted}
      style={[
        styles.item,
        !!parentId && styles.reply,
        isHighlighted && styles.highlighted,
      ]}>
      <Tappable
        aria-label={t('comments.openAuthor', {name})}
        style={styles.avatar}
        onPress={() => navigation.push('Diver', {id: author.id})}>
        <Avatar
          name={name}
          mediaId={author.avatarMediaId}
          size={parentId ? 28 : 36}
        />
      </Tappable>
      <View style={styles.body}>
        <Reactable
          target={target}
          summary={summary}
          actions={actions}
          disabled={unsent}
          label={`${name}: ${text}`}>
          <Row wrap style={styles.heading}>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Status comment={comment} queued={queued} />
          </Row>
          <RichText text={text} />
        </Reactable>
        {queued?.refusal ? (
          <RefusedComment item={queued} />
        ) : (
          <Row wrap style={styles.heading}>
            {tSec !== null && (
              <Chip
                icon="pin"
                label={momentLabel(tSec)}
                selected={isHighlighted}
                onPress={showOnChart}
              />
            )}
            {reply && (
              <Tappable
                aria-label={t('comments.replyTo', {name})}
                style={styles.link}
                onPress={reply}>
                <Text variant="label" color="accent">
                  {t('comments.reply')}
                </Text>
              </Tappable>
            )}
            {!unsent && <ReactionChips target={target} summary={summary} />}
          </Row>
        )}
      </View>
      <IconButton
        icon="more"
        size={18}
        color="muted"
        label={t('comments.actionsFor', {name})}
        onPress={() =>
          openReactionMenu({
            target: unsent ? undefined : target,
            summary,
            actions,
          })
        }
      />
    </View>
  );
});

export const REPLY_INDENT = 48;

const useStyles = themedStyles(({colors, space, touch}) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  reply: {paddingLeft: REPLY_INDENT},
  highlighted: {backgroundColor: colors.tint},
  avatar: {
    width: touch,
    height: touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: {flex: 1, paddingLeft: space.xs, paddingTop: space.xs},
  heading: {rowGap: 0},
  name: {flexShrink: 1},
  link: {minHeight: touch, minWidth: touch, justifyContent: 'center'},
  placeholder: {
    fontStyle: 'italic',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
