import type {ComponentProps} from 'react';
import type {Diver} from '../../../models/account';
import type {ShownDive} from '../../../models/dive/shown';
import {DiveBody} from '../../logbook/detail/DiveBody';
import {useAppNavigation} from '../../navigation';
import {DiverRow} from '../../people/DiverRow';

type Props = Omit<ComponentProps<typeof DiveBody>, 'dive'> & {
  dive: ShownDive;
  owner: Diver;
};

/** What another diver reads of a dive. The owner's preview is the same component. */
export function ShownDiveBody({owner, children, ...body}: Props) {
  const navigation = useAppNavigation();
  return (
    <>
      <DiverRow
        diver={owner}
        onPress={() => navigation.push('Diver', {id: owner.id})}
      />
      <DiveBody {...body}>{children}</DiveBody>
    </>
  );
}
