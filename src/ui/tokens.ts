export type Status = 'danger' | 'warning' | 'success';

export type Hue =
  | 'scanner'
  | 'urlFilter'
  | 'firewall'
  | 'parentalControl'
  | 'auditor'
  | 'recovery'
  | 'neutral';

export const LIGHT_COLORS = {
  page: '#F4F2EE',
  card: '#FFFFFF',
  sheet: '#F4F2EE',
  floating: '#FFFFFF',
  track: '#E9E5DE',
  selectedSegment: '#FFFFFF',
  divider: '#EEEBE5',
  border: '#E4E0D8',
  outline: '#8A857C',
  scrim: '#1C1B1966',
  ripple: '#1C1B191F',
  text: '#1C1B19',
  body: '#4A4741',
  secondary: '#6F6B64',
  filled: '#141414',
  onFilled: '#FDFDFC',
  onStatusFill: '#FFFFFF',
  onHue: '#FFFFFF',
  danger: '#B52F26',
  dangerTint: '#FDEDEB',
  dangerFill: '#B52F26',
  warning: '#874300',
  warningTint: '#FFF6E8',
  warningFill: '#874300',
  success: '#2B7B51',
  successTint: '#E8F2EC',
  successFill: '#2B7B51',
  scanner: '#266FC4',
  urlFilter: '#087668',
  firewall: '#27388B',
  parentalControl: '#7638AD',
  auditor: '#087990',
  recovery: '#A8398A',
  neutral: '#454E58',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  page: '#0E0D0C',
  card: '#1F1E1C',
  sheet: '#1A1918',
  floating: '#2A2826',
  track: '#2A2826',
  selectedSegment: '#4A4741',
  divider: '#2C2A27',
  border: '#3A3733',
  outline: '#7D786F',
  scrim: '#000000A6',
  ripple: '#F2EFEA29',
  text: '#F2EFEA',
  body: '#C9C4BA',
  secondary: '#A39E95',
  filled: '#EDEDEC',
  onFilled: '#0E0E0E',
  onStatusFill: '#FFFFFF',
  onHue: '#0E0E0E',
  danger: '#F27A6D',
  dangerTint: '#44221D',
  dangerFill: '#CD483D',
  warning: '#F2A64F',
  warningTint: '#44351D',
  warningFill: '#964C04',
  success: '#62D092',
  successTint: '#1B3A29',
  successFill: '#2F8556',
  scanner: '#569EF7',
  urlFilter: '#4FD1BE',
  firewall: '#7C97F4',
  parentalControl: '#BA82F5',
  auditor: '#30A9C6',
  recovery: '#E573C3',
  neutral: '#939DA8',
};

export const FONTS = {
  regular: 'InstrumentSans_400Regular',
  medium: 'InstrumentSans_500Medium',
  semiBold: 'InstrumentSans_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  hero: { fontFamily: FONTS.semiBold, fontSize: 52, lineHeight: 60, letterSpacing: -1.5 },
  display: { fontFamily: FONTS.semiBold, fontSize: 34, lineHeight: 39, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.semiBold, fontSize: 28, lineHeight: 33, letterSpacing: -0.6 },
  section: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  row: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21 },
  lead: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  value: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { badge: 8, field: 16, list: 20, tile: 24, sheet: 28, pill: 999 } as const;

export const SIZES = {
  button: 52,
  touchTarget: 48,
  row: 64,
  divider: 1,
  icon: 20,
  iconTile: 40,
  column: 720,
  wideColumn: 1040,
} as const;

/** A TV can crop its picture by this much. */
export const TV_MARGINS = { horizontal: 48, vertical: 27 } as const;

export const DURATIONS_MS = {
  stateChange: 140,
  entrance: 280,
  pulse: 900,
  toast: 6000,
  tvToast: 12_000,
} as const;

export const FLOATING_SHADOW = '0 6px 24px #0000002E';
