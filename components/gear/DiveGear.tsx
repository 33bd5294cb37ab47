import {useTranslation} from 'react-i18next';
import {gearName, sortedGear} from '../../models/gear';
import {Chip, ChipRow, LabelValue, useRecords} from '../generic';
import {useAppNavigation} from '../navigation';
import {GEAR_ICONS} from './gearIcons';

/** The gear used on a dive, retired and removed items included. */
export function DiveGear({gearIds}: {gearIds: string[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const used = sortedGear(
    useRecords('gear').filter(gear => gearIds.includes(gear.id)),
  );
  const chips = used.map(gear => (
    <Chip
      key={gear.id}
      icon={GEAR_ICONS[gear.type]}
      label={gearName(gear)}
      onPress={() => navigation.push('GearItem', {id: gear.id})}
    />
  ));
  return (
    <LabelValue
      wide
      label={t('gear.title')}
      value={used.length > 0 && <ChipRow>{chips}</ChipRow>}
    />
  );
}
