import {v4 as uuid} from 'uuid';
import type {z} from 'zod';
import {diveSchemaAt, durationFields, type Dive} from '../models/dive';
import {fingerprint} from '../models/dive/duplicates';
import {isBlankTank} from '../models/dive/merge';
import {gasFields, tankSchema, type Tank} from '../models/dive/tank';
import {MAX_GEAR_TEXT_LENGTH, gearSchema, type Gear} from '../models/gear';
import {UnreadableFile, type SkipReason} from './failure';
import {LIMITS} from './limits';
import type {ImportedDive, Logbook} from './logbook';
import type {ProfileSummary} from './samples/run';

/** A dive as its file states it, before any rule is applied. */
export interface Draft {
  /** In metric units; `tanks` begins with the one breathed first. */
  values: Partial<Dive>;
  summary?: ProfileSummary;
  disowned?: boolean;
  /** A stated depth of zero is meant, rather than unknown. */
  meansZero?: boolean;
}

type Issue = z.core.$ZodIssue;
type Fields = Record<PropertyKey, unknown>;

/** Above every list's own limit; it bounds the repairs of one dive. */
const LONGEST_LIST = 301;

const REQUIRED: Record<PropertyKey, SkipReason> = {
  startAt: 'badDate',
  maxDepthM: 'badDepth',
  durationMin: 'badDuration',
  durationSec: 'badDuration',
};

/** Shortens a text or list that is too long, and removes any other bad value. */
function repair(fields: Fields, issue: Issue) {
  const [field, index] = issue.path as [string, number?];
  const holder = (index === undefined ? fields : fields[field]) as Fields;
  const key = index ?? field;
  const value = holder[key];
  if (
    issue.code === 'too_big' &&
    (typeof value === 'string' || Array.isArray(value))
  ) {
    holder[key] = value.slice(0, Number(issue.maximum));
  } else if (Array.isArray(holder)) {
    holder.splice(Number(key), 1);
  } else {
    delete holder[key];
  }
  return field;
}

function soundTank(stated: Tank, onDrop: () => void) {
  const tank = {...stated};
  for (;;) {
    const issue = tankSchema.safeParse(tank).error?.issues[0];
    if (!issue) {
      return tank;
    }
    repair(tank, issue);
    onDrop();
  }
}

/** Applies the dive rules to drafts and collects the outcome in a logbook. */
export class Collector {
  readonly logbook: Logbook;
  private readonly updatedAt: string;
  private readonly schema;
  private readonly gearByName = new Map<string, string | undefined>();

  constructor(logbook: Logbook, now: number) {
    this.logbook = logbook;
    this.updatedAt = new Date(now).toISOString();
    this.schema = diveSchemaAt(() => now);
  }

  skip(reason: SkipReason, label?: string) {
    const {dives, skipped} = this.logbook;
    const position = dives.length + skipped.length + 1;
    skipped.push({position, label: label?.slice(0, 60), reason});
  }

  /** Returns the item's id, or nothing when it has no name. */
  addGear(item: Partial<Gear>) {
    const cut = (text?: string) => text?.slice(0, MAX_GEAR_TEXT_LENGTH);
    const fields = {
      ...item,
      id: item.id ?? uuid(),
      updatedAt: this.updatedAt,
      brand: cut(item.brand),
      model: cut(item.model),
      serial: cut(item.serial),
    };
    const issues = gearSchema.safeParse(fields).error?.issues ?? [];
    issues.forEach(issue => repair(fields, issue));
    const gear = gearSchema.safeParse(fields).data;
    if (gear) {
      this.logbook.gear.push(gear);
    }
    return gear?.id;
  }

  /** Gear that a format knows only as words on each dive. */
  gearNamed(type: Gear['type'], models: (string | undefined)[]) {
    return [...new Set(models)].flatMap(model => {
      const key = `${type} ${model}`;
      if (model && !this.gearByName.has(key)) {
        this.gearByName.set(key, this.addGear({type, model}));
      }
      return (model && this.gearByName.get(key)) || [];
    });
  }

  addDive(draft: Draft) {
    const {dives, skipped, dropped} = this.logbook;
    if (dives.length + skipped.length >= LIMITS.dives) {
      throw new UnreadableFile('tooLarge');
    }
    const lost = new Set<string>(draft.summary?.lostSamples ? ['profile'] : []);
    const outcome = this.check(draft, lost);
    if (typeof outcome === 'string') {
      this.skip(outcome, draft.values.startAt);
      return;
    }
    dives.push({dive: outcome, packed: draft.summary?.packed});
    for (const field of lost as Set<keyof Dive>) {
      dropped[field] = (dropped[field] ?? 0) + 1;
    }
  }

  private check(
    {values, summary, disowned, meansZero}: Draft,
    lost: Set<string>,
  ): ImportedDive | SkipReason {
    const maxDepthM =
      (meansZero ? undefined : values.maxDepthM || summary?.deepestM) ??
      values.maxDepthM;
    const seconds = values.durationSec || summary?.lastSec;
    if (disowned) {
      return 'disowned';
    }
    if (!values.startAt) {
      return 'noDate';
    }
    if (maxDepthM === undefined) {
      return 'noDepth';
    }
    if (!seconds) {
      return 'noDuration';
    }
    const tanks = (values.tanks ?? [])
      .map(tank => soundTank(tank, () => lost.add('tanks')))
      .filter(tank => !isBlankTank(tank));
    const fields: Fields = Object.assign(
      {id: uuid(), updatedAt: this.updatedAt},
      values,
      {maxDepthM, profile: summary?.profile},
      durationFields(seconds),
      gasFields(tanks),
    );
    for (const field of Object.keys(fields)) {
      const value = fields[field];
      if (Array.isArray(value) && value.length > LONGEST_LIST) {
        fields[field] = value.slice(0, LONGEST_LIST);
      }
    }
    for (;;) {
      const isNumbered = fields.diveNumber !== undefined;
      const {data, error} = this.schema.safeParse(
        isNumbered ? fields : {...fields, diveNumber: 1},
      );
      if (data) {
        const dive: ImportedDive = data;
        dive.diveNumber = isNumbered ? dive.diveNumber : undefined;
        dive.sourceFingerprint = fingerprint(dive);
        return dive;
      }
      const issue = error.issues[0]!;
      const reason = REQUIRED[issue.path[0]!];
      if (reason) {
        return issue.code === 'custom' ? 'inFuture' : reason;
      }
      const field = repair(fields, issue);
      if (field === 'lat' || field === 'lng') {
        fields.lat = fields.lng = undefined;
      }
      lost.add(field === 'lng' ? 'lat' : field);
    }
  }
}
