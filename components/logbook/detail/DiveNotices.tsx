import {useTranslation} from 'react-i18next';
import type {Dive} from '../../../models/dive';
import {Refusal} from '../../../models/api/refusal';
import {
  dismissLostText,
  restoreLostText,
} from '../../../services/logbook/edits';
import {
  Button,
  Notice,
  Stack,
  attempt,
  describeError,
  useSyncState,
  useWorkspace,
} from '../../generic';

/** What sync has to say about a dive: a refusal, or text that another edit replaced. */
export function DiveNotices({dive}: {dive: Dive}) {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const dives = workspace.records.of('dive');
  const refusal =
    useSyncState('dive', dive.id) === 'refused' && dives.refusal(dive.id);
  if (!refusal && !dive.lostText?.length) {
    return null;
  }
  return (
    <Stack padded>
      {refusal && (
        <Notice
          tone="danger"
          title={t('logbook.sync.refusedTitle')}
          message={t('logbook.sync.refusedMessage', {
            reason: describeError(Refusal.from(refusal)),
          })}>
          <Button
            kind="plain"
            label={t('common.retry')}
            onPress={() => attempt(() => dives.retry(dive.id))}
          />
        </Notice>
      )}
      {dive.lostText?.map((lost, index) => (
        <Notice
          key={index}
          tone="warning"
          icon="undo"
          title={t(
            `logbook.lostText.${lost.field === 'siteNameFree' ? 'siteNameFree' : 'notes'}`,
          )}
          message={lost.text}>
          <Button
            kind="plain"
            label={t('logbook.lostText.dismiss')}
            onPress={() =>
              attempt(() => dismissLostText(workspace, dive, lost))
            }
          />
          <Button
            kind="plain"
            label={t('logbook.lostText.restore')}
            onPress={() =>
              attempt(() => restoreLostText(workspace, dive, lost))
            }
          />
        </Notice>
      ))}
    </Stack>
  );
}
