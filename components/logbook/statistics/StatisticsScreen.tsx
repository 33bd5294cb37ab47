import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {durationSeconds, type Dive} from '../../../models/dive';
import {
  statisticsOf,
  type Statistics,
} from '../../../models/logbook/statistics';
import {
  EmptyState,
  LabelValue,
  ListRow,
  RecordsGate,
  Screen,
  SectionHeading,
  Stack,
  Text,
  ValueGrid,
  useFormat,
} from '../../generic';
import {useAppNavigation} from '../../navigation';
import {TotalsBand} from '../Figures';
import {useDives} from '../useDives';
import {BarChart} from './BarChart';

const keysOf = <Value extends object>(value: Value) =>
  Object.keys(value) as (keyof Value)[];

function Records({records}: Pick<Statistics, 'records'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const water = (dive: Dive) => format.temperature(dive.waterTempC ?? 0);
  const valueOf = {
    deepest: (dive: Dive) => format.depth(dive.maxDepthM),
    longest: (dive: Dive) => format.minutes(durationSeconds(dive)),
    coldest: water,
    warmest: water,
  };
  return keysOf(records).map(name => {
    const dive = records[name];
    return (
      dive && (
        <ListRow
          key={name}
          title={t(`logbook.statistics.${name}`)}
          subtitle={`${dive.siteNameFree ?? t('logbook.unnamedSite')} · ${format.date(dive.startAt)}`}
          trailing={<Text variant="strong">{valueOf[name](dive)}</Text>}
          onPress={() => navigation.push('Dive', {id: dive.id})}
        />
      )
    );
  });
}

function Charts({charts}: Pick<Statistics, 'charts'>) {
  const {t} = useTranslation();
  const format = useFormat();
  // 1 January 2024 was a Monday.
  const dayOf2024 = (month: number, day: number) =>
    `2024-${String(month).padStart(2, '0')}-0${day}`;
  const labels: Partial<
    Record<keyof typeof charts, (value: number) => string>
  > = {
    weekday: weekday => format.weekday(dayOf2024(1, weekday + 1)),
    month: month => format.month(dayOf2024(month, 1)),
  };
  return keysOf(charts).map(name => (
    <BarChart
      key={name}
      title={t(`logbook.statistics.${name}`, {unit: format.units.depth.symbol})}
      bars={charts[name]}
      labelOf={labels[name] ?? String}
    />
  ));
}

function StatisticsBody() {
  const {t} = useTranslation();
  const format = useFormat();
  const {dives} = useDives();
  const statistics = useMemo(
    () => statisticsOf(dives, format.system),
    [dives, format.system],
  );
  if (dives.length === 0) {
    return (
      <EmptyState
        icon="statistics"
        title={t('logbook.empty.title')}
        message={t('logbook.statistics.empty')}
      />
    );
  }
  return (
    <>
      <TotalsBand totals={statistics.totals} />
      <Stack padded>
        <ValueGrid>
          <LabelValue
            label={t('logbook.statistics.averageDepth')}
            value={format.depth(statistics.averageMaxDepthM)}
          />
          <LabelValue
            label={t('logbook.statistics.averageDuration')}
            value={format.minutes(statistics.averageDurationSec)}
          />
        </ValueGrid>
        <SectionHeading title={t('logbook.statistics.records')} />
      </Stack>
      <Records records={statistics.records} />
      <Stack padded gap="xl">
        <Charts charts={statistics.charts} />
      </Stack>
    </>
  );
}

export function StatisticsScreen() {
  const {t} = useTranslation();
  return (
    <Screen scroll title={t('logbook.statistics.title')}>
      <RecordsGate>
        <StatisticsBody />
      </RecordsGate>
    </Screen>
  );
}
