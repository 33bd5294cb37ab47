import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {NEW_DIVE_DRAFT, draftsOf} from '../../../services/logbook/drafts';
import {
  Button,
  Notice,
  OfflineBanner,
  attempt,
  describeError,
  useOnline,
  useWorkspace,
} from '../../generic';
import {useAppNavigation} from '../../navigation';

/** Says what is unsynced or refused; nothing while all is well. */
export function SyncNotice() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {records, sync} = useWorkspace();
  const online = useOnline();
  const {pending} = useStore(records.status);
  const error = useStore(sync.status, status => status.error);
  const waiting =
    pending > 0 ? t('logbook.sync.waiting', {count: pending}) : undefined;
  const refused = [...records.refusedIds].filter(id =>
    records.of('dive').get(id),
  );
  return (
    <>
      <OfflineBanner message={waiting ?? t('logbook.sync.offline')} />
      {online && !!error && !!waiting && (
        <Notice
          banner
          tone="warning"
          title={waiting}
          message={describeError(error)}>
          <Button
            kind="plain"
            label={t('logbook.sync.now')}
            onPress={() => attempt(() => sync.run())}
          />
        </Notice>
      )}
      {refused.length > 0 && (
        <Notice
          banner
          tone="danger"
          message={t('logbook.sync.refusedCount', {count: refused.length})}>
          <Button
            kind="plain"
            label={t('logbook.sync.show')}
            onPress={() => navigation.push('Dive', {id: refused[0] as string})}
          />
        </Notice>
      )}
    </>
  );
}

/** Leads back to a dive that was being typed when the app was closed. */
export function DraftNotice() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasDraft = useStore(
    draftsOf(useWorkspace()).state,
    ({drafts}) => !!drafts?.[NEW_DIVE_DRAFT],
  );
  return (
    hasDraft && (
      <Notice banner icon="edit" title={t('logbook.draft.title')}>
        <Button
          kind="plain"
          label={t('logbook.draft.resume')}
          onPress={() => navigation.navigate('DiveEditor')}
        />
      </Notice>
    )
  );
}
