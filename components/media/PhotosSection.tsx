import {useTranslation} from 'react-i18next';
import {MAX_PHOTOS} from '../../models/dive';
import {Section, useDiveForm} from '../logbook/editor/Section';
import {MediaField} from './MediaField';

export function PhotosSection() {
  const {t} = useTranslation();
  const {values, setValues} = useDiveForm();
  const count = values.mediaIds.length;
  const change = (edit: (ids: string[]) => string[]) =>
    setValues(now => ({...now, mediaIds: edit(now.mediaIds)}));
  return (
    <Section
      title={t('media.photos')}
      icon="photo"
      fields={['mediaIds']}
      summary={[count > 0 && t('media.count', {count})]}>
      <MediaField
        ids={values.mediaIds}
        max={MAX_PHOTOS}
        onAdd={added => change(ids => [...ids, ...added])}
        onRemove={gone => change(ids => ids.filter(id => id !== gone))}
      />
    </Section>
  );
}
