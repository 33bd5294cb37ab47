import {v4 as uuid} from 'uuid';
import type {Dive} from '../models/dive';
import {
  byStart,
  matchDives,
  suggestedChoice,
  type DuplicateChoice,
} from '../models/dive/duplicates';
import {
  conflictsBetween,
  mergeDives,
  type ComparedField,
} from '../models/dive/merge';
import {gearName, type Gear} from '../models/gear';
import {foldText} from '../models/text';
import {
  forEachPaced,
  type DiveWithProfile,
  type ImportedDive,
  type Logbook,
  type Pause,
} from './logbook';

export interface Duplicate {
  /** A dive of the logbook, or one from an earlier file of this import. */
  of: ImportedDive;
  conflicts: ComparedField[];
  suggested: DuplicateChoice;
}

export interface PlannedDive extends DiveWithProfile {
  duplicate?: Duplicate;
}

export interface ImportPlan {
  dives: PlannedDive[];
  newGear: Gear[];
}

/** By the incoming dive's id. A duplicate without one takes its suggestion. */
export type Choices = ReadonlyMap<string, DuplicateChoice>;

export const choiceFor = ({dive, duplicate}: PlannedDive, choices: Choices) =>
  duplicate ? (choices.get(dive.id) ?? duplicate.suggested) : 'keepBoth';

const identity = (gear: Gear) =>
  foldText(`${gear.type}|${gearName(gear)}|${gear.serial ?? ''}`);

/** Maps a file's gear ids to the inventory's, adding the items that it lacks. */
function adoptGear(items: Gear[], inventory: Gear[]) {
  const ids = new Map<string, string>();
  const listed = new Set(items.map(item => item.id));
  const owned = new Set(inventory.map(item => item.id));
  const twins = new Map<string, Gear[]>();
  for (const item of inventory.filter(({id}) => !listed.has(id)).reverse()) {
    const key = identity(item);
    twins.get(key)?.push(item) ?? twins.set(key, [item]);
  }
  for (const item of items) {
    let id = owned.has(item.id)
      ? item.id
      : twins.get(identity(item))?.pop()?.id;
    if (!id) {
      // The file's id may belong to a record that was deleted for good.
      id = uuid();
      inventory.push({...item, id});
    }
    ids.set(item.id, id);
  }
  return ids;
}

/** Finds the duplicates across the logbook and the files, never within a file. */
export async function planImport(
  logbooks: Logbook[],
  kept: {dives: readonly Dive[]; gear: readonly Gear[]},
  pause?: Pause,
): Promise<ImportPlan> {
  const planned: PlannedDive[] = [];
  const known: ImportedDive[] = [...kept.dives];
  const inventory = [...kept.gear];
  for (const logbook of logbooks) {
    const gearIds = adoptGear(logbook.gear, inventory);
    const incoming = logbook.dives.map(({dive}) => dive);
    const matches = matchDives(known, incoming);
    await forEachPaced(logbook.dives, pause, ({dive: read, packed}) => {
      const dive = read.gearIds.length
        ? {...read, gearIds: read.gearIds.flatMap(id => gearIds.get(id) ?? [])}
        : read;
      const of = matches.get(read);
      const duplicate = of && {
        of,
        conflicts: conflictsBetween(of, dive),
        suggested: suggestedChoice(of, dive),
      };
      planned.push({dive, packed, duplicate});
      if (duplicate?.suggested !== 'merge') {
        known.push(dive);
      }
    });
  }
  return {dives: planned, newGear: inventory.slice(kept.gear.length)};
}

/**
 * The dives to save, by date, and what became of the incoming ones. `kept` is
 * the logbook as it is now, which may have changed since the plan was made.
 */
export async function resolveImport(
  plan: ImportPlan,
  choices: Choices,
  kept: readonly Dive[],
  pause?: Pause,
) {
  const counts = {added: 0, merged: 0, skipped: 0};
  // Where each dive ends up, so that a later file's duplicate follows it there.
  const homes = new Map<string, DiveWithProfile>();
  const changed = new Set<DiveWithProfile>();
  kept.forEach(dive => homes.set(dive.id, {dive}));
  await forEachPaced(plan.dives, pause, planned => {
    const {dive, packed, duplicate} = planned;
    const choice = choiceFor(planned, choices);
    let home = duplicate && homes.get(duplicate.of.id);
    if (choice === 'skip') {
      counts.skipped++;
    } else if (home && choice === 'merge') {
      const merged = mergeDives(home.dive, dive);
      if (merged !== home.dive) {
        home.packed = home.dive.profile ? home.packed : packed;
        home.dive = merged;
        changed.add(home);
      }
      counts.merged++;
    } else {
      changed.add((home = {dive, packed}));
      counts.added++;
    }
    if (home) {
      homes.set(dive.id, home);
    }
  });

  let lastNumber = 0;
  homes.forEach(({dive}) => {
    lastNumber = Math.max(lastNumber, dive.diveNumber ?? 0);
  });
  const dives = [...changed]
    .sort((a, b) => byStart(a.dive, b.dive))
    .map(({dive, packed}) => ({
      dive: (dive.diveNumber
        ? dive
        : {...dive, diveNumber: Math.min(++lastNumber, 999_999)}) as Dive,
      packed,
    }));
  return {dives, counts};
}
