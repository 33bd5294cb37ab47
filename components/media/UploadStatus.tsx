import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {recordMediaOf} from '../../services/media/recordMedia';
import {uploadsOf} from '../../services/media/uploads';
import {
  Button,
  Notice,
  ProgressBar,
  Stack,
  Text,
  attempt,
  describeError,
  useWorkspace,
} from '../generic';

/** How the photos of a dive or a card are getting on; nothing once they are up. */
export function UploadStatus({ids}: {ids: readonly string[]}) {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const {byId} = useStore(uploadsOf(workspace).state);
  const unsent = ids
    .flatMap(id => byId[id] ?? [])
    .filter(({phase}) => phase !== 'sent');
  const failed = unsent.find(({phase}) => phase === 'failed');
  const count = unsent.length;

  if (unsent.some(({phase}) => phase === 'sending')) {
    return <UploadProgress ids={ids} />;
  }
  if (failed) {
    return (
      <Notice
        tone="danger"
        title={t('media.failed')}
        message={describeError(failed.error)}>
        <Button
          kind="plain"
          label={t('media.retry')}
          onPress={() => attempt(recordMediaOf(workspace).retry)}
        />
      </Notice>
    );
  }
  return (
    count > 0 && <Notice icon="cloud" message={t('media.waiting', {count})} />
  );
}

export function UploadProgress({ids}: {ids: readonly string[]}) {
  const {t} = useTranslation();
  const done = useStore(uploadsOf(useWorkspace()).state, ({byId}) =>
    ids.reduce((sum, id) => sum + (byId[id]?.progress ?? 1), 0),
  );
  return (
    <Stack gap="xs">
      <Text variant="small" color="muted">
        {t('media.uploading')}
      </Text>
      <ProgressBar label={t('media.uploading')} value={done / ids.length} />
    </Stack>
  );
}
