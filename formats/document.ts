import {DIVELOGS_ROOT, divelogsReader} from './divelogs/reader';
import type {Collector} from './draft';
import {UnreadableFile} from './failure';
import {LIMITS} from './limits';
import {forEachPaced, type Pause} from './logbook';
import type {Reader} from './reader';
import {subsurfaceReader} from './subsurface/reader';
import {uddfReader} from './uddf/reader';
import {HEAD_BYTES, joinBytes, xmlDecoder} from './xml/decode';
import {Splitter} from './xml/splitter';

const READERS = new Map([
  ['uddf', uddfReader],
  ['divelog', subsurfaceReader],
  ['dives', subsurfaceReader],
  [DIVELOGS_ROOT, divelogsReader],
]);

/** One XML document, fed in chunks. It gives no dive unless it proves whole. */
export function openDocument(collector: Collector) {
  let reader: Reader | undefined;
  let decode: ReturnType<typeof xmlDecoder> | undefined;
  const splitter = new Splitter(root => {
    reader = READERS.get(root)?.(collector);
    if (!reader) {
      throw new UnreadableFile('otherXml', `<${root}>`);
    }
    return reader;
  });
  // Chunks wait here until they are sure to hold the XML declaration.
  const head: Uint8Array[] = [];
  let headLength = 0;
  const flushHead = () => {
    const bytes = joinBytes(head);
    decode = xmlDecoder(bytes);
    splitter.push(decode(bytes));
  };
  return {
    push(chunk: Uint8Array) {
      if (decode) {
        splitter.push(decode(chunk));
      } else {
        head.push(chunk);
        headLength += chunk.length;
        if (headLength >= HEAD_BYTES) {
          flushHead();
        }
      }
      if (reader && reader.dives.length > LIMITS.dives) {
        throw new UnreadableFile('tooLarge');
      }
    },
    async finish(pause?: Pause) {
      if (!decode) {
        flushHead();
      }
      splitter.end();
      await forEachPaced(reader?.dives ?? [], pause, draft =>
        collector.addDive(draft()),
      );
    },
  };
}
