import {useTranslation} from 'react-i18next';
import type {Dive} from '../../../models/dive';
import {
  dismissLostText,
  restoreLostText,
} from '../../../services/logbook/edits';
import {
  Button,
  Notice,
  Stack,
  attempt,
  useSyncState,
  useWorkspace,
} from '../../generic';
import {RefusalNotice} from '../../generic/RefusalNotice';

/** What sync has to say about a dive: a refusal, or text that another edit replaced. */
export function DiveNotices({dive}: {dive: Dive}) {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const refused = useSyncState('dive', dive.id) === 'refused';
  if (!refused && !dive.lostText?.length) {
    return null;
  }
  return (
    <Stack padded>
      <RefusalNotice type="dive" id={dive.id} />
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
