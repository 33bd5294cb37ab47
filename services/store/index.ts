import type {KeyValueStore} from '../../models/platform';
import type {RecordTypeName} from '../../models/sync/recordTypes';
import type {Clock} from '../../models/time';
import {Collection} from './collection';
import {RecordStore} from './recordStore';

/** The record store, with a typed view for each type of record. */
export class Records extends RecordStore {
  private readonly collections = new Map<RecordTypeName, unknown>();

  constructor(
    storage: KeyValueStore,
    private readonly now: Clock,
  ) {
    super(storage);
  }

  of<Name extends RecordTypeName>(type: Name) {
    if (!this.collections.has(type)) {
      this.collections.set(type, new Collection(this, type, this.now));
    }
    return this.collections.get(type) as Collection<Name>;
  }
}
