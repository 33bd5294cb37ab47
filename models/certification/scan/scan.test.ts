import fc from 'fast-check';
import {AGENCIES, certificationFields} from '../index';
import {stepsOf} from '../ladders';
import {readCardText} from './index';

const read = (...lines) => readCardText(lines.join('\n'), '2026-06-15');

describe('whole cards', () => {
  test('PADI, with values beside their labels', () => {
    expect(
      read(
        'PADI',
        'ADVANCED',
        'OPEN WATER DIVER',
        'REEF DIVER',
        'Diver No. 1903AB1234 Birth Date 04-Feb-1988',
        'Cert. Date 17-Mar-2019',
        'Instr. No. OWSI-345678',
        'Store No. 21456',
        'This diver meets ISO 24801-2',
      ),
    ).toEqual({
      agency: 'PADI',
      level: 'Advanced Open Water',
      certNumber: '1903AB1234',
      issuedOn: '2019-03-17',
      dateChoices: [],
    });
  });

  test('SSI, with a row of labels over a row of values', () => {
    expect(
      read(
        'Scuba Schools International',
        'Master Diver',
        'Instructor No.   Card No.',
        '54321   701234N5566778-US',
        'Date of birth   Issue date',
        '1990-07-02   2021-08-09',
      ),
    ).toMatchObject({
      agency: 'SSI',
      level: 'Master Diver',
      certNumber: '701234N5566778-US',
      issuedOn: '2021-08-09',
    });
  });

  test('NAUI, with captions under the values', () => {
    expect(
      read(
        'National Association of Underwater Instructors',
        'Rescue Scuba Diver',
        'FR7788123',
        'Certification #',
        '40123',
        'Instructor #',
        'May 3, 2015',
        'Date certified',
        'Jan 9, 1979',
        'DOB',
      ),
    ).toMatchObject({
      agency: 'NAUI',
      level: 'Rescue Scuba',
      certNumber: 'FR7788123',
      issuedOn: '2015-05-03',
    });
  });

  test('CMAS, in German and with stars', () => {
    expect(
      read(
        'C.M.A.S.',
        'Diver ★★',
        'Nr. GER/F00/P2/19/001234',
        'Geburtsdatum: 01.02.1985',
        'Datum: 24. März 2019',
        'Tauchlehrer Nr. 7766',
      ),
    ).toMatchObject({
      agency: 'CMAS',
      level: 'Two Star',
      certNumber: 'GER/F00/P2/19/001234',
      issuedOn: '2019-03-24',
    });
  });
});

describe('levels', () => {
  test('every ladder level is read back from its own name', () => {
    for (const agency of AGENCIES) {
      for (const {level} of stepsOf(agency)) {
        const card = read(agency, level.toUpperCase(), 'Instructor: Teacher');
        expect(card).toMatchObject({agency, level});
      }
    }
  });

  test.each([
    ['PADI\nJunior Open Water Diver', 'Junior Open Water'],
    ['PADI\nMaster Scuba Diver Trainer', 'Master Scuba Diver Trainer'],
    ['PADI\nEnriched Air Diver\nRequires Open Water', 'Enriched Air'],
    ['PADI\nOpen Water\nInstructor No. 1234', 'Open Water'],
    ['SSI\nDiver Stress & Rescue', 'Stress and Rescue'],
    ['NAUI\nInstructor: Teacher\nScuba Diver', 'Open Water Scuba'],
    ['NAUI\nInstructor\nTeacher\nMaster Scuba Diver', 'Master Scuba'],
    ['CMAS\n*\nThree Star Diver', 'Three Star'],
    ['CMAS\nOpen Water Diver', undefined],
  ])('%j is %s', (text, level) => expect(read(text).level).toBe(level));
});

describe('dates', () => {
  test.each([
    ['25/03/2019', '2019-03-25'],
    ['03/25/2019', '2019-03-25'],
    ['04/04/19', '2019-04-04'],
    ['5 Jul 98', '1998-07-05'],
    ['12MAR2019', '2019-03-12'],
    ['3 juillet 2020', '2020-07-03'],
    // The other reading, 2 November, has not come yet.
    ['11/02/2026', '2026-02-11'],
  ])('%s is %s', (printed, day) =>
    expect(read(`Cert Date: ${printed}`).issuedOn).toBe(day),
  );

  test('a day and month that could be swapped are left to the diver', () => {
    expect(read('Issued 03/04/2019')).toMatchObject({
      issuedOn: undefined,
      dateChoices: ['2019-04-03', '2019-03-04'],
    });
  });

  test.each(['17 Mar 1990', 'B1rlh Date 17 Mar 1990'])(
    '%j may be a birth date, so it is only offered',
    text =>
      expect(read(text)).toMatchObject({
        issuedOn: undefined,
        dateChoices: ['1990-03-17'],
      }),
  );

  test.each([
    'Birth Date 17 Mar 1990',
    'Cert Date Birth Date\n#### 17 Mar 1990',
    'Expiry date 17 Mar 2020',
    'Cert Date 31 Feb 2020',
  ])('%j holds no date of certification', text =>
    expect(read(text)).toMatchObject({issuedOn: undefined, dateChoices: []}),
  );
});

test.each([
  'Instructor No. 345678',
  'Instructor Cert No. 345678',
  'lnstr. No. 345678',
  'Instructor: Teacher #345678',
  'Instructor: Teacher\nNo. 345678',
  'Diver No. Instructor No.\n???? 345678',
  'Diver No.\nInstructor\n345678',
  '345678',
])('%j holds no card number', text =>
  expect(read(text).certNumber).toBeUndefined(),
);

test("no layout or lost value makes a birth date or an instructor's number the card's", () => {
  const fields = [
    ['Diver No.', '1903AB1234'],
    ['Instructor No.', '345678'],
    ['Birth Date', '14 Feb 1988'],
    ['Cert. Date', '17 Mar 2019'],
  ];
  const layouts = [
    rows => rows.map(row => row.join(' ')),
    rows => [rows.flat().join(' ')],
    rows => rows.flat(),
    rows => rows.flatMap(([label, value]) => [value, label]),
    rows => [0, 1].map(part => rows.map(row => row[part]).join(' ')),
    rows => [0, 1].flatMap(part => rows.map(row => row[part])),
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(fields, {minLength: 4}),
      fc.constantFrom(...layouts),
      fc.integer({min: -1, max: 3}),
      (rows, layout, lost) => {
        const seen = rows.map((row, at) => (at === lost ? [row[0], '~'] : row));
        const card = read('PADI', ...layout(seen));
        expect([undefined, '1903AB1234']).toContain(card.certNumber);
        expect([undefined, '2019-03-17']).toContain(card.issuedOn);
      },
    ),
    {numRuns: 2000},
  );
});

test('whatever is recognised, the reading fits the form', () => {
  const scraps = ['PADI', 'Diver No.', 'Issued', '\n', '12/', '2019', '★', '-'];
  const fits = certificationFields.partial();
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.constantFrom(...scraps), fc.string())),
      parts => fits.safeParse(read(parts.join(''))).success,
    ),
  );
});
