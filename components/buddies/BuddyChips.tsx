import type {Diver} from '../../models/account';
import {buddiesIn} from '../../services/buddies/list';
import {Chip, ChipRow} from '../generic';
import {useBuddyList} from './useBuddies';
import {foldText} from '../../models/text';

const MAX_OFFERED = 8;

interface Props {
  typed: string;
  takenIds: string[];
  onPick(diver: Diver): void;
}

/** The diver's buddies who are not on the dive yet and fit what is typed. */
export function BuddyChips({typed, takenIds, onPick}: Props) {
  const wanted = foldText(typed.trim());
  const offered = buddiesIn(useBuddyList().data)
    .filter(
      ({id, displayName, handle}) =>
        !takenIds.includes(id) &&
        foldText(`${displayName} @${handle}`).includes(wanted),
    )
    .slice(0, MAX_OFFERED);
  return offered.length === 0 ? null : (
    <ChipRow>
      {offered.map(diver => (
        <Chip
          key={diver.id}
          icon="personAdd"
          label={diver.displayName}
          onPress={() => onPick(diver)}
        />
      ))}
    </ChipRow>
  );
}
