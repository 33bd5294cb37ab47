import {TextDecoder, getBOMEncoding} from '@exodus/bytes/encoding-lite.js';
import {UnreadableFile} from '../failure';

export const HEAD_BYTES = 256;
const DECLARED = /^\s*<\?xml[^>]*encoding\s*=\s*["']\s*([^"'\s]+)/i;

function encodingOf(head: Uint8Array) {
  const marked = getBOMEncoding(head);
  if (marked) {
    return marked;
  }
  const opening = new TextDecoder('latin1').decode(
    head.subarray(0, HEAD_BYTES),
  );
  if (!/^\s*(<|$)/.test(opening)) {
    throw new UnreadableFile('notLogbook');
  }
  // A declaration that reads as single bytes is not UTF-16, whatever it says.
  const declared = DECLARED.exec(opening)?.[1] ?? 'utf-8';
  return /^utf-?16/i.test(declared) ? 'utf-8' : declared;
}

/** Decodes a document's chunks by its byte-order mark or its declaration. */
export function xmlDecoder(head: Uint8Array) {
  const encoding = encodingOf(head);
  let decoder: InstanceType<typeof TextDecoder>;
  try {
    decoder = new TextDecoder(encoding, {fatal: true});
    decoder.decode();
  } catch {
    throw new UnreadableFile('unknownEncoding', encoding);
  }
  return (chunk: Uint8Array) => {
    try {
      return decoder.decode(chunk, {stream: true});
    } catch {
      throw new UnreadableFile('encoding', encoding);
    }
  };
}

export function joinBytes(chunks: Uint8Array[]) {
  const whole = new Uint8Array(
    chunks.reduce((sum, one) => sum + one.length, 0),
  );
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}
