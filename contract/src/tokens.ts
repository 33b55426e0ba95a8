/** The design tokens of the app, the checkout page and the PDFs. */

const light = {
  page: '#F4F4F4',
  section: '#FFFFFF',
  card: '#F8F8F8',
  chip: '#F3F2F7',
  divider: '#E8E8EE',
  selected: '#D4D2D9',
  outline: '#868E96',
  scrim: '#00000080',
  button: '#3861FB',
  onButton: '#FFFFFF',
  dangerButton: '#D91722',
  text: '#0A0A0A',
  secondary: '#58667E',
  hint: '#6D6D6D',
  idle: '#676E76',
  accent: '#325CFB',
  gain: '#007E41',
  loss: '#D91722',
  warning: '#9E5E00',
  info: '#0774A6',
  accentTint: '#F0F4FF',
  gainTint: '#ECF8F1',
  lossTint: '#FEF2F2',
  warningTint: '#FFF6E6',
}

export type Palette = typeof light
export type Scheme = 'light' | 'dark'

const dark: Palette = {
  page: '#000000',
  section: '#121212',
  card: '#1B1B1B',
  chip: '#242424',
  divider: '#2A2A2A',
  selected: '#323232',
  outline: '#868E96',
  scrim: '#000000B3',
  button: '#3861FB',
  onButton: '#FFFFFF',
  dangerButton: '#D91722',
  text: '#E0E0E0',
  secondary: '#A0A0A0',
  hint: '#8C8C8C',
  idle: '#868E96',
  accent: '#6484FC',
  gain: '#00E676',
  loss: '#EE5A63',
  warning: '#FFA726',
  info: '#29B6F6',
  accentTint: '#161C33',
  gainTint: '#102419',
  lossTint: '#2B1517',
  warningTint: '#2A1F0E',
}

export const palettes: Record<Scheme, Palette> = { light, dark }

/** Chart slices, each above 3:1 on both section colours. */
export const sliceColors = [
  '#3861FB',
  '#2EA577',
  '#D47A00',
  '#FF007B',
  '#8D9B00',
  '#8B6A62',
] as const

/** A payment code scans only as dark on light, whatever the theme. */
export const qrColors = { ink: '#000000', paper: '#FFFFFF' } as const

export const typeScale = {
  amount: { fontSize: 48, lineHeight: 58, fontWeight: '700' },
  balance: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 31, fontWeight: '700' },
  subtitle: { fontSize: 21, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 11, lineHeight: 15, fontWeight: '400' },
} as const

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const

export const radius = {
  bar: 3,
  control: 6,
  button: 9,
  card: 12,
  sheet: 20,
} as const

/** Heights are minimums, which grow with the text. */
export const size = {
  touch: 44,
  button: 50,
  field: 52,
  row: 48,
  choice: 58,
  tabBar: 56,
  chip: 32,
  column: 680,
  columns: 1120,
  sideNavigation: 232,
  /** The window width from which screens use the wide layout. */
  wide: 900,
} as const

/** The product's mark, a seedling, as an SVG path in a square. */
export const mark = {
  size: 48,
  path: 'M22.4 36.4V29.6C14.6 29.6 10.5 25.2 10.5 17.5c6.2 0 10.3 2.4 12.2 6.7C23.5 15.3 28.5 10.5 38 10.5c0 9.7-4.2 14.7-12.4 15.4v10.5a1.6 1.6 0 0 1-3.2 0Z',
} as const
