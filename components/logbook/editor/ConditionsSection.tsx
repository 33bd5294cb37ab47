import {useTranslation} from 'react-i18next';
import {CURRENTS, ENTRIES} from '../../../models/dive';
import {Row, useFormat} from '../../generic';
import {ChoiceField, NumberField} from '../../generic/form';
import {Section, useDiveForm} from './Section';

export function ConditionsSection() {
  const {t} = useTranslation();
  const {temperature, depth} = useFormat().units;
  const {waterTempC, visibilityM, entry} = useDiveForm().values;
  return (
    <Section
      title={t('logbook.editor.conditions')}
      icon="wave"
      fields={['waterTempC', 'visibilityM']}
      summary={[
        waterTempC && `${waterTempC} ${temperature.symbol}`,
        visibilityM && `${visibilityM} ${depth.symbol}`,
        entry && t(`logbook.entry.${entry}`),
      ]}>
      <Row top gap="md">
        <NumberField
          grow
          signed
          name="waterTempC"
          label={t('logbook.fields.waterTemp')}
          unit={temperature.symbol}
        />
        <NumberField
          grow
          name="visibilityM"
          label={t('logbook.fields.visibility')}
          unit={depth.symbol}
        />
      </Row>
      <ChoiceField
        optional
        name="current"
        label={t('logbook.fields.current')}
        options={CURRENTS.map(value => ({
          value,
          label: t(`logbook.current.${value}`),
        }))}
      />
      <ChoiceField
        optional
        name="entry"
        label={t('logbook.fields.entry')}
        options={ENTRIES.map(value => ({
          value,
          label: t(`logbook.entry.${value}`),
        }))}
      />
    </Section>
  );
}
