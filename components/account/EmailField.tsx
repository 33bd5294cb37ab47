import {useTranslation} from 'react-i18next';
import {TextField} from '../generic/form';

export function EmailField() {
  const {t} = useTranslation();
  return (
    <TextField
      name="email"
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
