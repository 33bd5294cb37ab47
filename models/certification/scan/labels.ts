/** What one kind of value (dates, numbers) and its labels look like on a card. */
export interface Vocabulary<Meaning extends string> {
  value: RegExp;
  /** Where several match at one place, the first listed wins. */
  labels: [Meaning, RegExp][];
  /** A label that is often printed with no such value at all. */
  optional?: Meaning;
}

export interface CardValue<Meaning> {
  text: string;
  /** Absent when no label can safely be tied to the value. */
  meaning?: Meaning;
  besideLabel: boolean;
}

interface Token<Meaning> {
  line: number;
  text: string;
  /** Set on labels only. */
  meaning?: Meaning;
}

// A column of labels may be read before the column of its values.
const MAX_LINES_APART = 3;

function tokensOf<Meaning extends string>(
  lines: string[],
  {value, labels}: Vocabulary<Meaning>,
) {
  const patterns = [...labels.map(([, label]) => label), value];
  const any = new RegExp(patterns.map(p => `(${p.source})`).join('|'), 'gi');
  return lines.flatMap((text, line) =>
    [...text.matchAll(any)].map((match): Token<Meaning> => ({
      line,
      text: match[0],
      meaning: labels.find((_, index) => match[index + 1])?.[0],
    })),
  );
}

/**
 * The label of each value that stands above or below it. They pair in reading
 * order, which proves nothing once a label or a value has gone unread.
 */
function pairAcrossLines<Meaning>(loose: Token<Meaning>[], optional?: Meaning) {
  const values = loose.filter(token => !token.meaning);
  const standsOverValue = ({line}: Token<Meaning>) =>
    values.some(value => value.line === line || value.line === line + 1);
  const labels = loose.filter(
    token =>
      token.meaning && (token.meaning !== optional || standsOverValue(token)),
  );
  const isNear = (label: Token<Meaning>, index: number) =>
    Math.abs(label.line - (values[index]?.line ?? Infinity)) <= MAX_LINES_APART;
  const pairs = labels.length === values.length && labels.every(isNear);
  return new Map(pairs ? values.map((value, at) => [value, labels[at]]) : []);
}

/** Every value of one kind on the card, with the meaning of its label. */
export function labelledValues<Meaning extends string>(
  lines: string[],
  vocabulary: Vocabulary<Meaning>,
): CardValue<Meaning>[] {
  const tokens = tokensOf(lines, vocabulary);
  const beside = new Map<Token<Meaning>, Token<Meaning>>();
  tokens.forEach((token, index) => {
    const before = tokens[index - 1];
    if (!token.meaning && before?.meaning && before.line === token.line) {
      beside.set(token, before);
    }
  });
  const taken = new Set([...beside].flat());
  const apart = pairAcrossLines(
    tokens.filter(token => !taken.has(token)),
    vocabulary.optional,
  );
  return tokens
    .filter(token => !token.meaning)
    .map(token => ({
      text: token.text,
      meaning: (beside.get(token) ?? apart.get(token))?.meaning,
      besideLabel: beside.has(token),
    }));
}
