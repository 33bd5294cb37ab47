import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {Dive} from '../../../models/dive';
import {positionOf, surfaceIntervalSec} from '../../../models/logbook/order';
import {DiveGear} from '../../gear/DiveGear';
import {Notice} from '../../generic';
import {useDives} from '../useDives';
import {useSamples} from '../useSamples';
import {DiveBody} from './DiveBody';
import {DiveNotices} from './DiveNotices';
import {DivePin} from '../../sites/DivePin';

interface Props extends Pick<ComponentProps<typeof DiveBody>, 'chart'> {
  dive: Dive;
}

/** One of the diver's own dives, with all that only its owner sees. */
export function OwnDive({dive, chart}: Props) {
  const {t} = useTranslation();
  const {dives} = useDives();
  const samples = useSamples(dive);
  const earlier = dives[positionOf(dives, dive) + 1];
  return (
    <>
      <DiveNotices dive={dive} />
      <DiveBody
        dive={dive}
        samples={samples.data}
        chart={chart}
        surfaceIntervalSec={earlier && surfaceIntervalSec(earlier, dive)}>
        <DiveGear gearIds={dive.gearIds} />
        <DivePin dive={dive} />
        {samples.isError && (
          <Notice icon="offline" message={t('logbook.profile.unavailable')} />
        )}
      </DiveBody>
    </>
  );
}
