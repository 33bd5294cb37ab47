import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {useStore} from 'zustand';
import {searchDivers} from '../../models/api/people';
import {MAX_COMMENT_LENGTH, threadIdOf} from '../../models/comments';
import type {Sample} from '../../models/dive/profile';
import {themedStyles} from '../../stylesheets';
import {Composer} from '../compose';
import {Chip, ChipRow, IconButton, useWorkspace} from '../generic';
import {ProfileViewer} from '../logbook/profile/ProfileViewer';
import {useMomentLabel} from './useMomentLabel';
import type {ThreadView} from './useThread';

interface Props {
  thread: ThreadView;
  /** With a profile, a comment can be pinned to one of its moments. */
  samples?: readonly Sample[];
  closed?: boolean;
}

/** For a screen's `footer`. */
export function CommentComposer({
  thread,
  samples,
  closed = thread.query.data?.closed,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {api, diverId} = useWorkspace();
  const {target, focus, queue} = thread.controls;
  const answering = useStore(focus, state => state.answering);
  const pinSec = useStore(focus, state => state.pinSec);
  const [isPicking, setPicking] = useState(false);
  const momentLabel = useMomentLabel(samples);
  const comments = thread.query.data?.comments;
  const people = useMemo(() => {
    const authors =
      comments?.flatMap(({content}) => content?.author ?? []) ?? [];
    return [
      ...new Map(authors.map(author => [author.id, author])).values(),
    ].filter(({id}) => id !== diverId);
  }, [comments, diverId]);

  if (closed || thread.isGone) {
    return null;
  }
  const isEdit = answering?.kind === 'edit';
  const answered = answering?.comment;

  async function send(text: string) {
    if (answered && isEdit) {
      await queue.add({action: 'edit', target, id: answered.id, text});
      focus.setState({answering: undefined});
    } else {
      const id = uuid();
      const parentId = answered && (answered.parentId ?? answered.id);
      await queue.add(
        {
          action: 'add',
          target,
          id,
          text,
          tSec: pinSec,
          replyToId: answered?.id,
          parentId,
        },
        id,
      );
      focus.setState({
        answering: undefined,
        pinSec: undefined,
        highlightedId: undefined,
        soughtId: id,
      });
    }
  }

  const context = answering && {
    id: answering.comment.id,
    kind: answering.kind,
    title: isEdit
      ? t('comments.editing')
      : t('comments.replyingTo', {
          name: answered?.content?.author.displayName ?? '',
        }),
    text: answered?.content?.text ?? '',
    onCancel: () => focus.setState({answering: undefined}),
  };
  const canPin = !!samples?.length && !isEdit;

  return (
    <>
      {canPin && pinSec !== undefined && (
        <ChipRow style={styles.pin}>
          <Chip
            selected
            icon="pin"
            trailingIcon="close"
            label={momentLabel(pinSec)}
            accessibilityHint={t('comments.pin.remove')}
            onPress={() => focus.setState({pinSec: undefined})}
          />
        </ChipRow>
      )}
      <Composer
        draftKey={`thread:${threadIdOf(target)}`}
        label={t('comments.add')}
        maxLength={MAX_COMMENT_LENGTH}
        context={context}
        people={people}
        findPeople={async query =>
          (await api.call(searchDivers, {query})).divers
        }
        onSend={send}
        leading={
          canPin && (
            <IconButton
              icon="pin"
              label={t('comments.pin.open')}
              onPress={() => setPicking(true)}
            />
          )
        }
      />
      {isPicking && samples && (
        <ProfileViewer
          samples={samples}
          pickMoment={{
            label: t('comments.pin.pick'),
            onPick: tSec => focus.setState({pinSec: Math.floor(tSec)}),
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  pin: {paddingHorizontal: space.md, backgroundColor: colors.surface},
}));
