import type {Dive} from '../../models/dive';
import type {Tank} from '../../models/dive/tank';
import type {Collector} from '../draft';
import {dateAndTime, day, number, position, scaled} from '../values';
import {all, attribute, first, textAt, type Element} from '../xml/element';
import {
  GEAR_ELEMENTS,
  GEAR_NOTES,
  GENERATOR_NAME,
  meaningOf,
  positionName,
  recordIdIn,
} from './vocabulary';

type Site = Pick<Dive, 'siteId' | 'siteNameFree' | 'lat' | 'lng'>;
export type Mix = Pick<Tank, 'o2Pct' | 'hePct'>;

/** What a UDDF file's dives refer to by id, and which program wrote it. */
export class Definitions {
  readonly sites = new Map<string, Site>();
  readonly buddies = new Map<string, string>();
  readonly mixes = new Map<string, Mix>();
  readonly gearIds = new Map<string, string>();
  generator = '';
  private readonly collector: Collector;

  constructor(collector: Collector) {
    this.collector = collector;
  }

  get isOurs() {
    return this.generator === GENERATOR_NAME;
  }

  /** Other programs write zero for "unknown"; in our own files it is a value. */
  stated(value?: number) {
    return value === 0 && !this.isOurs ? undefined : value;
  }

  /** DiveMate writes the word "null" for an empty text. */
  text(parent: Element | undefined, ...path: string[]) {
    const text = textAt(parent, ...path);
    return text === 'null' && !this.isOurs ? undefined : text;
  }

  add(record: Element) {
    const id = attribute(record, 'id');
    if (record.name === 'generator') {
      this.generator = textAt(record, 'name') ?? '';
    } else if (record.name === 'owner') {
      this.addOwner(record);
    } else if (id && record.name === 'buddy') {
      this.addBuddy(id, first(record, 'personal') ?? record);
    } else if (id && record.name === 'site') {
      this.sites.set(id, this.readSite(id, record));
    } else if (id && record.name === 'mix') {
      this.mixes.set(id, this.readMix(record));
    }
  }

  private addBuddy(id: string, personal: Element) {
    const name = ['firstname', 'middlename', 'lastname']
      .flatMap(part => this.text(personal, part) ?? [])
      .join(' ');
    if (name) {
      this.buddies.set(id, name);
    }
  }

  private readSite(id: string, site: Element): Site {
    const geography = first(site, 'geography');
    const lat = number(textAt(geography, 'latitude'));
    const lng = number(textAt(geography, 'longitude'));
    const location = this.text(geography, 'location');
    const name = this.text(site, 'name') ?? location;
    if ((location ?? name) !== name || textAt(site, 'notes', 'para')) {
      this.collector.logbook.notKept.add('siteDetails');
    }
    if (!this.isOurs) {
      return {siteNameFree: name, ...position(lat, lng)};
    }
    const isBareMark = name === positionName(lat ?? NaN, lng ?? NaN);
    const siteNameFree = isBareMark ? undefined : name;
    return {siteId: recordIdIn(id), siteNameFree, lat, lng};
  }

  private readMix(mix: Element): Mix {
    const o2 = number(textAt(mix, 'o2'));
    const he = number(textAt(mix, 'he'));
    const toPercent = (o2 ?? 0) > 1 || (he ?? 0) > 1 ? 1 : 100;
    return {
      o2Pct: this.stated(scaled(o2, toPercent)),
      hePct: this.stated(scaled(he, toPercent)),
    };
  }

  private addOwner(owner: Element) {
    if (first(owner, 'education', 'certification')) {
      this.collector.logbook.notKept.add('certifications');
    }
    for (const item of all(owner, 'equipment').flatMap(set => set.children)) {
      const id = attribute(item, 'id') ?? '';
      const gearId = this.addGear(id, item);
      if (id && gearId) {
        this.gearIds.set(id, gearId);
      }
    }
  }

  private addGear(id: string, item: Element) {
    const type = meaningOf(GEAR_ELEMENTS, item.name);
    const brand = this.text(item, 'manufacturer', 'name') ?? '';
    const name = this.text(item, 'name') ?? '';
    const dayAt = (parent: string) =>
      day(dateAndTime(textAt(item, parent, 'datetime'))[0]);
    const notes = all(item, 'notes', 'para').map(para => para.text);
    return (
      type &&
      this.collector.addGear({
        id: this.isOurs ? recordIdIn(id) : undefined,
        type,
        brand,
        model:
          this.text(item, 'model') ??
          (name.startsWith(brand) ? name.slice(brand.length) : name),
        serial: this.text(item, 'serialnumber'),
        purchasedOn: dayAt('purchase'),
        serviceDueOn: dayAt('nextservicedate'),
        retired: notes.includes(GEAR_NOTES.retired),
        removed: notes.includes(GEAR_NOTES.removed) || undefined,
      })
    );
  }
}
