/** A file that is read piece by piece, wherever it is kept. */
export interface ReadableFile {
  name: string;
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface PickedFiles {
  files: ReadableFile[];
  /** Deletes any copies that picking made. */
  release(): Promise<void>;
}

/** A temporary file that the diver can take out of the app. */
export interface OutgoingFile {
  name: string;
  append(text: string): Promise<void>;
  /** Resolves to the size in bytes, and rejects unless all of it is stored. */
  finish(): Promise<number>;
  /** The share sheet on a phone, a download in a browser. */
  share(): Promise<void>;
  discard(): Promise<void>;
}
