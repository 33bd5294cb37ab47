import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {z} from 'zod';

const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.iso.datetime(),
  migration: z.number(),
  rows: z.record(z.string(), z.int()),
  sequences: z.array(z.object({name: z.string(), value: z.string()})),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Written last, so a folder without it is an unfinished backup. */
export const manifestFile = (folder: string) => join(folder, 'manifest.json');

export const tableFile = (folder: string, table: string) =>
  join(folder, `${table}.jsonl.gz`);

export async function readManifest(folder: string) {
  try {
    return manifestSchema.parse(
      JSON.parse(await readFile(manifestFile(folder), 'utf8')),
    );
  } catch {
    throw new Error(
      `${folder} is not a finished backup that this release can read.`,
    );
  }
}

export const mediaFolder = (folder: string) => join(folder, 'media');
