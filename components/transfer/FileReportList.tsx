import {useTranslation} from 'react-i18next';
import {LIMITS, MEGABYTE} from '../../formats/limits';
import type {FileReports} from '../../services/transfer/importer';
import type {transfer} from '../../translation/en/transfer';
import {Card, Notice, Stack, Text, useFormat} from '../generic';

const SKIPPED_SHOWN = 20;

type Field = keyof typeof transfer.fields;

function ReadFile({report}: {report: FileReports['read'][number]}) {
  const {t} = useTranslation();
  const {name, diveCount, skipped, dropped, notKept} = report;
  const lines: string[] = [
    ...skipped.slice(0, SKIPPED_SHOWN).map(({position, label, reason}) =>
      t(label ? 'transfer.file.skippedLabelled' : 'transfer.file.skippedDive', {
        position,
        label: label?.replace(/(\d)T(\d)/, '$1 $2') ?? '',
        reason: t(`transfer.skipReasons.${reason}`),
      }),
    ),
    skipped.length > SKIPPED_SHOWN
      ? t('transfer.file.moreSkipped', {count: skipped.length - SKIPPED_SHOWN})
      : '',
    ...Object.entries(dropped).map(([field, count]) =>
      t('transfer.file.dropped', {
        field: t(`transfer.fields.${field as Field}`),
        count,
      }),
    ),
  ];
  const extras = [...notKept].map(extra => t(`transfer.extras.${extra}`));
  return (
    <Card gap="xs">
      <Text variant="strong">{name}</Text>
      <Text variant="small">{t('transfer.dives', {count: diveCount})}</Text>
      {lines.filter(Boolean).map(line => (
        <Text key={line} variant="small" color="warning">
          {line}
        </Text>
      ))}
      {extras.length > 0 && (
        <Text variant="small" color="muted">
          {t('transfer.file.notKept', {list: extras.join(', ')})}
        </Text>
      )}
    </Card>
  );
}

/** Each chosen file: why it failed, or what it gave and what was left out. */
export function FileReportList({reports}: {reports: FileReports}) {
  const {t} = useTranslation();
  const {number} = useFormat();
  const limits = {
    nesting: LIMITS.nesting,
    dives: number(LIMITS.dives),
    samples: number(LIMITS.samplesPerDive),
    members: number(LIMITS.zipMembers),
    fileMb: number(LIMITS.fileBytes / MEGABYTE),
    recordMb: number(LIMITS.recordLength / MEGABYTE),
    zipMb: number(LIMITS.zipBytes / MEGABYTE),
    unzippedMb: number(LIMITS.unzippedBytes / MEGABYTE),
  };
  return (
    <Stack gap="sm">
      {reports.failed.map(({name, failure}, i) => (
        <Notice
          key={i}
          tone="danger"
          title={t('transfer.file.failed', {name})}
          message={t(`transfer.failures.${failure.code}`, limits)}
        />
      ))}
      {reports.read.map((report, i) => (
        <ReadFile key={i} report={report} />
      ))}
    </Stack>
  );
}
