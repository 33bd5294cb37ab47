import {Unzip, UnzipInflate, unzipSync} from 'fflate';
import {openDocument} from './document';
import type {Collector} from './draft';
import {UnreadableFile} from './failure';
import {LIMITS} from './limits';
import type {Pause} from './logbook';

/** Logbooks inflate 10 to 30 times, so this is one step's worth of XML. */
const SLICE_BYTES = 4096;
const LOGBOOK_MEMBER = /^(?!__MACOSX\/).*\.(xml|uddf|ssrf)$/i;

export const isZip = (head: Uint8Array) => head[0] === 0x50 && head[1] === 0x4b;

/** Each member's stated size, from the directory alone: nothing is inflated. */
function listMembers(zip: Uint8Array) {
  const sizes = new Map<string, number>();
  let count = 0;
  let total = 0;
  unzipSync(zip, {
    filter({name, originalSize}) {
      total += originalSize;
      if (++count > LIMITS.zipMembers || total > LIMITS.unzippedBytes) {
        throw new UnreadableFile('zipTooLarge');
      }
      if (LOGBOOK_MEMBER.test(name)) {
        sizes.set(name, originalSize);
      }
      return false;
    },
  });
  return sizes;
}

function orDamaged<Result>(unpack: () => Result) {
  try {
    return unpack();
  } catch (error) {
    throw error instanceof UnreadableFile
      ? error
      : new UnreadableFile('zipDamaged');
  }
}

interface Member {
  name: string;
  document: ReturnType<typeof openDocument>;
  failure?: UnreadableFile;
}

function startUnzip(
  sizes: Map<string, number>,
  collector: Collector,
  onMember: (member: Member) => void,
) {
  const unzip = new Unzip(file => {
    let left = sizes.get(file.name) ?? 0;
    if (!sizes.delete(file.name)) {
      return;
    }
    const member: Member = {name: file.name, document: openDocument(collector)};
    file.ondata = (error, data, isLast) => {
      left -= data?.length ?? 0;
      if (error || left < 0 || (isLast && left > 0)) {
        throw new UnreadableFile('zipDamaged');
      }
      try {
        if (!member.failure) {
          member.document.push(data);
        }
      } catch (failure) {
        member.failure = asUnreadable(failure);
      }
      if (isLast) {
        onMember(member);
      }
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  return unzip;
}

function asUnreadable(error: unknown) {
  if (error instanceof UnreadableFile) {
    return error;
  }
  throw error;
}

/** Reads the logbooks in a zip: Divelogs.de's has one document for each dive. */
export async function readZip(
  zip: Uint8Array,
  collector: Collector,
  onProgress: (bytesRead: number) => Promise<void> | void,
  pause?: Pause,
) {
  const unread = orDamaged(() => listMembers(zip));
  const ready: Member[] = [];
  const unzip = startUnzip(unread, collector, member => ready.push(member));
  let firstFailure: UnreadableFile | undefined;
  let anyRead = false;
  for (let at = 0; at < zip.length; at += SLICE_BYTES) {
    const end = Math.min(zip.length, at + SLICE_BYTES);
    orDamaged(() => unzip.push(zip.subarray(at, end), end === zip.length));
    for (const {name, document, failure} of ready.splice(0)) {
      try {
        if (failure) {
          throw failure;
        }
        await document.finish(pause);
        anyRead = true;
      } catch (error) {
        firstFailure ??= asUnreadable(error);
        if (asUnreadable(error).code !== 'otherXml') {
          collector.skip('damaged', name);
        }
      }
    }
    await onProgress(end);
  }
  if (unread.size) {
    throw new UnreadableFile('zipDamaged');
  }
  if (!anyRead) {
    throw firstFailure ?? new UnreadableFile('zipWithoutLogbook');
  }
}
