import type {Dive} from '../dive';
import {foldText} from '../text';

export type Buddies = Pick<Dive, 'buddyNames' | 'buddyProfileIds'>;

const indexOfName = (names: readonly string[], name: string, from = 0) =>
  names.map(foldText).indexOf(foldText(name), from);

export const withName = (names: string[], typed: string) => {
  const name = typed.trim();
  return name === '' || indexOfName(names, name) >= 0
    ? names
    : [...names, name];
};

export const withoutBuddy = (
  {buddyNames, buddyProfileIds}: Buddies,
  index: number,
): Buddies => ({
  buddyNames: buddyNames.filter((_, at) => at !== index),
  buddyProfileIds: buddyProfileIds.filter((_, at) => at !== index),
});

/** Adds a buddy once. One with an account goes before the plain names, and replaces its own. */
export function withBuddy(
  buddies: Buddies,
  name: string,
  profileId?: string,
): Buddies {
  const {buddyNames, buddyProfileIds} = buddies;
  if (profileId === undefined) {
    return {buddyNames: withName(buddyNames, name), buddyProfileIds};
  }
  if (buddyProfileIds.includes(profileId)) {
    return {buddyNames, buddyProfileIds};
  }
  const linked = buddyProfileIds.length;
  const names = withoutBuddy(
    buddies,
    indexOfName(buddyNames, name, linked),
  ).buddyNames;
  names.splice(linked, 0, name);
  return {buddyNames: names, buddyProfileIds: [...buddyProfileIds, profileId]};
}
