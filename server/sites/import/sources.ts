interface Source {
  credit: string;
  licence: string;
  /** Its positions are rounded, a reef's centre, or pins that divers placed. */
  rough?: boolean;
}

/** Terms for files that name a row's source and not its licence. */
export const KNOWN_SOURCES = new Map<string, Source>(
  Object.entries({
    osm: {
      credit: '© OpenStreetMap contributors, openstreetmap.org/copyright',
      licence: 'ODbL 1.0',
    },
    wikidata: {credit: 'Wikidata', licence: 'CC0 1.0'},
    'diveboard-gbif': {
      credit: 'Diveboard - Scuba diving citizen science observations',
      licence: 'CC0 1.0 (disputed)',
      rough: true,
    },
    'reef-life-survey': {
      credit:
        'Reef Life Survey Foundation; Edgar & Stuart-Smith 2014, doi:10.1038/sdata.2014.7. Data sourced from Australia’s Integrated Marine Observing System (IMOS), enabled by NCRIS. Modified.',
      licence: 'CC BY',
      rough: true,
    },
    gbrmpa: {
      credit: '© Great Barrier Reef Marine Park Authority. Modified.',
      licence: 'CC BY 4.0',
      rough: true,
    },
    'florida-fwc': {
      credit: 'Florida Fish and Wildlife Conservation Commission, FWRI',
      licence: 'Public domain',
    },
    shom: {
      credit:
        'Shom, Épaves et obstructions, doi:10.17183/EPAVES_OBSTRUCTIONS; EMODnet Human Activities. Modified.',
      licence: 'CC BY-SA 4.0',
    },
    'noaa-awois': {
      credit: 'NOAA Office of Coast Survey',
      licence: 'Public domain',
    },
  }),
);
