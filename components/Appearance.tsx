import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {useStore} from 'zustand';
import {unitSystemFor} from '../models/units';
import {deviceLocales} from '../platform/locale';
import {preferences} from '../services/preferences';
import {ThemeContext, themes} from '../stylesheets';
import {createFormatters} from './generic/formatters';
import {FormatContext} from './generic/useFormat';

/** Provides the theme and formatters that the device and the diver's settings ask for. */
export function Appearance({children}: {children: ReactNode}) {
  const {t, i18n} = useTranslation();
  const {units, appearance = 'system'} = useStore(preferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const {language} = i18n;
  const formatters = useMemo(() => {
    const locales = deviceLocales();
    // The device's region, in the language that the app is shown in.
    const locale = locales.find(tag => tag.startsWith(language)) ?? language;
    return createFormatters(
      locale,
      units ?? unitSystemFor(locales[0] ?? ''),
      t,
    );
  }, [language, units, t]);
  return (
    <ThemeContext
      value={themes[appearance === 'system' ? systemScheme : appearance]}>
      <FormatContext value={formatters}>{children}</FormatContext>
    </ThemeContext>
  );
}
