import {useTranslation} from 'react-i18next';
import {Row, Stack, useFormat} from '../../generic';
import {DateField, NumberField} from '../../generic/form';
import {SiteField} from './SiteField';

export function EssentialsSection({isNew}: {isNew: boolean}) {
  const {t} = useTranslation();
  const depthUnit = useFormat().units.depth.symbol;
  return (
    <Stack padded gap="lg">
      <SiteField isNew={isNew} />
      <Row top gap="md">
        <NumberField
          grow
          name="maxDepthM"
          label={t('logbook.fields.maxDepth')}
          unit={depthUnit}
        />
        <NumberField
          grow
          name="durationMin"
          label={t('logbook.fields.duration')}
          unit={t('logbook.editor.minutes')}
        />
      </Row>
      <Row top gap="md">
        <DateField grow name="date" label={t('logbook.fields.date')} />
        <DateField
          grow
          name="time"
          mode="time"
          label={t('logbook.fields.time')}
        />
      </Row>
      <Row top gap="md">
        <NumberField
          grow
          name="avgDepthM"
          label={t('logbook.fields.avgDepth')}
          unit={depthUnit}
        />
        <NumberField
          grow
          name="diveNumber"
          label={t('logbook.fields.diveNumber')}
          keyboardType="number-pad"
        />
      </Row>
    </Stack>
  );
}
