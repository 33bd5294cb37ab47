const SKY = '#3fb9f2';
const NAVY = '#06283a';

const lightColors = {
  /** Header, tab bar and primary buttons. Text on it is `onBrand`. */
  brand: SKY,
  onBrand: NAVY,
  /** Blue text and icons on the page. */
  accent: '#0a74a8',
  page: '#ffffff',
  /** Cards, inputs and other's chat bubbles. */
  surface: '#f2f7fa',
  /** Sheets and dialogs. */
  raised: '#ffffff',
  /** Selected things, pills and own chat bubbles. */
  tint: '#ebf6fb',
  text: '#10191f',
  muted: '#566670',
  divider: '#cfd8dd',
  outline: '#7f909a',
  danger: '#c0261c',
  dangerTint: '#fdeceb',
  onDanger: '#ffffff',
  success: '#17703a',
  successTint: '#e6f5ea',
  warning: '#805200',
  warningTint: '#fff3d6',
  star: '#c77f00',
  scrim: 'rgba(0, 0, 0, 0.55)',
  /** Behind photos and video, and the text on top of them. */
  media: '#000000',
  onMedia: '#ffffff',
  toast: NAVY,
  onToast: '#ffffff',
  profileTop: '#ebf6fb',
  profileBottom: '#88cee8',
  grid: '#d3dade',
  temperature: '#d0281e',
  /** The browser's map. */
  sea: '#d6edf8',
  land: '#f7f4ec',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  accent: SKY,
  page: '#090909',
  surface: '#161b1e',
  raised: '#1b2226',
  tint: '#0d2836',
  text: '#f1f5f7',
  muted: '#9dadb6',
  divider: '#2e373c',
  outline: '#667781',
  danger: '#ff8a80',
  dangerTint: '#3a1512',
  onDanger: '#2b0603',
  success: '#6fd692',
  successTint: '#0f2b19',
  warning: '#f5c65d',
  warningTint: '#33270a',
  star: '#f5c65d',
  toast: '#24404f',
  profileTop: '#0b1f2a',
  profileBottom: '#1b6a90',
  grid: '#2e373c',
  temperature: '#ff7468',
  sea: '#0b1f2a',
  land: '#22292d',
};

const shared = {
  space: {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32},
  radius: 5,
  /** The least height and width of anything that can be tapped. */
  touch: 44,
  type: {
    heading: {fontSize: 25, lineHeight: 31, fontWeight: '700'},
    title: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
    strong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
    body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
    label: {fontSize: 14, lineHeight: 19, fontWeight: '600'},
    small: {fontSize: 14, lineHeight: 19, fontWeight: '400'},
    caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
  },
} as const;

export const themes = {
  light: {...shared, dark: false, colors: lightColors},
  dark: {...shared, dark: true, colors: darkColors},
};

export type Theme = (typeof themes)['light'];
export type TextVariant = keyof Theme['type'];
