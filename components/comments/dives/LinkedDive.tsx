import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {getDiveCard} from '../../../models/api/dives';
import {isFinalRefusal} from '../../../services/api/errors';
import {endpointQuery} from '../../../services/queries';
import {LoadingState, Notice, describeError, useWorkspace} from '../../generic';
import {DiveCardView} from './DiveCardView';

/** A message holds only the dive's id, so each reader gets what they may see now. */
export function LinkedDive({id}: {id: string}) {
  const {t} = useTranslation();
  const {data, error} = useQuery(
    endpointQuery(useWorkspace().api, getDiveCard, {id}),
  );
  if (isFinalRefusal(error)) {
    return (
      <Notice tone="neutral" icon="eyeOff" message={t('comments.dive.gone')} />
    );
  }
  if (data) {
    return <DiveCardView card={data} />;
  }
  return error ? (
    <Notice
      tone="neutral"
      icon="logbook"
      title={t('comments.dive.title')}
      message={describeError(error)}
    />
  ) : (
    <LoadingState />
  );
}
