import {v4 as uuid} from 'uuid';
import type {Dive} from '../../models/dive';
import type {DiveStart} from '../../models/diveForm/values';
import {nextDiveNumber, renumberByDate} from '../../models/logbook/order';
import type {LostText} from '../../models/sync/record';
import {localWallClock} from '../../models/time';
import type {Workspace} from '../workspace';

/** A dive that starts this minute, with the next number. The records must be loaded. */
export const startDive = (
  {records, now}: Workspace,
  given: Partial<Dive> = {},
): DiveStart => ({
  id: uuid(),
  diveNumber: nextDiveNumber(records.of('dive').all()),
  startAt: `${localWallClock(new Date(now())).slice(0, 16)}:00`,
  ...given,
});

/** Numbers every dive by date. Resolves to how many changed, and the way back. */
export async function renumberDives({records}: Workspace, firstNumber: number) {
  await records.ready();
  const dives = records.of('dive');
  const setNumbers = (numbers: {dive: Dive; diveNumber: number}[]) =>
    dives.saveMany(
      numbers.flatMap(({dive, diveNumber}) => {
        const basis = dives.get(dive.id);
        return basis ? {data: {...basis, diveNumber}, basis} : [];
      }),
    );
  const changes = renumberByDate(dives.all(), firstNumber);
  await setNumbers(changes);
  return {
    count: changes.length,
    undo: () =>
      setNumbers(
        changes.map(({dive}) => ({dive, diveNumber: dive.diveNumber})),
      ),
  };
}

function without({lostText = []}: Dive, lost: LostText) {
  return lostText.filter(
    each => each.at !== lost.at || each.text !== lost.text,
  );
}

export function dismissLostText(
  {records}: Workspace,
  dive: Dive,
  lost: LostText,
) {
  const rest = without(dive, lost);
  return records
    .of('dive')
    .update(dive.id, {lostText: rest.length > 0 ? rest : undefined});
}

/** Puts the text back, and keeps the one it replaces in its place. */
export function restoreLostText(
  {records, now}: Workspace,
  dive: Dive,
  lost: LostText,
) {
  const field = lost.field === 'siteNameFree' ? 'siteNameFree' : 'notes';
  const text = dive[field];
  const lostText = without(dive, lost).concat(
    text ? {field, text, at: new Date(now()).toISOString()} : [],
  );
  return records.of('dive').update(dive.id, {
    [field]: lost.text,
    ...(field === 'siteNameFree' && {siteId: undefined}),
    lostText: lostText.length > 0 ? lostText : undefined,
  });
}
