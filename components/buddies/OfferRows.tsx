import {useTranslation} from 'react-i18next';
import {Pill, useFormat} from '../generic';
import {useAppNavigation} from '../navigation';
import {DiverRow} from '../people/DiverRow';
import {useOffers} from './useOffers';

export function OfferRows() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  return useOffers().map(({id, from, dive}) => (
    <DiverRow
      key={id}
      diver={from}
      title={t('notifications.share', {name: from.displayName})}
      subtitle={[dive.siteNameFree, format.date(dive.startAt)]
        .filter(Boolean)
        .join(' · ')}
      trailing={<Pill label={t('buddies.review.open')} />}
      chevron={false}
      onPress={() => navigation.push('ShareReview', {id})}
    />
  ));
}
