import {useTranslation} from 'react-i18next';
import {Refusal} from '../../models/api/refusal';
import type {RecordTypeName} from '../../models/sync/recordTypes';
import {Button} from './Button';
import {describeError} from './describeError';
import {Notice} from './Notice';
import {attempt} from './overlays';
import {useSyncState, useWorkspace} from './workspace';

/** Says why the server refused a record, and offers to send it again. */
export function RefusalNotice({type, id}: {type: RecordTypeName; id: string}) {
  const {t} = useTranslation();
  const records = useWorkspace().records.of(type);
  const refusal = useSyncState(type, id) === 'refused' && records.refusal(id);
  if (!refusal) {
    return null;
  }
  const reason = describeError(Refusal.from(refusal));
  return (
    <Notice
      tone="danger"
      title={t('logbook.sync.refusedTitle')}
      message={t('logbook.sync.refusedMessage', {reason})}>
      <Button
        kind="plain"
        label={t('common.retry')}
        onPress={() => attempt(() => records.retry(id))}
      />
    </Notice>
  );
}
