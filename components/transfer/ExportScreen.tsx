import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SHARES_BY_DOWNLOAD} from '../../platform/files';
import {
  CannotWrite,
  ProfilesMissing,
  type ExportResult,
} from '../../services/transfer/exporter';
import {
  Button,
  Card,
  EmptyState,
  Icon,
  Notice,
  RecordsGate,
  Row,
  Screen,
  Stack,
  Text,
  attempt,
  describeError,
  useFormat,
  useRecords,
  useWorkspace,
} from '../generic';
import type {ScreenProps} from '../navigation';
import {selectedDiveIds} from './selection';
import {useExport} from './useExport';
import {Working} from './Working';

function Failure({error, onWithout}: {error: unknown; onWithout(): void}) {
  const {t} = useTranslation();
  return error instanceof ProfilesMissing ? (
    <Notice
      tone="warning"
      title={t('transfer.export.missing', {count: error.count})}
      message={t('transfer.export.missingDetail')}>
      <Button
        kind="plain"
        label={t('transfer.export.without')}
        onPress={onWithout}
      />
    </Notice>
  ) : (
    <Notice
      tone="danger"
      title={t('transfer.export.failed')}
      message={
        error instanceof CannotWrite
          ? t('transfer.export.diskFull')
          : describeError(error)
      }
    />
  );
}

function Contents() {
  const {t} = useTranslation();
  return (
    <Card gap="md">
      <Row top>
        <Icon name="check" color="success" />
        <Stack grow gap="xs">
          <Text>{t('transfer.export.included')}</Text>
          <Text variant="small" color="muted">
            {t('transfer.export.includedDetail')}
          </Text>
        </Stack>
      </Row>
      <Row top>
        <Icon name="photo" color="muted" />
        <Stack grow>
          <Text>{t('transfer.export.photos')}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

function Ready({result}: {result: ExportResult}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {file, bytes, diveCount, profilesLeftOut} = result;
  const size = t('transfer.export.size', {
    count: diveCount,
    kilobytes: format.number(Math.ceil(bytes / 1000)),
  });
  return (
    <>
      {result.mayLackRecentDives && (
        <Notice
          tone="warning"
          icon="offline"
          message={t('transfer.export.behind')}
        />
      )}
      {result.mayLackPositions && (
        <Notice tone="warning" message={t('transfer.export.noPositions')} />
      )}
      {profilesLeftOut > 0 && (
        <Notice
          tone="warning"
          message={t('transfer.export.leftOut', {count: profilesLeftOut})}
        />
      )}
      <EmptyState
        icon="check"
        title={t('transfer.export.ready')}
        message={`${file.name}\n${size}`}>
        <Button
          icon={SHARES_BY_DOWNLOAD ? 'download' : 'share'}
          label={t(
            `transfer.export.${SHARES_BY_DOWNLOAD ? 'download' : 'share'}`,
          )}
          onPress={() => attempt(file.share)}
        />
      </EmptyState>
    </>
  );
}

export function ExportScreen({route}: ScreenProps<'Export'>) {
  const {diveId, selection} = route.params ?? {};
  const {t} = useTranslation();
  const {records} = useWorkspace();
  const dives = useRecords('dive');
  const [diveIds] = useState(() =>
    diveId ? [diveId] : selectedDiveIds(selection),
  );
  const {state, start, cancel} = useExport(diveIds);
  const count =
    diveIds?.filter(id => records.of('dive').get(id)).length ?? dives.length;

  const content = () => {
    if (state.phase === 'working') {
      const title = t(`transfer.export.${state.step}`);
      return (
        <Working title={title} progress={state.progress} onCancel={cancel} />
      );
    }
    if (state.phase === 'ready') {
      return <Ready result={state.result} />;
    }
    return (
      <>
        <Text variant="heading">
          {t(diveIds ? 'transfer.export.some' : 'transfer.export.all')}
        </Text>
        <Text color="muted">{t('transfer.export.format')}</Text>
        <Contents />
        {!!state.error && (
          <Failure error={state.error} onWithout={() => start(true)} />
        )}
        <Button
          icon="share"
          label={t('transfer.export.start', {count})}
          onPress={() => start()}
        />
      </>
    );
  };
  return (
    <Screen title={t('transfer.export.title')} scroll padded>
      <RecordsGate>{content()}</RecordsGate>
    </Screen>
  );
}
