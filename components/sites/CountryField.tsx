import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CountryPicker,
  Icon,
  InputFrame,
  Tappable,
  Text,
  useCountryName,
} from '../generic';
import {Field, useFormField} from '../generic/form';
import {themedStyles} from '../../stylesheets';

export function CountryField() {
  const {t} = useTranslation();
  const styles = useStyles();
  const countryName = useCountryName();
  const {value, error, set} = useFormField<string>('country');
  const [picking, setPicking] = useState(false);
  const label = t('sites.country.label');
  const shown = value ? countryName(value) : t('common.choose');
  return (
    <Field label={label} error={error}>
      <InputFrame invalid={!!error}>
        <Tappable
          aria-label={`${label}: ${shown}`}
          style={styles.choice}
          onPress={() => setPicking(true)}>
          <Text color={value ? 'text' : 'muted'}>{shown}</Text>
          <Icon name="down" size={16} color="muted" />
        </Tappable>
      </InputFrame>
      {picking && (
        <CountryPicker onPick={set} onClose={() => setPicking(false)} />
      )}
    </Field>
  );
}

const useStyles = themedStyles(({space, touch}) => ({
  choice: {
    flex: 1,
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
  },
}));
