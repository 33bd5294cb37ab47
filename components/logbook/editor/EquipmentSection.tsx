import {useTranslation} from 'react-i18next';
import {GearField} from '../../gear/GearField';
import {useFormat} from '../../generic';
import {NumberField} from '../../generic/form';
import {Section, useDiveForm} from './Section';

export function EquipmentSection() {
  const {t} = useTranslation();
  const unit = useFormat().units.weight.symbol;
  const {weightKg, gearIds} = useDiveForm().values;
  return (
    <Section
      title={t('logbook.editor.equipment')}
      icon="mask"
      fields={['weightKg', 'gearIds']}
      summary={[
        weightKg && `${weightKg} ${unit}`,
        gearIds.length > 0 && t('gear.items', {count: gearIds.length}),
      ]}>
      <NumberField
        name="weightKg"
        label={t('logbook.fields.weight')}
        unit={unit}
      />
      <GearField />
    </Section>
  );
}
