import {parse} from 'csv-parse/sync';
import {HEADINGS, plainKey, type RawRecord} from './record';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_BEFORE_HEADER = 30;

/** The header may follow a title, and shows which delimiter the file uses. */
function findHeader(text: string) {
  const lines = text.split('\n', LINES_BEFORE_HEADER);
  for (const [at, line] of lines.entries()) {
    const delimiter = DELIMITERS.find(each => {
      const cells = line.split(each).map(plainKey);
      return [HEADINGS.name, HEADINGS.lat, HEADINGS.lng].every(headings =>
        headings.some(heading => cells.includes(heading)),
      );
    });
    if (delimiter) {
      return {delimiter, from_line: at + 1};
    }
  }
  throw new Error('no header row with name, lat and lng was found');
}

export function readCsv(file: string): RawRecord[] {
  const text = file.replace(/\r\n?/g, '\n');
  const lines: number[] = [];
  const layout = findHeader(text);
  const [header = [], ...rows] = parse(text, {
    ...layout,
    ltrim: layout.delimiter !== '\t',
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    on_record(record, info) {
      lines.push(info.lines);
      return record;
    },
  });
  return rows.map((cells, at) => ({
    place: `line ${lines[at + 1]}`,
    fields: Object.fromEntries(header.map((key, i) => [key, cells[i]])),
    problem: cells.slice(header.length).some(cell => cell.trim())
      ? `${cells.length} cells under ${header.length} headings`
      : undefined,
  }));
}
