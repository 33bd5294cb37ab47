import {useTranslation} from 'react-i18next';
import type {Sample} from '../../models/dive/profile';
import {sampleAt} from '../../models/logbook/chart';
import {useFormat} from '../generic';

/** "At 23:10, 18 m". */
export function useMomentLabel(samples: readonly Sample[] = []) {
  const {t} = useTranslation();
  const format = useFormat();
  return (tSec: number) => {
    const time = format.elapsed(tSec);
    const sample = sampleAt(samples, tSec);
    return sample
      ? t('comments.pin.atDepth', {time, depth: format.depth(sample.depthM)})
      : t('comments.pin.at', {time});
  };
}
