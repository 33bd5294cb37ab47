import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {unpackSamples} from '../../models/dive/profile';
import {startDive} from '../../services/logbook/edits';
import {
  Button,
  EmptyState,
  OfflineBanner,
  QueryView,
  RecordsGate,
  Screen,
  useRecord,
  useWorkspace,
} from '../generic';
import {DiveBody} from '../logbook/detail/DiveBody';
import {useAppNavigation, type ScreenProps} from '../navigation';
import {OfferAnswer} from './OfferAnswer';
import {useOffer} from './useOffers';

export function ShareReviewScreen({
  route: {params},
}: ScreenProps<'ShareReview'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const query = useOffer(params.id);
  const copy = useRecord('dive', query.data?.copyId);
  const packed = query.data?.packedProfile;
  const samples = useMemo(
    () => (packed ? unpackSamples(packed) : undefined),
    [packed],
  );
  const title = t('buddies.review.title');
  return (
    <RecordsGate title={title}>
      <Screen scroll title={title} top={<OfflineBanner />}>
        {copy ? (
          <EmptyState icon="check" title={t('buddies.review.saved')}>
            <Button
              label={t('buddies.review.openDive')}
              onPress={() => navigation.replace('Dive', {id: copy.id})}
            />
          </EmptyState>
        ) : (
          <QueryView query={query}>
            {offer => (
              <>
                <OfferAnswer offer={offer} />
                <DiveBody
                  dive={{
                    ...startDive(workspace),
                    ...offer.dive,
                    id: offer.copyId,
                  }}
                  samples={samples}
                />
              </>
            )}
          </QueryView>
        )}
      </Screen>
    </RecordsGate>
  );
}
