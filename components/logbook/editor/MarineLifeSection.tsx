import {useTranslation} from 'react-i18next';
import {withName} from '../../../models/diveForm/buddies';
import {NameList} from './NameList';
import {Section, useDiveForm} from './Section';

export function MarineLifeSection() {
  const {t} = useTranslation();
  const {values, setValues, setFieldValue} = useDiveForm();
  const {marineLife} = values;
  return (
    <Section
      title={t('logbook.fields.marineLife')}
      icon="fish"
      fields={['marineLife']}
      summary={marineLife}>
      <NameList
        name="marineLife"
        typedName="typedSpecies"
        label={t('logbook.editor.addSpecies')}
        facet="species"
        onAdd={name =>
          setValues({
            ...values,
            marineLife: withName(marineLife, name),
            typedSpecies: '',
          })
        }
        onRemove={index =>
          setFieldValue(
            'marineLife',
            marineLife.filter((_, at) => at !== index),
          )
        }
      />
    </Section>
  );
}
