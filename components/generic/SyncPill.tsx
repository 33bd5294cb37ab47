import {useTranslation} from 'react-i18next';
import type {RecordTypeName} from '../../models/sync/recordTypes';
import {Pill} from './Pill';
import {useSyncState} from './workspace';

/** Marks a record that the server does not have yet, or has refused. */
export function SyncPill({type, id}: {type: RecordTypeName; id: string}) {
  const {t} = useTranslation();
  const state = useSyncState(type, id);
  if (state === 'synced') {
    return null;
  }
  return (
    <Pill
      tone={state === 'pending' ? 'neutral' : 'danger'}
      icon={state === 'pending' ? 'cloud' : 'warning'}
      label={t(`logbook.sync.${state}`)}
    />
  );
}
