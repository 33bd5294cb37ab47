import {daySchema} from '../../time';
import {labelledValues, type Vocabulary} from './labels';

// How each month's name begins in the app's six languages.
const MONTHS = [
  'jan|ene|gen',
  'feb|fev',
  'mar|maa|mrt|mrz',
  'apr|abr|avr',
  'may|mai|mag|mei',
  'jun|juin|giu',
  'jul|juil|lug',
  'aug|ago|aou',
  'sep|set',
  'oct|okt|ott',
  'nov',
  'dec|dez|dic',
];
const MONTH = `(?:${MONTHS.join('|')})[a-z]*`;
const GAP = '[ ./,-]{0,3}';
const YEAR = '(?:19|20)?\\d\\d';

export const DATE = new RegExp(
  `\\b(?:${[
    '(?:19|20)\\d\\d[./-]\\d\\d?[./-]\\d\\d?',
    `\\d\\d?[./-] ?\\d\\d?[./-] ?${YEAR}`,
    `\\d\\d?${GAP}${MONTH}${GAP}${YEAR}`,
    `${MONTH}${GAP}\\d\\d?[ ./,-]{1,3}${YEAR}`,
  ].join('|')})\\b(?!/)`,
  'gi',
);

const BIRTH =
  /(?:date (?:of |de )?)?(?:birth ?(?:date|day)?|naissance)|\bd\.? ?o\.? ?b\b|\bborn\b|\bb-?date|\bgeb(?:urts|oorte|oren|\.)\w*|nacimiento|nascita/;

const DATES: Vocabulary<'birth' | 'other' | 'issued' | 'bare'> = {
  value: DATE,
  labels: [
    ['birth', BIRTH],
    [
      'other',
      /(?:date of )?(?:\bexp(?:ir\w*|\b)|valid (?:until|thru|through|to)|\b(?:re)?print\w*|renew\w*|gultig bis)(?: date)?/,
    ],
    [
      'issued',
      /\b(?:cert\w*\.?|issued?|completion) ?date|date (?:of )?(?:issue|cert)\w*|\b(?:issued|certified)\b(?! by)|ausgestellt|ausstellungsdatum|delivree? le/,
    ],
    ['bare', /\b(?:date|datum|fecha|data)\b/],
  ],
};

/** Every real, past day that the printed date could mean. */
function readings(printed: string, today: string) {
  const [a = '', b = '', c = ''] = printed.match(/\d+|[a-z]+/gi) ?? [];
  const monthNamed = (name: string) =>
    String(MONTHS.findIndex(m => new RegExp(`^(?:${m})`, 'i').test(name)) + 1);
  const day = (year: string, month: string, date: string) => {
    const rest = `-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
    const century = `20${year}${rest}` <= today ? '20' : '19';
    return (year.length === 2 ? century : '') + year + rest;
  };
  let days = [day(c, b, a), day(c, a, b)];
  if (/\D/.test(a)) {
    days = [day(c, monthNamed(a), b)];
  } else if (/\D/.test(b)) {
    days = [day(c, monthNamed(b), a)];
  } else if (a.length === 4) {
    days = [day(a, b, c)];
  }
  return [...new Set(days)].filter(
    each => daySchema.safeParse(each).success && each <= today,
  );
}

/** The day of certification if the card is clear on it, else the candidates. */
export function findIssueDate(lines: string[], today: string) {
  const dates = labelledValues(lines, DATES)
    .map(date => ({...date, days: readings(date.text, today)}))
    .filter(date => date.days.length > 0);
  const earliest = dates.flatMap(date => date.days).sort()[0] ?? '';
  const showsBirth = new RegExp(BIRTH, 'i').test(lines.join('\n'));
  const isPlainlyIssue = (date: (typeof dates)[number]) =>
    date.besideLabel && date.meaning === 'issued';

  const candidates = dates.filter(
    date =>
      date.meaning !== 'birth' &&
      date.meaning !== 'other' &&
      // However the layout was read, nobody is certified before being born.
      (isPlainlyIssue(date) || !showsBirth || !date.days.includes(earliest)),
  );
  const labelled = candidates.filter(date => date.meaning === 'issued');
  const days = [
    ...new Set((labelled.length ? labelled : candidates).flatMap(d => d.days)),
  ];
  // A bare "Date" may be what is left of "Birth Date", unless that was read too.
  const isSure =
    labelled.length > 0 || (showsBirth && candidates[0]?.meaning === 'bare');
  return isSure && days.length === 1
    ? {issuedOn: days[0], dateChoices: []}
    : {issuedOn: undefined, dateChoices: days};
}
