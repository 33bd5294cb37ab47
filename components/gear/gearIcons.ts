import type {IconName} from '../../assets/icons';
import type {GearType} from '../../models/gear';

export const GEAR_ICONS: Record<GearType, IconName> = {
  BCD: 'bcd',
  regulator: 'regulator',
  computer: 'computer',
  wetsuit: 'wetsuit',
  fins: 'fins',
  mask: 'mask',
  tank: 'tank',
  other: 'bag',
};
