import {useTranslation} from 'react-i18next';
import {Field, TextField} from '../../generic/form';
import {StarPicker} from '../Stars';
import {Section, useDiveForm} from './Section';

export function NotesSection() {
  const {t} = useTranslation();
  const {values, setFieldValue} = useDiveForm();
  const {notes, rating} = values;
  return (
    <Section
      title={t('logbook.editor.memories')}
      icon="edit"
      fields={['notes']}
      summary={[
        rating !== undefined && t('logbook.stars', {count: rating}),
        notes,
      ]}>
      <TextField multiline name="notes" label={t('logbook.fields.notes')} />
      <Field label={t('logbook.fields.rating')}>
        <StarPicker
          rating={rating}
          onChange={next => setFieldValue('rating', next)}
        />
      </Field>
    </Section>
  );
}
