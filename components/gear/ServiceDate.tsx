import {useTranslation} from 'react-i18next';
import {isInUse, isServiceDue, type Gear} from '../../models/gear';
import {localDay} from '../../models/time';
import {Text, useFormat} from '../generic';

/** Red once due and green before, in words too. Gear out of use is never due. */
export function ServiceDate({gear}: {gear: Gear}) {
  const {t} = useTranslation();
  const format = useFormat();
  if (!gear.serviceDueOn || !isInUse(gear)) {
    return null;
  }
  const due = isServiceDue(gear.serviceDueOn, localDay(new Date()));
  return (
    <Text variant="label" color={due ? 'danger' : 'success'}>
      {t(due ? 'gear.serviceDue' : 'gear.serviceNext', {
        date: format.date(gear.serviceDueOn),
      })}
    </Text>
  );
}
