import {Linking} from 'react-native';
import type {MediaPicker} from '../../models/media';
import {pickMedia} from '../../platform/mediaPicker';
import {uploadsOf} from '../../services/media/uploads';
import {i18next} from '../../translation';
import {confirm, showError, showToast} from '../generic/overlays';
import type {Workspace} from '../../services/workspace';

type Options = Parameters<MediaPicker>[0];

/** Opens the picker. If access is denied, it offers the way to Settings. */
export async function chooseMedia(options: Options) {
  const {t} = i18next;
  const picked = await pickMedia(options);
  if (picked === 'denied') {
    const goes = await confirm({
      title: t('media.denied.title'),
      message: t('media.denied.message'),
      confirmLabel: t('media.denied.open'),
    });
    if (goes) {
      await Linking.openSettings();
    }
    return [];
  }
  if (picked.length > options.limit) {
    showToast(t('media.onlyFirst', {count: options.limit}));
  }
  return picked.slice(0, options.limit);
}

/** Picks, and gives the ids of the copies. One refused file does not cost the rest. */
export async function chooseAndKeep(
  workspace: Workspace,
  {inDraft, ...options}: Options & {inDraft?: boolean},
) {
  const ids: string[] = [];
  for (const picked of await chooseMedia(options)) {
    await uploadsOf(workspace)
      .keep(picked, {inDraft})
      .then(id => ids.push(id), showError);
  }
  return ids;
}
