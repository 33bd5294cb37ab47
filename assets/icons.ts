const ring = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const dot = (x: number, y: number) => ring(x, y, 0.6);
const box = (x: number, y: number, width: number, height: number) =>
  `M${x + 2} ${y}h${width - 4}q2 0 2 2v${height - 4}q0 2-2 2` +
  `h${4 - width}q-2 0-2-2v${4 - height}q0-2 2-2z`;

const DISC = ring(12, 12, 9);
const CLOUD =
  'M7 18a4.2 4.2 0 0 1-.6-8.3 5.8 5.8 0 0 1 11.2 0A4.2 4.2 0 0 1 17 18z';
const EYE = `M2.5 12Q6 5.5 12 5.5T21.5 12Q18 18.5 12 18.5T2.5 12z${ring(12, 12, 2.8)}`;
const BELL =
  'M4.5 17.5Q6.5 15 6.5 10a5.5 5.5 0 0 1 11 0q0 5 2 7.5zM10 20.5q2 1.4 4 0';
const DIVER = `${ring(9, 8, 3.5)}M2.5 20q.5-5.5 6.5-5.5t6.5 5.5`;
const SLASH = 'M4 4l16 16';
const TRAY = 'M4 15v3q0 2 2 2h12q2 0 2-2v-3';

