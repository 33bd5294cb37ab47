import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {choiceFor} from '../../formats/plan';
import type {DuplicateChoice} from '../../models/dive/duplicates';
import type {ImportPreview} from '../../services/transfer/importer';
import {hairline, themedStyles} from '../../stylesheets';
import {SectionHeading, Stack, Text} from '../generic';
import {ChoiceSwitch, DuplicateChooser} from './DuplicateChooser';
import {FileReportList} from './FileReportList';

interface Props {
  preview: ImportPreview;
  onChoose(choice: DuplicateChoice, diveId?: string): void;
}

export function ImportPreviewList({preview, onChoose}: Props) {
  const {plan, choices, reports} = preview;
  const {t} = useTranslation();
  const styles = useStyles();
  const [conflicting, duplicates] = useMemo(() => {
    const all = plan.dives.filter(one => one.duplicate);
    const disagree = all.filter(one => one.duplicate!.conflicts.length);
    const agree = all.filter(one => !one.duplicate!.conflicts.length);
    return [disagree.length, [...disagree, ...agree]];
  }, [plan]);
  const made = new Set(duplicates.map(one => choiceFor(one, choices)));
  const counts = {
    new: t('transfer.import.new', {
      count: plan.dives.length - duplicates.length,
    }),
    duplicates: t('transfer.import.duplicates', {count: duplicates.length}),
  };
  const headline = conflicting
    ? t('transfer.import.countsConflicting', {...counts, count: conflicting})
    : t('transfer.import.counts', counts);

  const header = (
    <Stack padded gap="sm">
      <Text role="heading" variant="title" color="accent">
        {plan.dives.length ? headline : t('transfer.import.nothing')}
      </Text>
      {plan.dives.length > 0 && (
        <Text color="muted">{t('transfer.import.private')}</Text>
      )}
      {plan.newGear.length > 0 && (
        <Text color="muted">
          {t('transfer.import.newGear', {count: plan.newGear.length})}
        </Text>
      )}
      <FileReportList reports={{failed: reports.failed, read: []}} />
      {duplicates.length > 1 && (
        <>
          <SectionHeading title={t('transfer.import.forAll')} />
          <ChoiceSwitch
            label={t('transfer.import.forAll')}
            value={made.size === 1 ? [...made][0] : undefined}
            onChange={choice => onChoose(choice)}
          />
        </>
      )}
    </Stack>
  );
  return (
    <FlatList
      data={duplicates}
      extraData={choices}
      keyExtractor={({dive}) => dive.id}
      ListHeaderComponent={header}
      ListFooterComponent={
        reports.read.length > 0 ? (
          <Stack padded style={styles.row}>
            <SectionHeading title={t('transfer.import.files')} />
            <FileReportList reports={{failed: [], read: reports.read}} />
          </Stack>
        ) : null
      }
      renderItem={({item}) => (
        <Stack padded style={styles.row}>
          <DuplicateChooser
            kept={item.duplicate!.of}
            incoming={item.dive}
            value={choiceFor(item, choices)}
            onChange={choice => onChoose(choice, item.dive.id)}
          />
        </Stack>
      )}
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  row: {borderTopWidth: hairline, borderColor: colors.divider},
}));
