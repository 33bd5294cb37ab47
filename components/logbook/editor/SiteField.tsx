import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '../../../models/dive';
import {IconButton, Stack} from '../../generic';
import {TextField} from '../../generic/form';
import {SiteMatches, SitePicker} from '../../sites/SitePicker';
import {useDiveForm} from './Section';
import {Suggestions} from './Suggestions';

export function SiteField({isNew}: {isNew: boolean}) {
  const {t} = useTranslation();
  const {values, initialValues, setValues} = useDiveForm();
  const [typing, setTyping] = useState(false);
  const [browsing, setBrowsing] = useState(false);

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

  const pick = ({name, id}: {name: string; id?: string}) => {
    setSite(name, id);
    setTyping(false);
  };
  const typed = values.siteNameFree;

  return (
    <Stack gap="xs">
      <TextField
        name="siteNameFree"
        label={t('logbook.fields.site')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={name => {
          setSite(name);
          setTyping(name.trim().length > 1);
        }}
        trailing={
          <IconButton
            icon="pin"
            color={values.siteId ? 'accent' : 'muted'}
            label={t('sites.picker.title')}
            onPress={() => setBrowsing(true)}
          />
        }
      />
      <Suggestions
        facet="site"
        typed={values.siteNameFree}
        taken={[values.siteNameFree]}
        onPick={({value, dives}) => pick({name: value, id: dives[0]?.siteId})}
      />
      {typing && <SiteMatches typed={typed} onPick={pick} />}
      {browsing && (
        <SitePicker
          typed={values.siteId ? '' : typed}
          onPick={pick}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Stack>
  );
}
