import {addBuddy, setDefaultBuddy} from '../models/api/buddies';
import type {TestDiver} from './divers';

/** Puts a diver on the owner's list, and gives the link's id. */
export async function befriend(
  owner: TestDiver,
  buddy: TestDiver,
  {isDefault = false} = {},
) {
  const {id} = await owner.api.call(addBuddy, {handle: buddy.handle});
  await owner.api.call(setDefaultBuddy, {id, isDefault});
  return id;
}
