import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {
  COUNTRY_CODES,
  countryName,
  countrySearchText,
} from '../../models/country';
import {foldText} from '../../models/text';
import {ListRow} from './ListRow';
import {SearchBox} from './SearchBox';
import {Sheet} from './Sheet';
import {EmptyState} from './States';

/** Gives a country code's name in the app's language. */
export function useCountryName() {
  const {language} = useTranslation().i18n;
  return (code: string) => countryName(code, language);
}

function useCountries(typed: string) {
  const {language} = useTranslation().i18n;
  const countries = useMemo(
    () =>
      COUNTRY_CODES.map(code => {
        const name = countryName(code, language);
        const otherNames = ` ${countrySearchText(code)}`;
        return {code, name, folded: foldText(name), otherNames};
      }).sort((a, b) => (a.folded < b.folded ? -1 : 1)),
    [language],
  );
  const wanted = foldText(typed.trim());
  return [
    ...countries.filter(({folded}) => folded.startsWith(wanted)),
    ...countries.filter(
      ({folded, otherNames}) =>
        !folded.startsWith(wanted) && otherNames.includes(` ${wanted}`),
    ),
  ];
}

interface Props {
  title?: string;
  onPick(code: string): void;
  /** Also called after a pick. */
  onClose(): void;
}

/** A sheet of all countries. Mount it to open it. */
export function CountryPicker({title, onPick, onClose}: Props) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <Sheet tall title={title ?? t('sites.country.label')} onClose={onClose}>
      <SearchBox
        label={t('sites.country.search')}
        value={typed}
        onChangeText={setTyped}
      />
      <FlatList
        data={useCountries(typed)}
        keyExtractor={({code}) => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        ListEmptyComponent={
          <EmptyState icon="globe" title={t('sites.country.none')} />
        }
        renderItem={({item}) => (
          <ListRow
            title={item.name}
            chevron={false}
            onPress={() => {
              onPick(item.code);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
