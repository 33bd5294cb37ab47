import {useTranslation} from 'react-i18next';
import {
  DEPTH_STEP,
  DURATION_STEP_MIN,
  type Facet,
} from '../../../models/logbook/facets';
import {useFormat} from '../../generic';

export function useGroupName() {
  const {t} = useTranslation();
  const format = useFormat();
  return (facet: Facet, value: string) => {
    const range = (step: number, unit: string) =>
      t('logbook.browse.range', {from: value, to: Number(value) + step, unit});
    switch (facet) {
      case 'month':
        return format.monthYear(`${value}-01`);
      case 'depth':
        return range(DEPTH_STEP[format.system], format.units.depth.symbol);
      case 'duration':
        return range(DURATION_STEP_MIN, t('logbook.editor.minutes'));
      default:
        return value;
    }
  };
}
