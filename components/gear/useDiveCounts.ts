import {useMemo} from 'react';
import {diveCountsByGear} from '../../models/gear';
import {useRecords} from '../generic';

export function useDiveCounts() {
  const dives = useRecords('dive');
  return useMemo(() => diveCountsByGear(dives), [dives]);
}
