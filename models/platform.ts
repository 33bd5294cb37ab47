/** The part of AsyncStorage that the app uses. `setMany` is atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

/** Android reads at most this many keys in one call. */
export const MAX_KEYS_PER_READ = 500;

/** One secret text, in the keychain on a phone. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** Copies of picked photos and videos, which must outlive a restart. */
export interface FileStore {
  copyIn(name: string, uri: string): Promise<void>;
  /** An address that an image or a player can show. */
  uriOf(name: string): Promise<string>;
  /** What `FormData` takes to send the file. */
  formPart(name: string): Promise<Blob>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports now and on each change; returns the way to stop. */
  watch(listener: (connected: boolean) => void): () => void;
}
