import {v5 as uuidFrom} from 'uuid';
import {STARTER_SOURCE, type SiteType} from '../../models/site';
import type {Context} from '../context';
import {changeCatalogue, readHead, type UnversionedSite} from './changes';
import type {ImportedSite} from './import/record';
import {STARTER_LIST} from './starterList';

const SITE_NAMESPACE = '6f0f5b52-6c0e-4d57-9a3e-1d5b7c2f8a41';

export const identityOf = ({source, sourceRef}: ImportedSite) =>
  `${source}:${sourceRef}`;

/** The id follows from the source's own, so it is the same on every server. */
export const newRow = (site: ImportedSite, now: Date): UnversionedSite => ({
  ...site,
  id: uuidFrom(identityOf(site), SITE_NAMESPACE),
  removed: false,
  createdById: null,
  createdAt: now,
});

const readStarterList = () =>
  Object.entries(STARTER_LIST).flatMap(([country, list]) =>
    list.map(line => {
      const [name = '', lat, lng, type] = line.split('|');
      const site: ImportedSite = {
        name,
        lat: Number(lat),
        lng: Number(lng),
        country,
        type: type as SiteType,
        evidence: 'diveSite',
        approximate: true,
        minDepthM: null,
        maxDepthM: null,
        description: '',
        source: STARTER_SOURCE,
        sourceRef: `${country}/${name}`,
        credit: '',
        licence: '',
      };
      return newRow(site, new Date(0));
    }),
  );

let byId: Map<string, UnversionedSite> | undefined;
export const starterSites = () =>
  (byId ??= new Map(readStarterList().map(site => [site.id, site])));

/** Fills a catalogue that was never written to. */
export const loadStarterList = ({db, now}: Context) =>
  changeCatalogue(db, async (tx, save) => {
    if ((await readHead(tx)).version === 0) {
      const createdAt = new Date(now());
      await save(
        [...starterSites().values()].map(row => ({...row, createdAt})),
      );
    }
  });
