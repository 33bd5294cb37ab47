import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Stack, showError, useWorkspace} from '../generic';
import {PhotoGrid} from './PhotoGrid';
import {chooseAndKeep} from './picking';

interface Props {
  ids: string[];
  max: number;
  /** For a post, which also takes videos and owns its copies. */
  inDraft?: boolean;
  onAdd(ids: string[]): void;
  onRemove(id: string): void;
}

export function MediaField({ids, max, inDraft, onAdd, onRemove}: Props) {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const [busy, setBusy] = useState(false);
  const add = () => {
    setBusy(true);
    chooseAndKeep(workspace, {
      limit: max - ids.length,
      videos: inDraft,
      inDraft,
    })
      .then(onAdd, showError)
      .finally(() => setBusy(false));
  };
  return (
    <Stack>
      {ids.length > 0 && <PhotoGrid ids={ids} onRemove={onRemove} />}
      <Button
        kind="secondary"
        icon="photo"
        label={t(inDraft ? 'media.addAny' : 'media.addPhotos')}
        busy={busy}
        disabled={ids.length >= max}
        onPress={add}
      />
    </Stack>
  );
}
