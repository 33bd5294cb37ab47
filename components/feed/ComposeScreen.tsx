import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {MAX_CAPTION_LENGTH, MAX_POST_MEDIA} from '../../models/api/posts';
import {blankDraft, draftsOf, type Draft} from '../../services/posts/drafts';
import {publisherOf} from '../../services/posts/publisher';
import {ensureVisibility} from '../comments/dives/ensureVisibility';
import {
  Button,
  ErrorState,
  Input,
  LoadingState,
  OfflineBanner,
  Screen,
  Stack,
  Text,
  attempt,
  showError,
  useFormat,
  useRecord,
  useWorkspace,
} from '../generic';
import {DiveRow} from '../logbook/list/DiveRow';
import {MediaField} from '../media/MediaField';
import {useAppNavigation, type ScreenProps} from '../navigation';
import {PostingAs} from './PostingAs';

function Composer({opened}: {opened: Draft}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const [draft, setDraft] = useState(opened);
  const [busy, setBusy] = useState(false);
  // Picked files arrive later, while the diver may go on typing.
  const latest = useRef(draft);
  const dive = useRecord('dive', draft.diveId);
  const isBlank = ({caption, mediaIds}: Draft) =>
    !caption.trim() && mediaIds.length === 0;
  const isTooLong = draft.caption.trim().length > MAX_CAPTION_LENGTH;

  /** Every change is stored, so leaving loses nothing. */
  function change(patch: Partial<Draft>) {
    const next = (latest.current = {...latest.current, ...patch});
    const drafts = draftsOf(workspace);
    setDraft(next);
    attempt(() =>
      isBlank(next) ? drafts.discard(next.id) : drafts.save(next),
    );
  }

  async function post() {
    if (!dive || (await ensureVisibility(workspace, dive, 'public'))) {
      await publisherOf(workspace).submit({
        ...latest.current,
        diveId: dive?.id,
      });
      navigation.goBack();
    }
  }
  const submit = () => {
    setBusy(true);
    post()
      .catch(showError)
      .finally(() => setBusy(false));
  };

  return (
    <Screen
      scroll
      padded
      closes
      title={t('feed.compose.title')}
      top={<OfflineBanner message={t('feed.draft.waiting')} />}
      footer={
        <Stack padded>
          <Button
            label={t('feed.compose.submit')}
            busy={busy}
            disabled={isTooLong || (isBlank(draft) && !dive)}
            onPress={submit}
          />
        </Stack>
      }>
      <PostingAs pageId={draft.pageId} />
      <Stack gap="xs">
        <Input
          multiline
          aria-label={t('feed.compose.caption')}
          placeholder={t('feed.compose.placeholder')}
          value={draft.caption}
          invalid={isTooLong}
          onChangeText={caption => change({caption})}
          style={styles.caption}
        />
        <Text
          variant="caption"
          color={isTooLong ? 'danger' : 'muted'}
          style={styles.counter}>
          {t('feed.compose.counter', {
            used: format.number(draft.caption.length),
            limit: format.number(MAX_CAPTION_LENGTH),
          })}
        </Text>
      </Stack>
      {dive && <DiveRow dive={dive} />}
      <MediaField
        inDraft
        ids={draft.mediaIds}
        max={MAX_POST_MEDIA}
        onAdd={added =>
          change({mediaIds: [...latest.current.mediaIds, ...added]})
        }
        onRemove={gone =>
          change({mediaIds: draft.mediaIds.filter(id => id !== gone)})
        }
      />
      <Text variant="small" color="muted">
        {t('feed.compose.limits')}
      </Text>
    </Screen>
  );
}

/** Takes up the draft that was left for the same page and dive, if there is one. */
export function ComposeScreen({route}: ScreenProps<'Compose'>) {
  const {pageId, diveId, draftId} = route.params ?? {};
  const {t} = useTranslation();
  const store = draftsOf(useWorkspace());
  const {drafts} = useStore(store.state);
  const [blank] = useState(() => blankDraft({pageId, diveId}));
  const [error, setError] = useState<unknown>();
  useEffect(() => void store.all().catch(setError), [store]);

  if (!drafts) {
    return (
      <Screen closes title={t('feed.compose.title')}>
        {error ? <ErrorState error={error} /> : <LoadingState />}
      </Screen>
    );
  }
  const left = drafts.find(
    draft =>
      !draft.submitted &&
      (draftId
        ? draft.id === draftId
        : draft.pageId === pageId && draft.diveId === diveId),
  );
  return <Composer opened={left ?? blank} />;
}

const styles = StyleSheet.create({
  caption: {minHeight: 120, textAlignVertical: 'top'},
  counter: {textAlign: 'right'},
});
