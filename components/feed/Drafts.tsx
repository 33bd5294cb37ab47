import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {draftsOf, type Draft} from '../../services/posts/drafts';
import {publisherOf} from '../../services/posts/publisher';
import {hairline, themedStyles} from '../../stylesheets';
import {
  Button,
  Notice,
  Row,
  Stack,
  Text,
  attempt,
  confirm,
  describeError,
  useWorkspace,
} from '../generic';
import {PhotoGrid} from '../media/PhotoGrid';
import {UploadProgress} from '../media/UploadStatus';
import {useAppNavigation} from '../navigation';

function DraftCard({draft}: {draft: Draft}) {
  const {id, caption, mediaIds, submitted} = draft;
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const publisher = publisherOf(workspace);
  const progress = useStore(publisher.state, state =>
    submitted ? state[id] : undefined,
  );
  const failed = progress?.phase === 'failed' && progress;

  async function discard() {
    const agreed = await confirm({
      title: t('feed.draft.discardTitle'),
      confirmLabel: t('feed.draft.discard'),
      danger: true,
    });
    return agreed && draftsOf(workspace).discard(id);
  }
  async function edit() {
    await draftsOf(workspace).save({...draft, submitted: false});
    navigation.push('Compose', {draftId: id});
  }

  return (
    <Stack gap="sm" style={styles.card}>
      <Text variant="label" color="accent">
        {t(submitted && !failed ? 'feed.draft.posting' : 'feed.draft.title')}
      </Text>
      {!!caption && <Text numberOfLines={2}>{caption}</Text>}
      {mediaIds.length > 0 && <PhotoGrid ids={mediaIds} />}
      {progress?.phase === 'sending' && mediaIds.length > 0 && (
        <UploadProgress ids={mediaIds} />
      )}
      {progress?.phase === 'waiting' && (
        <Notice icon="cloud" message={t('feed.draft.waiting')} />
      )}
      {failed && (
        <Notice
          tone="danger"
          title={t('feed.draft.failed')}
          message={describeError(failed.error)}
        />
      )}
      <Row wrap style={styles.actions}>
        <Button
          kind="plain"
          label={t('feed.draft.discard')}
          onPress={() => attempt(discard)}
        />
        {(failed || !submitted) && (
          <Button
            kind="plain"
            label={t('common.edit')}
            onPress={() => attempt(edit)}
          />
        )}
        {progress && progress.phase !== 'sending' && (
          <Button
            label={t('media.retry')}
            onPress={() => void publisher.retry(draft)}
          />
        )}
      </Row>
    </Stack>
  );
}

/** Posts that are not published yet: all, or those in one diver's or page's name. */
export function Drafts({by}: {by?: string}) {
  const workspace = useWorkspace();
  const {drafts = []} = useStore(draftsOf(workspace).state);
  return drafts
    .filter(({pageId = workspace.diverId}) => !by || pageId === by)
    .map(draft => <DraftCard key={draft.id} draft={draft} />);
}

const useStyles = themedStyles(({colors, space}) => ({
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: hairline,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  actions: {justifyContent: 'flex-end'},
}));
