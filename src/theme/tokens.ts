const lightColours = {
  page: '#FFFFFF',
  card: '#F9FAFB',
  field: '#F3F4F6',
  text: '#111827',
  secondary: '#374151',
  faint: '#5F6875',
  line: '#E5E7EB',
  /** A border that has no fill to help it. */
  outline: '#9CA3AF',
  brand: '#007A3A',
  onBrand: '#FFFFFF',
  familiarise: '#1D4ED8',
  review: '#9A4A08',
  approve: '#007A3A',
  sign: '#6D28D9',
  danger: '#B91C1C',
  warning: '#9A4A08',
  /** Behind a search hit, and the text on it. */
  mark: '#FDE68A',
  onMark: '#111827',
  toast: '#111827',
  onToast: '#F9FAFB',
  toastAction: '#4ADE80',
  scrim: '#000000',
  clear: 'transparent',
  /** Documents and handwriting keep white paper in both themes. */
  paper: '#FFFFFF',
  paperLine: '#E5E7EB',
  onPaper: '#111827',
  ink: '#1D4ED8',
};

export type Colours = typeof lightColours;
export type ColourName = keyof Colours;

const darkColours: Colours = {
  ...lightColours,
  page: '#111827',
  card: '#1F2937',
  field: '#374151',
  text: '#F9FAFB',
  secondary: '#D1D5DB',
  faint: '#B0B7C3',
  line: '#374151',
  outline: '#6B7280',
  brand: '#00C75F',
  onBrand: '#06210F',
  familiarise: '#60A5FA',
  review: '#FBBF24',
  approve: '#00C75F',
  sign: '#C4B5FD',
  danger: '#F87171',
  warning: '#FBBF24',
  toast: '#F3F4F6',
  onToast: '#111827',
  toastAction: '#007A3A',
};

const measures = {
  space: { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32 },
  radius: { control: 8, card: 12, sheet: 20, round: 999 },
  /** The least size of anything that can be tapped. */
  target: 44,
  type: {
    caption: { fontSize: 12, lineHeight: 16 },
    small: { fontSize: 14, lineHeight: 20 },
    body: { fontSize: 16, lineHeight: 22 },
    title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
    headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
    figure: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  },
  floating: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.22)' },
} as const;

export type Scheme = 'light' | 'dark';
export type Look = typeof measures & { scheme: Scheme; colours: Colours };

export const LOOKS: Record<Scheme, Look> = {
  light: { ...measures, scheme: 'light', colours: lightColours },
  dark: { ...measures, scheme: 'dark', colours: darkColours },
};
