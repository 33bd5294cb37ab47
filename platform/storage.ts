import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from '../models/platform';

/** SQLite on a phone; the library itself uses IndexedDB in a browser. */
export const openStorage = (name: string): KeyValueStore =>
  createAsyncStorage(name);
