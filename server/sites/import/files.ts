import {createReadStream} from 'node:fs';
import {readdir, stat} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {MINUTE} from '../../../models/time';

const MAX_FILE_MB = 200;
const CATALOGUE_FILE = /^[^.].*\.(csv|tsv|json|geojson)$/i;

export const isUrl = (location: string) => /^https?:\/\//i.test(location);

/** The URL, the file, or the folder's catalogue files in order of name. */
export async function filesAt(location: string, cwd: string) {
  if (isUrl(location)) {
    return [location];
  }
  const path = resolve(cwd, location);
  if (!(await stat(path)).isDirectory()) {
    return [path];
  }
  const names = (await readdir(path)).filter(name => CATALOGUE_FILE.test(name));
  if (names.length === 0) {
    throw new Error(`${path} holds no .csv, .tsv, .json or .geojson file.`);
  }
  return names.sort().map(name => join(path, name));
}

async function download(url: string) {
  const response = await fetch(url, {signal: AbortSignal.timeout(5 * MINUTE)});
  if (!response.ok || !response.body) {
    throw new Error(`the server answered ${response.status}`);
  }
  return response.body;
}

export async function readBytes(file: string) {
  const chunks: Uint8Array[] = [];
  let size = 0;
  const stream = isUrl(file) ? await download(file) : createReadStream(file);
  for await (const chunk of stream) {
    chunks.push(chunk);
    size += chunk.length;
    if (size > MAX_FILE_MB * 2 ** 20) {
      throw new Error(`larger than ${MAX_FILE_MB} MB`);
    }
  }
  return Buffer.concat(chunks);
}
