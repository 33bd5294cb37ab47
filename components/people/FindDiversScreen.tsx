import {useTranslation} from 'react-i18next';
import {Screen} from '../generic';
import {useAppNavigation} from '../navigation';
import {DiverSearch} from './DiverSearch';

export function FindDiversScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('people.search.title')}>
      <DiverSearch onPick={({id}) => navigation.push('Diver', {id})} />
    </Screen>
  );
}
