/** Colors that are the same in both schemes. */
const FIXED_COLORS = {
  primary: '#375DFB',
  /** Fill of the tab badge and the recording indicator. */
  alert: '#DF1C41',
  accent: '#FFC95C',
  white: '#FFFFFF',
  black: '#000000',
  'layer-company': '#375DFB',
  'layer-department': '#E06F1F',
  'layer-project': '#1FA26B',
  'layer-personal': '#D9409A',
  'layer-tasks': '#7C8698',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F6F8FA',
  surface: '#FFFFFF',
  fill: '#EEF1F5',
  border: '#E2E4E9',
  foreground: '#111827',
  'foreground-secondary': '#4B5563',
  'foreground-muted': '#626B7C',
  link: '#2E4CDB',
  blue: '#2E4CDB',
  'blue-tint': '#EBF1FF',
  green: '#1B7040',
  'green-tint': '#E7F8ED',
  amber: '#92560A',
  'amber-tint': '#FFF4DE',
  red: '#BE2238',
  'red-tint': '#FEE9EC',
  violet: '#6337D6',
  'violet-tint': '#F1ECFF',
  teal: '#0B6E7A',
  'teal-tint': '#E1F6F8',
  pink: '#AE2A74',
  'pink-tint': '#FDEAF4',
  gray: '#4B5563',
  'gray-tint': '#EEF1F5',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';
/** A text color that has a matching `<tone>-tint` background. */
export type Tone = 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'teal' | 'pink' | 'gray';

const DARK_COLORS: Palette = {
  ...FIXED_COLORS,
  background: '#161922',
  surface: '#20232D',
  fill: '#2A2E38',
  border: '#31353F',
  foreground: '#F9FAFB',
  'foreground-secondary': '#CDD0D5',
  'foreground-muted': '#9CA3AF',
  link: '#93B4FF',
  blue: '#93B4FF',
  'blue-tint': '#222C4F',
  green: '#5FDC95',
  'green-tint': '#1A3A2E',
  amber: '#FBBD7B',
  'amber-tint': '#3A2E1A',
  red: '#FF8E9B',
  'red-tint': '#43202A',
  violet: '#BBA4FF',
  'violet-tint': '#30284F',
  teal: '#6AD5E0',
  'teal-tint': '#16373D',
  pink: '#F79BCB',
  'pink-tint': '#412237',
  gray: '#CDD0D5',
  'gray-tint': '#2A2E38',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SHADOWS = {
  floatingButton: '0 6px 16px rgba(55, 93, 251, 0.35)',
  overlay: '0 6px 20px rgba(0, 0, 0, 0.2)',
};
