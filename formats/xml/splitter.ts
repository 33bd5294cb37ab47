import {UnreadableFile} from '../failure';
import {LIMITS} from '../limits';
import {SampleRun} from '../samples/run';
import {parseElement, type Element} from './element';

/** What the splitter needs to know of one format. */
export interface Dialect {
  /** Records are the small elements that are parsed whole: a dive, a site. */
  isRecord(name: string, parent?: string): boolean;
  /** Each run of samples is replaced by one sample whose `run` indexes `runs`. */
  readRecord(record: Element, runs: SampleRun[]): void;
  sampleName: string;
  /** Reads plainly written samples from `at` on; returns where it stopped. */
  scanSamples(text: string, at: number, run: SampleRun): number;
  /** Reads one sample that the scanner left to the parser. */
  readSample(sample: Element, run: SampleRun): void;
}

interface OpenElement {
  tag: string;
  name: string;
  run?: SampleRun;
}

/** The text of an element that is being collected for the parser. */
interface Capture {
  depth: number;
  pieces: string[];
  length: number;
}

const TAG =
  /<(\/?)([^\s<>/"'=:]+:)?([^\s<>/"'=:]+)(?=[\s/>])[^<>"']*(?:(?:"[^"<]*"|'[^'<]*')[^<>"']*)*>/y;
const DECLARATION_END = /[>[]/g;
const LONGEST_OPENER = '<![CDATA['.length;
const INCOMPLETE = -1;
/** Left for the next chunk, so that a sample is not met half arrived. */
const MARGIN = 600;

/**
 * Cuts a stream of XML into records without ever holding the document, and
 * checks that its tags balance, which the parser does not.
 */
export class Splitter {
  private readonly dialectOf: (root: string) => Dialect;
  private dialect?: Dialect;
  private readonly open: OpenElement[] = [];
  private record?: Capture;
  private sample?: Capture;
  private runs: SampleRun[] = [];
  private text = '';
  /** Where in `text` the part that no capture has taken yet begins. */
  private taken = 0;

  constructor(dialectOf: (root: string) => Dialect) {
    this.dialectOf = dialectOf;
  }

  push(chunk: string, margin = MARGIN) {
    const text = (this.text += chunk);
    let at = text.indexOf('<');
    while (at >= 0 && at < text.length - margin) {
      const end = this.readMarkup(at);
      if (end === INCOMPLETE) {
        break;
      }
      at = text.indexOf('<', end);
    }
    this.take(at < 0 ? text.length : at);
    this.text = text.slice(this.taken);
    this.taken = 0;
    if (this.text.length > LIMITS.recordLength) {
      throw new UnreadableFile('recordTooLarge');
    }
  }

  end() {
    this.push('', 0);
    if (this.open.length || (this.text && !this.dialect)) {
      throw new UnreadableFile('truncated');
    }
    if (!this.dialect) {
      throw new UnreadableFile('notLogbook');
    }
  }

  private take(until: number) {
    const capture = this.sample ?? this.record;
    if (capture && until > this.taken) {
      capture.pieces.push(this.text.slice(this.taken, until));
      capture.length += until - this.taken;
      if (capture.length > LIMITS.recordLength) {
        throw new UnreadableFile('recordTooLarge');
      }
    }
    this.taken = until;
  }

  private readMarkup(at: number) {
    const {text} = this;
    const kind = text[at + 1];
    if (kind === '!' || kind === '?') {
      return this.skipNonElement(at);
    }
    TAG.lastIndex = at;
    const parts = TAG.exec(text);
    if (!parts) {
      if (text.includes('<', at + 1)) {
        throw new UnreadableFile('malformed', text.slice(at, at + 40));
      }
      return INCOMPLETE;
    }
    const end = TAG.lastIndex;
    const prefix = parts[2] ?? '';
    const name = parts[3]!;
    if (!parts[1]) {
      const scanned = this.openElement(prefix, name, at);
      if (scanned > at) {
        return scanned;
      }
    }
    if (parts[1] || text[end - 2] === '/') {
      this.closeElement(prefix + name, end);
    }
    return end;
  }

  private skipNonElement(at: number) {
    const {text} = this;
    const after = (closer: string) => {
      const found = text.indexOf(closer, at + 2);
      return found < 0 ? INCOMPLETE : found + closer.length;
    };
    if (text[at + 1] === '?') {
      return after('?>');
    }
    if (text.startsWith('<!--', at)) {
      return after('-->');
    }
    if (text.startsWith('<![CDATA[', at)) {
      return after(']]>');
    }
    if (text.length - at < LONGEST_OPENER) {
      return INCOMPLETE;
    }
    if (text.startsWith('<!ENTITY', at)) {
      throw new UnreadableFile('entities');
    }
    if (this.dialect) {
      throw new UnreadableFile('malformed', text.slice(at, at + 40));
    }
    // A DOCTYPE's inner declarations are then met one by one.
    DECLARATION_END.lastIndex = at;
    return DECLARATION_END.test(text) ? DECLARATION_END.lastIndex : INCOMPLETE;
  }

  /** Returns the end of the samples that were scanned here, else `at`. */
  private openElement(prefix: string, name: string, at: number) {
    const depth = this.open.length;
    const parent = this.open[depth - 1];
    if (!parent && this.dialect) {
      throw new UnreadableFile('malformed', `a second root, <${name}>`);
    }
    if (depth >= LIMITS.nesting) {
      throw new UnreadableFile('tooDeep');
    }
    const dialect = (this.dialect ??= this.dialectOf(name));
    if (!this.record) {
      if (dialect.isRecord(name, parent?.name)) {
        this.take(at);
        this.record = {depth, pieces: [], length: 0};
      }
    } else if (name === dialect.sampleName && parent && !this.sample) {
      this.take(at);
      if (!parent.run) {
        this.record.pieces.push(`<${name} run="${this.runs.length}"/>`);
        this.runs.push((parent.run = new SampleRun()));
      }
      this.taken = dialect.scanSamples(this.text, at, parent.run);
      if (parent.run.length > LIMITS.samplesPerDive) {
        throw new UnreadableFile('recordTooLarge');
      }
      if (this.taken > at) {
        return this.taken;
      }
      this.sample = {depth, pieces: [], length: 0};
    }
    this.open.push({tag: prefix + name, name});
    return at;
  }

  private closeElement(tag: string, end: number) {
    const opened = this.open.pop()?.tag;
    if (opened !== tag) {
      throw new UnreadableFile('malformed', `</${tag}> closes <${opened}>`);
    }
    const capture = this.sample ?? this.record;
    if (capture?.depth !== this.open.length) {
      return;
    }
    this.take(end);
    const element = parseElement(capture.pieces.join(''));
    if (this.sample) {
      this.sample = undefined;
      this.dialect!.readSample(element, this.open[capture.depth - 1]!.run!);
    } else {
      const {runs} = this;
      this.record = undefined;
      this.runs = [];
      this.dialect!.readRecord(element, runs);
    }
  }
}
