import {exportFileName, writeUddf} from '../../formats/uddf/writer';
import type {Dive} from '../../models/dive';
import type {OutgoingFile} from '../../models/files';
import {localDay} from '../../models/time';
import type {Workspace} from '../workspace';
import {byPercent, createPause} from './pacing';
import {sitePositionsOf} from './sitePositions';
import {untilCaughtUp} from './untilCaughtUp';

export type ExportStep = 'syncing' | 'fetching' | 'writing';

export interface ExportRequest {
  /** Every dive when absent. */
  diveIds?: readonly string[];
  ownerName?: string;
  /** The diver was told that some profiles cannot be had, and went on. */
  withoutMissingProfiles?: boolean;
  createFile(name: string): Promise<OutgoingFile>;
  signal?: AbortSignal;
  onProgress?(step: ExportStep, fraction: number): void;
}

export class ProfilesMissing extends Error {
  constructor(readonly count: number) {
    super(`${count} profiles are not on this device`);
  }
}

/** The file system refused, which on a phone means that it is full. */
export class CannotWrite extends Error {}

const orCannotWrite = <Result>(writing: Promise<Result>) =>
  writing.catch((error: Error): never => {
    throw new CannotWrite(error.message);
  });

/** The ids of the dives whose profile is still absent after trying to fetch it. */
async function fetchProfiles(
  {attachments}: Workspace,
  dives: Dive[],
  {signal, onProgress, withoutMissingProfiles}: ExportRequest,
) {
  const ids = dives.map(dive => dive.id);
  const wanted = attachments.missing(ids);
  if (wanted.length && !withoutMissingProfiles) {
    onProgress?.('fetching', 0);
    // Whatever stopped the download, what is missing is counted below.
    await attachments
      .download(wanted, {
        signal,
        onProgress: done => onProgress?.('fetching', done / wanted.length),
      })
      .catch(() => undefined);
  }
  return new Set(attachments.missing(ids).map(ref => ref.recordId));
}

function chosen({records}: Workspace, diveIds?: readonly string[]) {
  const gear = records.of('gear').all();
  if (!diveIds) {
    return {dives: records.of('dive').all(), gear};
  }
  const dives = diveIds.flatMap(id => records.of('dive').get(id) ?? []);
  const used = new Set(dives.flatMap(dive => dive.gearIds));
  return {dives, gear: gear.filter(item => used.has(item.id))};
}

/** Writes the device's dives, unsent edits included, or leaves no file at all. */
export async function exportDives(
  workspace: Workspace,
  request: ExportRequest,
) {
  const {diveIds, ownerName, signal, onProgress} = request;
  const pause = createPause(signal);
  onProgress?.('syncing', 0);
  const isUpToDate = await untilCaughtUp(workspace, signal);
  const {dives, gear} = chosen(workspace, diveIds);
  const {sitePositions, mayLackSome} = await sitePositionsOf(workspace, dives);
  const lacking = await fetchProfiles(workspace, dives, request);
  await pause();
  if (lacking.size && !request.withoutMissingProfiles) {
    throw new ProfilesMissing(lacking.size);
  }

  onProgress?.('writing', 0);
  const now = workspace.now();
  const onlyDive = diveIds?.length === 1 ? dives[0] : undefined;
  const name = exportFileName(localDay(new Date(now)), onlyDive?.diveNumber);
  const file = await orCannotWrite(request.createFile(name));
  const showProgress = byPercent(share => onProgress?.('writing', share));
  let divesInFile = 0;
  try {
    await writeUddf(
      {
        dives: dives.map(dive =>
          lacking.has(dive.id) ? {...dive, profile: undefined} : dive,
        ),
        gear,
        ownerName,
        sitePositions,
        now,
        loadProfiles: batch =>
          workspace.attachments.readStored(batch.map(dive => dive.id)),
      },
      {
        pause,
        async write(text) {
          await orCannotWrite(file.append(text));
          // A diver's own text is escaped, so it cannot imitate this tag.
          divesInFile += text.split('</dive>').length - 1;
          showProgress(divesInFile / (dives.length || 1));
        },
      },
    );
    if (divesInFile !== dives.length) {
      throw new Error(`${divesInFile} of ${dives.length} dives were written`);
    }
    const bytes = await orCannotWrite(file.finish());
    await pause();
    return {
      file,
      bytes,
      diveCount: divesInFile,
      profilesLeftOut: lacking.size,
      mayLackPositions: mayLackSome,
      mayLackRecentDives: !diveIds && !isUpToDate,
    };
  } catch (error) {
    await file.discard();
    throw error;
  }
}
export type ExportResult = Awaited<ReturnType<typeof exportDives>>;
