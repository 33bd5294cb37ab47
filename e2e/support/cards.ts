import sharp from 'sharp';

// Drawn for these tests, in four layouts. They copy no agency's artwork.
const print = (x, y, size, words, fill = '#111', weight = 'normal') =>
  `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${fill}">${words}</text>`;
const column = (x, y, step, lines) =>
  lines.map((words, row) => print(x, y + row * step, 30, words)).join('');
const banner = (fill, words) =>
  `<rect width="1000" height="130" fill="${fill}"/>` +
  print(50, 92, 76, words, '#fff', 'bold');
const PORTRAIT = `<rect x="760" y="260" width="190" height="240" fill="#b9c7d0"/>
  <circle cx="855" cy="350" r="48" fill="#6c7f8b"/>
  <path d="M775 500q80-150 160 0z" fill="#6c7f8b"/>`;

const FACES = {
  PADI:
    banner('#1553a0', 'PADI') +
    print(50, 210, 50, 'Advanced Open Water Diver', '#111', 'bold') +
    column(50, 290, 52, [
      'REEF DIVER',
      'Birth Date 04-Feb-1988',
      'Instr. No. OWSI-345678',
      'Diver No. 1903AB1234',
      'Cert. Date 17-Mar-2019',
      'This diver meets ISO 24801-2',
    ]) +
    PORTRAIT,
  SSI:
    print(50, 100, 76, 'SSI', '#c4161c', 'bold') +
    print(250, 90, 32, 'Scuba Schools International') +
    print(50, 210, 54, 'Open Water Diver', '#111', 'bold') +
    print(50, 280, 32, 'Reef Diver') +
    column(50, 370, 44, [
      'Instructor No.',
      '54321',
      '',
      'Date of birth',
      '1990-07-02',
    ]) +
    column(520, 370, 44, [
      'Card No.',
      '701234N5566778',
      '',
      'Issue date',
      '2021-08-09',
    ]),
  NAUI:
    banner('#0b2a4a', 'NAUI') +
    print(50, 175, 26, 'National Association of Underwater Instructors') +
    print(50, 255, 50, 'RESCUE SCUBA DIVER', '#0b2a4a', 'bold') +
    column(50, 340, 56, [
      'Name: Reef Diver',
      'Certification #: FR7788123',
      'Date certified: 03/04/2015',
      'Instructor: Reef Teacher #40123',
    ]) +
    PORTRAIT,
  CMAS:
    print(50, 110, 80, 'CMAS', '#0a4f8f', 'bold') +
    print(50, 165, 26, 'World Underwater Federation') +
    print(50, 260, 54, 'TWO STAR DIVER', '#111', 'bold') +
    column(50, 340, 56, [
      'Reef Diver',
      'Card No. GER/P2/19/481234',
      'Born 14.02.1985',
      'Issued 24.06.2019',
      'Instructor No. 7766',
    ]),
};

/** A JPEG of the card lying on a table, as a camera would see it. */
export function photographCard(agency, {tilt = 0, blur = 0} = {}) {
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="960"
    font-family="Liberation Sans, Arial, sans-serif">
    <rect width="1280" height="960" fill="#9a8a74"/>
    <g transform="rotate(${tilt} 640 480) translate(140 165)">
      <rect width="1000" height="630" rx="24" fill="#f1f3ee"/>${FACES[agency]}
    </g></svg>`;
  return sharp(Buffer.from(scene))
    .blur(blur || false)
    .jpeg({quality: 75})
    .toBuffer();
}
