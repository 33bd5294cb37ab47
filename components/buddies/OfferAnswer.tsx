import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {answerOffer, listOffers} from '../../models/api/shares';
import {
  findDuplicate,
  suggestedChoice,
  type DuplicateChoice,
} from '../../models/dive/duplicates';
import {mergeDives} from '../../models/dive/merge';
import type {Offer} from '../../models/share';
import {localWallClock} from '../../models/time';
import {refetch} from '../../services/people';
import {
  Button,
  Card,
  Notice,
  Stack,
  Text,
  showError,
  showToast,
  useFormat,
  useRecords,
  useWorkspace,
} from '../generic';
import {useAppNavigation} from '../navigation';
import {DuplicateChooser} from '../transfer/DuplicateChooser';

/** Accept and Decline, with the import's choice when the dive is already logged. */
export function OfferAnswer({
  offer,
}: {
  offer: Offer & {packedProfile: string | null};
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const {id, dive, from} = offer;
  const kept = findDuplicate(useRecords('dive'), dive);
  const [picked, setPicked] = useState<DuplicateChoice>();
  const choice = kept ? (picked ?? suggestedChoice(kept, dive)) : 'keepBoth';

  const close = useMutation({
    async mutationFn(status: 'accepted' | 'declined') {
      if (status === 'accepted' && kept) {
        const merged = mergeDives(kept, dive);
        const attachment = kept.profile
          ? undefined
          : (offer.packedProfile ?? undefined);
        await workspace.records
          .of('dive')
          .save(merged, {basis: kept, attachment});
        showToast(t('buddies.review.merged', {number: kept.diveNumber}));
      }
      await workspace.api.call(answerOffer, {id, status});
      await refetch(workspace, listOffers);
    },
    onSuccess: () => navigation.goBack(),
    onError: showError,
  });
  const accept = () =>
    choice === 'keepBoth'
      ? navigation.push('AcceptShare', {id})
      : close.mutate('accepted');

  return (
    <Stack padded>
      <Notice
        icon="share"
        title={t('notifications.share', {name: from.displayName})}
        message={t('buddies.review.expires', {
          date: format.date(localWallClock(new Date(offer.expiresAt))),
        })}
      />
      {kept && (
        <Card>
          <Text variant="strong">
            {t('buddies.review.duplicate', {number: kept.diveNumber})}
          </Text>
          <DuplicateChooser
            kept={kept}
            incoming={dive}
            value={choice}
            onChange={setPicked}
          />
        </Card>
      )}
      {choice !== 'skip' && (
        <Button
          label={t('buddies.review.accept')}
          disabled={close.isPending}
          onPress={accept}
        />
      )}
      <Button
        kind="secondary"
        label={t('buddies.review.decline')}
        disabled={close.isPending}
        onPress={() => close.mutate('declined')}
      />
    </Stack>
  );
}
