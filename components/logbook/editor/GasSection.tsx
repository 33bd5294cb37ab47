import {useTranslation} from 'react-i18next';
import {parseDecimal} from '../../../models/decimal';
import {EMPTY_TANK, type TankValues} from '../../../models/diveForm/values';
import {mixOf} from '../../../models/logbook/gas';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  IconButton,
  Row,
  Stack,
  Text,
  useFormat,
} from '../../generic';
import {NumberField} from '../../generic/form';
import {Section, useDiveForm} from './Section';

const COMMON_MIXES = ['21', '32', '36'];
const MAX_TANKS = 20;

function useMixName() {
  const {t} = useTranslation();
  return ({o2Pct, hePct}: Pick<TankValues, 'o2Pct' | 'hePct'>) => {
    const mix = mixOf({
      o2Pct: parseDecimal(o2Pct) || undefined,
      hePct: parseDecimal(hePct),
    });
    return mix && t(`logbook.tank.${mix.kind}`, mix);
  };
}

function TankFields({tank, index}: {tank: TankValues; index: number}) {
  const {t} = useTranslation();
  const pressure = useFormat().units.pressure.symbol;
  const mixName = useMixName();
  const {values, setFieldValue} = useDiveForm();
  const path = `tanks.${index}`;
  const title = t('logbook.tank.title', {number: index + 1});
  return (
    <Card role="group" aria-label={title}>
      {values.tanks.length > 1 && (
        <Row>
          <Stack grow>
            <Text variant="strong">{title}</Text>
          </Stack>
          <IconButton
            icon="delete"
            label={t('common.removeItem', {name: title})}
            onPress={() =>
              setFieldValue(
                'tanks',
                values.tanks.filter((_, at) => at !== index),
              )
            }
          />
        </Row>
      )}
      <ChipRow>
        {COMMON_MIXES.map(o2Pct => {
          const mix = {o2Pct, hePct: ''};
          return (
            <Chip
              key={o2Pct}
              label={mixName(mix) ?? ''}
              selected={mixName(mix) === mixName(tank)}
              onPress={() => setFieldValue(path, {...tank, ...mix})}
            />
          );
        })}
      </ChipRow>
      <Row top>
        <NumberField
          grow
          name={`${path}.o2Pct`}
          label={t('logbook.tank.o2')}
          unit="%"
        />
        <NumberField
          grow
          name={`${path}.hePct`}
          label={t('logbook.tank.he')}
          unit="%"
        />
        <NumberField
          grow
          name={`${path}.volumeL`}
          label={t('logbook.tank.volume')}
          unit="L"
        />
      </Row>
      <Row top>
        <NumberField
          grow
          name={`${path}.startBar`}
          label={t('logbook.tank.start')}
          unit={pressure}
        />
        <NumberField
          grow
          name={`${path}.endBar`}
          label={t('logbook.tank.end')}
          unit={pressure}
        />
      </Row>
    </Card>
  );
}

export function GasSection() {
  const {t} = useTranslation();
  const mixName = useMixName();
  const {values, setFieldValue} = useDiveForm();
  return (
    <Section
      title={t('logbook.tank.heading')}
      icon="tank"
      fields={['tanks']}
      summary={values.tanks.map(mixName)}>
      {values.tanks.map((tank, index) => (
        <TankFields key={index} tank={tank} index={index} />
      ))}
      {values.tanks.length < MAX_TANKS && (
        <Button
          kind="plain"
          icon="add"
          label={t('logbook.tank.add')}
          onPress={() => setFieldValue('tanks', [...values.tanks, EMPTY_TANK])}
        />
      )}
    </Section>
  );
}
