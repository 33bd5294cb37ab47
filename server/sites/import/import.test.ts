import {once} from 'node:events';
import {existsSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {join} from 'node:path';
import {searchSites} from '../../../models/api/sites';
import {catalogueOf} from '../../../services/sites';
import {openDevice} from '../../../testing/device';
import {startServer} from '../../../testing/server';
import {readSites} from '.';

let server, diver;
beforeAll(async () => {
  server = await startServer();
  diver = await server.createDiver();
});
afterAll(() => server.close());

function file(name, content) {
  const path = join(server.dataDir, name);
  const isText = typeof content === 'string' || Buffer.isBuffer(content);
  writeFileSync(path, isText ? content : JSON.stringify(content));
  return path;
}
const load = (...args) => server.command('sites', 'import', ...args);
const search = async (query, who = diver) =>
  (await who.api.call(searchSites, {query})).sites;

test('repeats safely, keeps ids and terms, and names bad lines', async () => {
  const csv = depth =>
    `name,lat,lng,country,maxDepthM,id\nZorro Wall,10,20,td,${depth},7\nNowhere,95,20,TD,,8\n\nShifted,1,5,2,5,TD,,9\n`;
  const terms = ['--licence', 'CC0', '--credit', 'Club survey'];
  const report = await load(file('club.csv', csv(18)), ...terms);
  expect(report).toMatch(
    /club.csv, line 3: lat: .*\nclub.csv, line 5: 8 cells/,
  );
  expect(report).toContain(
    '1 added, 0 updated, 0 unchanged, 0 duplicates, 2 skipped',
  );
  const [site] = await search('zorro');
  expect(site).toMatchObject({
    country: 'TD',
    source: 'club',
    licence: 'CC0',
    credit: 'Club survey',
  });
  expect(await load(file('club.csv', csv(18)), ...terms)).toContain(
    '0 added, 0 updated, 1 unchanged',
  );
  await load(file('club.csv', csv(22)), ...terms);
  expect(await search('zorro')).toEqual([{...site, maxDepthM: 22}]);
  expect(
    await load(file('shop.csv', 'name,lat,lng\nThe Zorro Wall,10.001,20')),
  ).toContain('1 duplicates');
});

test('a better row takes over a starter site and its id', async () => {
  const [starter] = await search('zenobia');
  await load(file('better.csv', 'name,lat,lng\nMS Zenobia wreck,34.9,33.66'));
  expect(await search('zenobia')).toMatchObject([
    {id: starter.id, lat: 34.9, type: 'wreck', approximate: false},
  ]);
});

test.each([
  [
    'semicolons and decimal commas',
    'My sites\r\n\r\nSite Name;Latitude;Longitude;Country\r\nÎle Verte;43,16;5,62;Frankreich\r\n;;;\r\n',
  ],
  [
    'UTF-16 with tabs',
    Buffer.from(
      '\ufeffname\ttype\tlat\tlon\nÎle Verte\t\t43.16\t5.62\n',
      'utf16le',
    ),
  ],
  ['exponents and a broken name', 'name,lat,lng\n"Île\n Verte",4.316E+01,5.62'],
  [
    'GeoJSON',
    {
      features: [
        {
          properties: {NAME: 'Île Verte'},
          geometry: {type: 'Point', coordinates: [5.62, 43.16]},
        },
      ],
    },
  ],
])('reads %s', async (_, content) => {
  expect(await readSites([file('sample', content)])).toMatchObject({
    bad: [],
    incoming: [{name: 'Île Verte', lat: 43.16, lng: 5.62, country: 'FR'}],
  });
});

test('says why a file cannot be read', async () => {
  await expect(load(file('a.csv', 'x,y\n1,2'))).rejects.toThrow(
    'no header row',
  );
  await expect(load(file('a.json', '{"features":['))).rejects.toThrow('a.json');
  await expect(
    load(file('a.csv', Buffer.from('name,lat,lng\nÎle,43,5', 'latin1'))),
  ).rejects.toThrow('line 2: the text is not UTF-8');
});

test('reads Overpass JSON from a URL, leaving out shops', async () => {
  const tags = {
    sport: 'scuba_diving',
    name: 'Xerxes Bank',
    'scuba_diving:type:wall': 'yes',
    'scuba_diving:maxdepth': '30 m',
  };
  const elements = [
    {type: 'way', id: 1, center: {lat: 12.2, lon: -68.35}, tags},
    {
      type: 'node',
      id: 2,
      lat: 12,
      lon: -68,
      tags: {...tags, shop: 'scuba_diving'},
    },
  ];
  const host = createServer((request, response) =>
    response
      .writeHead(request.url === '/q' ? 200 : 404, {connection: 'close'})
      .end(JSON.stringify({elements})),
  );
  await once(host.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${host.address().port}`;
  try {
    expect(await load(`${url}/q`)).toContain('element 2: a business');
    await expect(load(`${url}/gone`)).rejects.toThrow('answered 404');
  } finally {
    host.close();
  }
  expect(await search('xerxes')).toMatchObject([
    {
      country: 'BQ',
      type: 'wall',
      maxDepthM: 30,
      licence: 'ODbL 1.0',
      approximate: true,
    },
  ]);
});

test('reads a Submersion release, without the rows that are not open', async () => {
  const row = {
    name: 'Yarra Barge',
    lat: 30,
    lon: -81,
    country_code: 'US',
    trust: 'verified',
  };
  const release = {
    metadata: {
      format: 2,
      sources: {
        ukho: {credit: 'UKHO', licence: 'OGL'},
        tpwd: {own_terms: 'Not for sale.'},
      },
    },
    sites: [
      {
        ...row,
        id: 'ukho_1',
        source: 'ukho',
        source_ref: 'shared',
        kind: 'register',
        types: ['wreck'],
        min_depth_m: 9,
      },
      {...row, id: 'osm_node_5', source: 'osm'},
      {...row, id: 'tpwd_1', source: 'tpwd'},
    ],
  };
  expect(await readSites([file('open.json', release)])).toMatchObject({
    incoming: [
      {
        sourceRef: 'ukho_1',
        evidence: 'feature',
        type: 'wreck',
        minDepthM: 9,
        credit: 'UKHO',
        licence: 'OGL',
      },
      {sourceRef: 'node/5', evidence: 'diveSite'},
    ],
    bad: ['open.json, site 3: not open: Not for sale.'],
  });
});

const OPEN_DATA = '../shared/sites';
(existsSync(OPEN_DATA) ? test : test.skip)(
  'SITE_CATALOGUE loads the open data whole (skipped without the folder)',
  async () => {
    const full = await startServer({SITE_CATALOGUE: OPEN_DATA});
    const reader = await full.createDiver();
    const device = await openDevice(reader);
    try {
      expect((await search('thistlegorm', reader))[0]).toMatchObject({
        name: 'SS Thistlegorm',
        type: 'wreck',
        source: 'osm',
      });
      expect(await full.command('sites', 'import', OPEN_DATA)).toBe(
        '0 added, 0 updated, 14229 unchanged, 0 duplicates, 0 skipped. The catalogue holds 14229 sites.',
      );
      const catalogue = catalogueOf(device.workspace);
      await catalogue.refreshed();
      await catalogue.ready();
      expect(catalogue.state.getState().index.size).toBe(14229);
    } finally {
      await device.close();
      await full.close();
    }
  },
  180_000,
);
