import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {pickFiles} from '../../platform/files';
import {importerOf, type ImportCounts} from '../../services/transfer/importer';
import {
  Button,
  EmptyState,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
  attempt,
  describeError,
  useWorkspace,
} from '../generic';
import {useAppNavigation} from '../navigation';
import {FileReportList} from './FileReportList';
import {ImportPreviewList} from './ImportPreviewList';
import {Working} from './Working';

function Totals({counts}: {counts: ImportCounts}) {
  const {t} = useTranslation();
  const {added, merged, skipped, gear} = counts;
  return (
    <Stack gap="xs">
      <Text variant="heading">{t('transfer.import.done')}</Text>
      <Text>{t('transfer.import.added', {count: added})}</Text>
      {merged > 0 && (
        <Text>{t('transfer.import.merged', {count: merged})}</Text>
      )}
      {skipped > 0 && (
        <Text>{t('transfer.import.skipped', {count: skipped})}</Text>
      )}
      {gear > 0 && <Text>{t('transfer.import.gearAdded', {count: gear})}</Text>}
    </Stack>
  );
}

export function ImportScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const importer = importerOf(useWorkspace());
  const state = useStore(importer.state);
  useEffect(() => () => importer.reset(), [importer]);
  const title = t('transfer.import.title');
  const reset = () => importer.reset();
  const confirm = () => attempt(() => importer.confirm());
  const choose = () =>
    attempt(async () => {
      const picked = await pickFiles();
      await (picked && importer.read(picked));
    });

  switch (state.phase) {
    case 'idle':
      return (
        <Screen title={title} scroll padded>
          {!!state.error && (
            <Notice tone="danger" message={describeError(state.error)} />
          )}
          <EmptyState
            icon="download"
            title={t('transfer.import.intro')}
            message={t('transfer.import.formats')}>
            <Button label={t('transfer.import.choose')} onPress={choose} />
          </EmptyState>
        </Screen>
      );
    case 'reading':
    case 'saving':
      return (
        <Screen title={title} scroll>
          <Working
            title={t(`transfer.import.${state.phase}`)}
            progress={state.progress}
            onCancel={state.phase === 'reading' ? reset : undefined}
          />
        </Screen>
      );
    case 'preview': {
      const {dives, newGear} = state.plan;
      const footer = (
        <Row padded>
          <Button kind="plain" label={t('common.cancel')} onPress={reset} />
          <Stack grow>
            {dives.length + newGear.length > 0 ? (
              <Button label={t('transfer.import.confirm')} onPress={confirm} />
            ) : (
              <Button
                label={t('transfer.import.chooseOther')}
                onPress={choose}
              />
            )}
          </Stack>
        </Row>
      );
      return (
        <Screen title={title} footer={footer}>
          <ImportPreviewList
            preview={state}
            onChoose={(choice, diveId) => importer.choose(choice, diveId)}
          />
        </Screen>
      );
    }
    case 'interrupted':
      return (
        <Screen title={title} scroll>
          <EmptyState
            icon="warning"
            title={t('transfer.import.interrupted')}
            message={t('transfer.import.interruptedDetail', {
              saved: state.saved,
              total: state.total,
            })}>
            <Button label={t('transfer.import.resume')} onPress={confirm} />
          </EmptyState>
        </Screen>
      );
    case 'done':
      return (
        <Screen
          title={title}
          scroll
          padded
          footer={
            <Stack padded>
              <Button
                label={t('common.done')}
                onPress={() => navigation.popToTop()}
              />
            </Stack>
          }>
          <Totals counts={state.counts} />
          <FileReportList reports={state.reports} />
          <Button
            kind="secondary"
            label={t('transfer.import.more')}
            onPress={choose}
          />
        </Screen>
      );
  }
}
