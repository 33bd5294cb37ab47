import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {gearName, isInUse, sortedGear} from '../../models/gear';
import {Chip, ChipRow, useRecords} from '../generic';
import {Field, useFormField} from '../generic/form';
import {GEAR_ICONS} from './gearIcons';

/** The Dive Editor's choice among gear in use, and whatever the dive already had. */
export function GearField() {
  const {t} = useTranslation();
  const {value: ids, error, set} = useFormField<string[]>('gearIds');
  const [hadAtStart] = useState(ids);
  const offered = sortedGear(
    useRecords('gear').filter(
      gear => isInUse(gear) || hadAtStart.includes(gear.id),
    ),
  );
  return (
    <Field
      label={t('gear.title')}
      error={error}
      hint={offered.length === 0 ? t('gear.noneToChoose') : undefined}>
      <ChipRow>
        {offered.map(gear => {
          const chosen = ids.includes(gear.id);
          return (
            <Chip
              key={gear.id}
              role="checkbox"
              aria-checked={chosen}
              selected={chosen}
              icon={chosen ? 'check' : GEAR_ICONS[gear.type]}
              label={gearName(gear)}
              onPress={() =>
                set(
                  chosen ? ids.filter(id => id !== gear.id) : [...ids, gear.id],
                )
              }
            />
          );
        })}
      </ChipRow>
    </Field>
  );
}
