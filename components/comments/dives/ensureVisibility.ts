import i18next from 'i18next';
import type {Dive} from '../../../models/dive';
import {isNarrower} from '../../../models/dive/shown';
import type {Workspace} from '../../../services/workspace';
import {confirm} from '../../generic';

/**
 * Asks before showing a dive more widely, and resolves to whether it is now
 * shown that widely. Online, the server has the change by then.
 */
export async function ensureVisibility(
  {records, sync}: Workspace,
  dive: Dive,
  visibility: 'buddies' | 'public',
) {
  const {t} = i18next;
  if (isNarrower(dive.visibility, visibility)) {
    const agreed = await confirm({
      title: t(`comments.visibility.widen.${visibility}`),
      message: `${t(`comments.visibility.hint.${visibility}`)} ${t('comments.visibility.previewNotice')}`,
      confirmLabel: t(`comments.visibility.confirm.${visibility}`),
    });
    if (!agreed) {
      return false;
    }
    await records.of('dive').update(dive.id, {visibility});
  }
  if (records.pendingIds.has(dive.id)) {
    await sync.run().catch(() => undefined);
  }
  return true;
}
