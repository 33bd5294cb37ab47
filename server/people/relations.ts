import {accessChanged} from '../../models/api/people';
import {Refusal} from '../../models/api/refusal';
import type {Context, RelationChange} from '../context';
import {diverRoom} from '../realtime';

export function refuseSelf(diverId: string, otherId: string) {
  if (diverId === otherId) {
    throw new Refusal(400, 'notYourself', 'That is your own account.');
  }
}

/** Lets every feature withdraw access first, then has both apps read again. */
export async function announceRelation(
  context: Context,
  change: RelationChange,
) {
  for (const feature of context.features) {
    await feature.afterRelationChanged?.(context, change);
  }
  const rooms = [change.diverId, change.otherId].map(diverRoom);
  context.realtime.emit(rooms, accessChanged, {});
}
