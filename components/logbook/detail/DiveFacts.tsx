import {useTranslation} from 'react-i18next';
import {durationSeconds} from '../../../models/dive';
import type {Sample} from '../../../models/dive/profile';
import {surfaceGasRate} from '../../../models/logbook/gas';
import {SECOND, wallClockFromMs, wallClockMs} from '../../../models/time';
import {LabelValue, Pill, Row, ValueGrid, useFormat} from '../../generic';
import type {ShownDive} from './DiveBody';

interface Props {
  dive: ShownDive;
  samples?: readonly Sample[];
  surfaceIntervalSec?: number;
}

/** Formats a value that is known; zero is one. */
const known = (value: number | undefined, format: (value: number) => string) =>
  value === undefined ? undefined : format(value);

export function DiveFacts({dive, samples, surfaceIntervalSec}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {lat, lng, importSource = 'manual', marineLife = []} = dive;
  const endAt = wallClockFromMs(
    wallClockMs(dive.startAt) + durationSeconds(dive) * SECOND,
  );
  const facts = {
    timeInOut: `${format.time(dive.startAt)} – ${format.time(endAt)}`,
    surfaceInterval: known(surfaceIntervalSec, format.duration),
    avgDepth: known(dive.avgDepthM, format.depth),
    visibility: known(dive.visibilityM, format.depth),
    current: dive.current && t(`logbook.current.${dive.current}`),
    entry: dive.entry && t(`logbook.entry.${dive.entry}`),
    weight: known(dive.weightKg, format.weight),
    gasRate: known(surfaceGasRate(dive, samples), format.gasRate),
    position:
      lat !== undefined && lng !== undefined && format.coordinates(lat, lng),
    source: importSource !== 'manual' && t(`logbook.source.${importSource}`),
  };
  return (
    <ValueGrid>
      {(Object.keys(facts) as (keyof typeof facts)[]).map(fact => (
        <LabelValue
          key={fact}
          label={t(`logbook.fields.${fact}`)}
          value={facts[fact]}
        />
      ))}
      <LabelValue
        wide
        label={t('logbook.fields.buddies')}
        value={dive.buddyNames?.join(', ')}
      />
      <LabelValue
        wide
        label={t('logbook.fields.marineLife')}
        value={
          marineLife.length > 0 && (
            <Row wrap gap="xs">
              {marineLife.map((species, index) => (
                <Pill key={index} label={species} />
              ))}
            </Row>
          )
        }
      />
      <LabelValue wide label={t('logbook.fields.notes')} value={dive.notes} />
    </ValueGrid>
  );
}
