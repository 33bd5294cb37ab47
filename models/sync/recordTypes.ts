import {certificationSchemaAt, type Certification} from '../certification';
import {diveSchemaAt, type Dive} from '../dive';
import {isPackedProfile} from '../dive/profile';
import {gearSchema, type Gear} from '../gear';
import type {RecordType, SyncedRecord} from './record';

/** Everything that syncs. A new type needs an entry here and below, no more. */
export interface RecordData {
  dive: Dive;
  gear: Gear;
  certification: Certification;
}
export type RecordTypeName = keyof RecordData;

const RECORD_TYPES: {[Name in RecordTypeName]: RecordType<RecordData[Name]>} = {
  dive: {
    schemaAt: diveSchemaAt,
    linkedFields: [
      ['startAt', 'utcOffsetMin'],
      ['siteId', 'siteNameFree'],
      ['lat', 'lng'],
      ['durationMin', 'durationSec'],
      ['tanks', 'gasO2Pct', 'startBar', 'endBar'],
      ['buddyProfileIds', 'buddyNames'],
    ],
    recoverableText: ['notes', 'siteNameFree'],
    attachment: {idOf: dive => dive.profile?.id, isValid: isPackedProfile},
  },
  gear: {schemaAt: () => gearSchema, linkedFields: [['brand', 'model']]},
  certification: {
    schemaAt: certificationSchemaAt,
    linkedFields: [['agency', 'level']],
  },
};

export const RECORD_TYPE_NAMES = Object.keys(RECORD_TYPES) as RecordTypeName[];

export const recordType = (name: RecordTypeName): RecordType<SyncedRecord> =>
  RECORD_TYPES[name];
