import {useTranslation} from 'react-i18next';
import {Row, Text} from '../../generic';
import {NumberField} from '../../generic/form';
import {Section, useDiveForm} from './Section';

export function PositionSection() {
  const {t} = useTranslation();
  const {lat, lng} = useDiveForm().values;
  return (
    <Section
      title={t('logbook.fields.position')}
      icon="locate"
      fields={['lat', 'lng']}
      summary={[lat, lng]}>
      <Row top gap="md">
        <NumberField grow signed name="lat" label={t('logbook.fields.lat')} />
        <NumberField grow signed name="lng" label={t('logbook.fields.lng')} />
      </Row>
      <Text variant="small" color="muted">
        {t('logbook.editor.positionHint')}
      </Text>
    </Section>
  );
}
