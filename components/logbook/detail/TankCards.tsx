import {useTranslation} from 'react-i18next';
import type {Tank} from '../../../models/dive/tank';
import {tanksOf} from '../../../models/dive/merge';
import {mixOf, usedBar} from '../../../models/logbook/gas';
import {
  Card,
  Icon,
  ProgressBar,
  Row,
  SectionHeading,
  Stack,
  Text,
  useFormat,
} from '../../generic';
import type {ShownDive} from './DiveBody';

function TankCard({tank, number}: {tank: Tank; number: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {volumeL, startBar, endBar} = tank;
  const mix = mixOf(tank);
  const used = usedBar(tank);
  const title = [
    mix
      ? t(`logbook.tank.${mix.kind}`, mix)
      : t('logbook.tank.title', {number}),
    volumeL && t('logbook.tank.litres', {volume: format.number(volumeL, 1)}),
  ];
  const pressures = [startBar, endBar].map(bar =>
    bar === undefined ? '?' : format.pressure(bar),
  );
  const usedText = t('logbook.tank.used', {
    pressure: format.pressure(used ?? 0),
  });
  return (
    <Card>
      <Row>
        <Icon name="tank" size={32} />
        <Stack grow gap="xs">
          <Text variant="strong">{title.filter(Boolean).join(' · ')}</Text>
          {(startBar ?? endBar) !== undefined && (
            <Text variant="small" color="muted">
              {pressures.join(' → ')}
            </Text>
          )}
        </Stack>
        {used !== undefined && <Text variant="small">{usedText}</Text>}
      </Row>
      {used !== undefined && !!startBar && (
        <ProgressBar value={1 - used / startBar} label={usedText} />
      )}
    </Card>
  );
}

export function TankCards({dive}: {dive: ShownDive}) {
  const {t} = useTranslation();
  const tanks = tanksOf(dive);
  if (tanks.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      <SectionHeading title={t('logbook.tank.heading')} />
      {tanks.map((tank, index) => (
        <TankCard key={index} tank={tank} number={index + 1} />
      ))}
    </Stack>
  );
}