/** Outlines on a 24 × 24 grid, drawn with a round stroke. */
export const ICONS = {
  logbook: `${box(5, 3, 15, 18)}M3 8h4M3 16h4M10 8.5l1.5 6 2.5-2 1.5.5 1-4.5`,
  feed: `${box(3, 7, 18, 14)}M6 3.5h12M3 17l5-4.5 4 3.5 3-2 6 4${dot(16, 11)}`,
  pin: `M12 21.5Q5 14.5 5 10a7 7 0 0 1 14 0q0 4.5-7 11.5z${ring(12, 10, 2.4)}`,
  inbox: 'M3 13l3-8h12l3 8v5q0 2-2 2H5q-2 0-2-2zM3 13h5l1.5 3h5l1.5-3h5',
  person: `${ring(12, 8, 4)}M4.5 20.5q.5-5.5 7.5-5.5t7.5 5.5`,
  people: `${DIVER}M15.5 4.8a3.5 3.5 0 0 1 0 6.4M18 15q3.2 1.2 3.5 5`,
  personAdd: `${DIVER}M19 7v6M16 10h6`,
  add: 'M12 5v14M5 12h14',
  remove: 'M5 12h14',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M4.5 12.5l5 5 10-11',
  checkDouble: 'M2 12.5l4.5 4.5L15 7M11.5 16l1 1L21.5 7',
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  up: 'M5 15l7-7 7 7',
  down: 'M5 9l7 7 7-7',
  more: `${ring(5, 12, 1)}${ring(12, 12, 1)}${ring(19, 12, 1)}`,
  search: `${ring(10.5, 10.5, 6.5)}M15.5 15.5l5 5`,
  filter: 'M4 7h16M7 12h10M10 17h4',
  list: `M9 6h11M9 12h11M9 18h11${dot(4.5, 6)}${dot(4.5, 12)}${dot(4.5, 18)}`,
  edit: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  delete: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5',
  copy: `${box(8, 8, 13, 13)}M4 15V6q0-2 2-2h9`,
  share: 'M12 15V3M8 7l4-4 4 4M7 11H5v9h14v-9h-2',
  download: `M12 4v11M7.5 10.5L12 15l4.5-4.5${TRAY}`,
  upload: `M12 15V4M7.5 8.5L12 4l4.5 4.5${TRAY}`,
  file: 'M6 3h8l5 5v13H6zM14 3v5h5M9 13h7M9 17h5',
  refresh: 'M19.5 9A8 8 0 1 0 20 13.5M20 4v5h-5',
  undo: 'M8 4L4 8l4 4M4 8h10a6 6 0 0 1 0 12H9',
  expand: 'M4 10V4h6M20 14v6h-6M4 4l6 6M20 20l-6-6',
  settings: `M4 7h8M17 7h3M4 17h3M12 17h8${ring(14.5, 7, 2.5)}${ring(9.5, 17, 2.5)}`,
  signOut: 'M10 4H5v16h5M10 12h11M17 8l4 4-4 4',
  statistics: 'M4 20h16M6.5 16v-5M12 16V4M17.5 16V8',
  calendar: `${box(4, 5, 16, 16)}M4 10h16M8.5 3v4M15.5 3v4`,
  clock: `${DISC}M12 7v5l3.5 2`,
  depth: 'M3 5q2.25-2 4.5 0T12 5t4.5 0T21 5M12 9v11M8 16l4 4 4-4',
  temperature: 'M10 14V5a2 2 0 0 1 4 0v9a4 4 0 1 1-4 0zM12 10v7',
  wave: 'M3 9q2.25-3 4.5 0T12 9t4.5 0T21 9M3 15q2.25-3 4.5 0t4.5 0 4.5 0 4.5 0',
  fish: `M6.5 12Q13 2.5 21.5 12 13 21.5 6.5 12zM6.5 12l-4-4v8z${dot(16.5, 11.3)}`,
  star: 'M12 3l2.7 5.9 6.3.7-4.7 4.3 1.3 6.3L12 17l-5.6 3.2 1.3-6.3L3 9.6l6.3-.7z',
  heart: 'M12 20Q3 14 3 9a4.6 4.6 0 0 1 9-1.5A4.6 4.6 0 0 1 21 9q0 5-9 11z',
  comment: 'M5 4h14q2 0 2 2v9q0 2-2 2h-8l-5 4v-4H5q-2 0-2-2V6q0-2 2-2z',
  chat: 'M3 4h13v9H8l-5 3.5zM19 9h2v11.5L17 18H9v-2',
  reply: 'M9 5l-6 6 6 6M3 11h9q8 0 9 8',
  send: 'M21 12L3.5 4l3 8-3 8zM6.5 12H13',
  smile: `${DISC}M8 14q4 4.5 8 0${dot(9, 9.5)}${dot(15, 9.5)}`,
  mention: `${ring(12, 12, 3.5)}M15.5 8.5v5q0 2 2.5 2t3-3.5a9 9 0 1 0-4.5 7.8`,
  hash: 'M10 4L8 20M16 4l-2 16M4.5 9h16M3.5 15h16',
  bell: BELL,
  bellOff: BELL + SLASH,
  mail: `${box(3, 5, 18, 14)}M3.5 7l8.5 6 8.5-6`,
  phone: 'M4 4h4l2 5-2.5 1.5q2 4 6 6L15 14l5 2v4Q5 21 4 4z',
  link: 'M9 15l6-6M11 6.5l1.5-1.5a4.6 4.6 0 0 1 6.5 6.5L17.5 13M13 17.5L11.5 19A4.6 4.6 0 0 1 5 12.5L6.5 11',
  globe: `${DISC}M3 12h18M12 3q-8 9 0 18M12 3q8 9 0 18`,
  map: 'M3 6l6-2 6 2 6-2v14l-6 2-6-2-6 2zM9 4v14M15 6v14',
  locate: `${ring(12, 12, 6.5)}${ring(12, 12, 1.5)}M12 2v3.5M12 18.5V22M2 12h3.5M18.5 12H22`,
  camera: `M3 8h4l2-3h6l2 3h4v11H3z${ring(12, 13, 3.2)}`,
  photo: `${box(3, 4, 18, 16)}M3 16l5-5 4.5 4.5 3-2.5L21 17${ring(16, 8.5, 1)}`,
  video: `${box(2.5, 6, 13, 12)}M15.5 11l6-3.5v9l-6-3.5`,
  play: 'M7 4.5v15L19.5 12z',
  pause: 'M8 5v14M16 5v14',
  sound: 'M3 9.5h4L12 5v14l-5-4.5H3zM15.5 9q2 3 0 6M18.5 6q4.5 6 0 12',
  soundOff: 'M3 9.5h4L12 5v14l-5-4.5H3zM16 9.5l5 5M21 9.5l-5 5',
  scan: 'M3 8V4h4M17 4h4v4M21 16v4h-4M7 20H3v-4M6 12h12',
  card: `${box(2.5, 5, 19, 14)}${ring(8, 10.5, 1.7)}M5.5 15.5q2.5-2 5 0M14 10h4.5M14 14h3`,
  award: `${ring(12, 9, 5.5)}M8.5 13.5L7 21l5-2.5 5 2.5-1.5-7.5`,
  shop: 'M3 9l2-5h14l2 5q-3 4-6 0-3 4-6 0-3 4-6 0zM5 11.5V20h14v-8.5M10 20v-5h4v5',
  flag: 'M5 21V4h14l-3 4.5 3 4.5H5',
  block: `${DISC}M5.7 5.7l12.6 12.6`,
  shield: 'M12 3l8 3v6q0 6-8 9-8-3-8-9V6z',
  lock: `${box(5, 10, 14, 11)}M8 10V7a4 4 0 0 1 8 0v3M12 14.5v2`,
  eye: EYE,
  eyeOff: EYE + SLASH,
  info: `${DISC}M12 11v5.5${dot(12, 7.7)}`,
  warning: `M12 3.5L21.5 20h-19zM12 10v4${dot(12, 17)}`,
  cloud: CLOUD,
  offline: CLOUD + SLASH,
  wrench:
    'M20.5 7.5a5 5 0 0 1-6.5 5L6.5 20 4 17.5l7.5-7.5a5 5 0 0 1 5-6.5l-2.5 3L17.5 10z',
  tank: 'M8 21V11a4 4 0 0 1 8 0v10zM12 7V3M9.5 3H15M8 13.5h8',
  mask: 'M5 7h14q2.5 0 2.5 3v3q0 4-4 4-2.5 0-3.5-2.5t-2-2.5-2 2.5T6.5 17q-4 0-4-4v-3Q2.5 7 5 7z',
  fins: 'M5.5 3h3v7l2 11Q7 19 3.5 21l2-11zM15.5 3h3v7l2 11q-3.5-2-7 0l2-11z',
  wetsuit: 'M9 3h6l4.5 2.5L21 12h-3l-2-4v13h-3l-1-7-1 7H8V8l-2 4H3l1.5-6.5z',
  bcd: 'M6 3h3.5q0 5 2.5 7 2.5-2 2.5-7H18q0 6 2.5 8v10h-17V11Q6 9 6 3zM12 10v11M3.5 16H9M15 16h5.5',
  regulator: `${ring(9, 15, 5.5)}${ring(9, 15, 2)}M14.5 15H17q4 0 4-5t-6-6H9`,
  computer: `${box(6, 7, 12, 10)}M8.5 7L9 2.5h6l.5 4.5M8.5 17l.5 4.5h6l.5-4.5M9.5 12h5`,
  bag: `${box(3, 8, 18, 12)}M8.5 8V5h7v3M7.5 8v12M16.5 8v12`,
} as const;

export type IconName = keyof typeof ICONS;
