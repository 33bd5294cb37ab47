import {useTranslation} from 'react-i18next';
import {
  tanksOf,
  type ComparedField,
  type DiveDetails,
} from '../../models/dive/merge';
import type {Tank} from '../../models/dive/tank';
import {useFormat} from '../generic';

/** Words for one field of a dive, in the diver's units. */
export function useFieldText() {
  const {t} = useTranslation();
  const format = useFormat();
  const shown = <Value>(
    value: Value | undefined,
    as: (value: Value) => string,
  ) => (value === undefined ? '' : as(value));
  const tank = ({volumeL, o2Pct, hePct, startBar, endBar}: Tank) =>
    [
      shown(volumeL, litres =>
        t('logbook.tank.litres', {volume: format.number(litres, 1)}),
      ),
      shown(o2Pct, percent => `O₂ ${format.number(percent)}%`),
      shown(hePct, percent => `He ${format.number(percent)}%`),
      shown(startBar, format.pressure),
      shown(endBar, bar => `→ ${format.pressure(bar)}`),
    ]
      .filter(Boolean)
      .join(' ');

  return (dive: DiveDetails, field: ComparedField): string => {
    switch (field) {
      case 'startAt':
        return format.time(dive.startAt);
      case 'maxDepthM':
      case 'avgDepthM':
      case 'visibilityM':
        return shown(dive[field], format.depth);
      case 'durationMin':
        return format.minutes(dive.durationMin * 60);
      case 'waterTempC':
        return shown(dive[field], format.temperature);
      case 'startBar':
      case 'endBar':
        return shown(dive[field], format.pressure);
      case 'weightKg':
        return shown(dive[field], format.weight);
      case 'gasO2Pct':
        return `${dive[field]}%`;
      case 'rating':
        return '★'.repeat(dive[field] ?? 0);
      case 'current':
        return shown(dive[field], value => t(`logbook.current.${value}`));
      case 'entry':
        return shown(dive[field], value => t(`logbook.entry.${value}`));
      case 'tanks':
        return tanksOf(dive).map(tank).join('\n');
      case 'buddyNames':
      case 'marineLife':
        return dive[field]?.join(', ') ?? '';
      default:
        return String(dive[field] ?? '');
    }
  };
}
