import {randomUUID} from 'node:crypto';
import {pushChanges} from '../models/api/sync';
import {diveFields, type Dive} from '../models/dive';
import {createProfile, type Sample} from '../models/dive/profile';
import type {Api} from '../services/api';

export const aDive = (fields: Partial<Dive> = {}) =>
  diveFields.parse({
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    diveNumber: 1,
    startAt: '2024-05-04T09:30:00',
    siteNameFree: 'House Reef',
    maxDepthM: 18,
    durationMin: 45,
    ...fields,
  });

export const SAMPLES: Sample[] = [0, 9, 17, 18, 16, 14, 12, 8, 5, 0].map(
  (depthM, i) => ({
    tSec: i * 300,
    depthM,
    tempC: 27 - depthM / 10,
  }),
);

/** Writes a dive through the sync API, as a new device would. */
export async function pushDive(
  api: Api,
  fields: Partial<Dive> = {},
  {samples, deleted}: {samples?: Sample[]; deleted?: boolean} = {},
) {
  const recorded = samples && createProfile(samples);
  const dive = aDive({...fields, ...(recorded && {profile: recorded.profile})});
  const edited = [
    ...Object.keys(dive),
    ...(deleted === undefined ? [] : ['$deleted']),
  ];
  const {results} = await api.call(pushChanges, {
    deviceId: randomUUID(),
    sentAt: Date.now(),
    changes: [
      {
        type: 'dive',
        id: dive.id,
        baseVersion: Number.MAX_SAFE_INTEGER,
        data: dive,
        deleted: deleted ?? false,
        edits: [{seq: 1, at: Date.now(), fields: edited}],
        attachment: recorded?.packed,
      },
    ],
  });
  if (results[0] && 'refusal' in results[0]) {
    throw new Error(results[0].refusal.message);
  }
  return dive;
}
