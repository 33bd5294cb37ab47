import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '../../../models/dive';
import {Stack} from '../../generic';
import {TextField} from '../../generic/form';
import {useDiveForm} from './Section';
import {Suggestions} from './Suggestions';

export function SiteField({isNew}: {isNew: boolean}) {
  const {t} = useTranslation();
  const {values, initialValues, setValues} = useDiveForm();

  const setSite = (siteNameFree: string, siteId?: string) => {
    // A new dive's position came with the site that is being replaced.
    const inherited =
      isNew &&
      values.lat === initialValues.lat &&
      values.lng === initialValues.lng;
    void setValues({
      ...values,
      siteNameFree,
      siteId,
      ...(inherited && {lat: '', lng: ''}),
    });
  };

  return (
    <Stack gap="xs">
      <TextField
        name="siteNameFree"
        label={t('logbook.fields.site')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setSite}
      />
      <Suggestions
        facet="site"
        typed={values.siteNameFree}
        taken={[values.siteNameFree]}
        onPick={({value, dives}) => setSite(value, dives[0]?.siteId)}
      />
    </Stack>
  );
}
