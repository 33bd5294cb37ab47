import type {Dive} from '../../models/dive';
import {tanksOf} from '../../models/dive/merge';
import {AIR_O2_PCT, type Tank} from '../../models/dive/tank';
import {gearName, type Gear, type GearType} from '../../models/gear';
import {decimal, unlessEmpty} from '../xml/build';
import {GEAR_ELEMENTS, GEAR_NOTES, positionName} from './vocabulary';

export interface Position {
  lat: number;
  lng: number;
}

/** The schema demands both names, so a single name leaves the last empty. */
function personal(name: string) {
  const [, firstname = name, lastname = ''] =
    /^([^]*\S) (\S+)$/.exec(name) ?? [];
  return {firstname, lastname};
}

function mixName({o2Pct, hePct}: Tank) {
  if (hePct || o2Pct === undefined) {
    return `Trimix ${decimal(o2Pct) ?? '?'}/${decimal(hePct)}`;
  }
  return {[AIR_O2_PCT]: 'Air', 100: 'Oxygen'}[o2Pct] ?? `EAN${decimal(o2Pct)}`;
}

const midnight = (day?: string) => day && {datetime: `${day}T00:00:00`};

const gearElement = (item: Gear) => ({
  '@id': `gear-${item.id}`,
  name: gearName(item),
  manufacturer: item.brand
    ? {'@id': `maker-${item.id}`, name: item.brand}
    : undefined,
  model: item.model || undefined,
  serialnumber: item.serial,
  purchase: midnight(item.purchasedOn),
  nextservicedate: midnight(item.serviceDueOn),
  notes: unlessEmpty({
    para: (['retired', 'removed'] as const)
      .filter(state => item[state])
      .map(state => GEAR_NOTES[state]),
  }),
});

/** One element for each distinct key, with ids numbered in order of use. */
class Registry {
  readonly elements: object[] = [];
  private readonly ids = new Map<string, string>();
  private readonly kind: string;

  constructor(kind: string) {
    this.kind = kind;
  }

  idOf(key: string, content: () => object, recordId?: string) {
    let id = this.ids.get(key);
    if (!id) {
      id = `${this.kind}-${this.ids.size + 1}${recordId ? `-${recordId}` : ''}`;
      this.ids.set(key, id);
      this.elements.push({'@id': id, ...content()});
    }
    return id;
  }
}

/** The people, places, gases and gear that a file defines before its dives. */
export class Catalogue {
  readonly buddies = new Registry('buddy');
  readonly sites = new Registry('site');
  readonly mixes = new Registry('mix');
  private readonly gear: Map<string, Gear>;
  private readonly sitePositions?: ReadonlyMap<string, Position>;

  constructor(
    gear: readonly Gear[],
    sitePositions?: ReadonlyMap<string, Position>,
  ) {
    this.gear = new Map(gear.map(item => [item.id, item]));
    this.sitePositions = sitePositions;
  }

  /** The ids that a dive links to; what is met for the first time is defined. */
  linksOf(dive: Dive) {
    const buddies = dive.buddyNames.map(name =>
      this.buddies.idOf(name, () => ({personal: personal(name)})),
    );
    const site = this.siteOf(dive);
    return {
      siteAndBuddies: site ? [site, ...buddies] : buddies,
      gear: dive.gearIds
        .filter(id => this.gear.has(id))
        .map(id => `gear-${id}`),
      tanks: tanksOf(dive).map(tank => ({tank, mix: this.mixOf(tank)})),
    };
  }

  /** Nothing when there is no name, gear or buddy to write under `diver`. */
  owner(name = '') {
    const items = [...this.gear.values()];
    const groups = (Object.keys(GEAR_ELEMENTS) as GearType[]).map(type => [
      GEAR_ELEMENTS[type][0],
      items.filter(item => item.type === type).map(gearElement),
    ]);
    const equipment = unlessEmpty(Object.fromEntries(groups));
    return name || equipment || this.buddies.elements.length
      ? {'@id': 'owner', personal: personal(name), equipment}
      : undefined;
  }

  private siteOf({siteId, siteNameFree, lat, lng}: Dive) {
    const position =
      lat !== undefined && lng !== undefined
        ? {lat, lng}
        : this.sitePositions?.get(siteId ?? '');
    const name =
      siteNameFree ?? (position && positionName(position.lat, position.lng));
    const content = () => ({
      name,
      geography: position && {
        location: name,
        latitude: decimal(position.lat),
        longitude: decimal(position.lng),
      },
    });
    const key = `${siteId} ${position?.lat} ${position?.lng} ${name}`;
    return name && this.sites.idOf(key, content, siteId);
  }

  private mixOf(tank: Tank) {
    const {o2Pct, hePct} = tank;
    return o2Pct === undefined && hePct === undefined
      ? undefined
      : this.mixes.idOf(`${o2Pct}/${hePct}`, () => ({
          name: mixName(tank),
          o2: decimal(o2Pct, 0.01),
          he: decimal(hePct, 0.01),
        }));
  }
}
