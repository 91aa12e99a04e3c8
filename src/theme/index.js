export const colors = {
  panel: '#071A3D',
  panelRaised: '#16305F',
  action: '#1769E0',
  actionText: '#1259BF',
  actionSoft: '#A9C7F5',
  tint: '#EEF5FF',
  tintStrong: '#DFEBFD',
  accent: '#FFC928',
  background: '#F6F8FC',
  card: '#FFFFFF',
  border: '#DDE4EF',
  skeleton: '#E7ECF4',
  inactive: '#8795AD',
  heading: '#0E1C36',
  body: '#33415C',
  secondary: '#586A86',
  onDark: '#FFFFFF',
  onDarkSecondary: '#C3CFE6',
  danger: '#D92D20',
  heart: '#F04438',
  scrim: 'rgba(7, 26, 61, 0.6)',
  photoOverlay: 'rgba(7, 26, 61, 0.75)',
  transparent: 'transparent',
};

/** Fill and text pairs for badges and notices. */
export const tones = {
  success: { fill: '#DCFCE7', text: '#166534' },
  warning: { fill: '#FEF3C7', text: '#92400E' },
  danger: { fill: '#FEE2E2', text: '#991B1B' },
  neutral: { fill: '#F1F5F9', text: '#475569' },
  info: { fill: colors.tint, text: colors.actionText },
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const MAX_FONT_SCALE = 1.3;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6, color: colors.heading },
  title: { fontFamily: fonts.semibold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5, color: colors.heading },
  headline: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3, color: colors.heading },
  subheading: { fontFamily: fonts.semibold, fontSize: 19, lineHeight: 25, letterSpacing: -0.2, color: colors.heading },
  section: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 23, color: colors.heading },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23, color: colors.body },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, color: colors.body },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21, color: colors.heading },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20, color: colors.heading },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0, color: colors.secondary },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    color: colors.secondary,
  },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 24, xxl: 32 };

export const radius = { small: 9, control: 14, panel: 20, pill: 999 };

export const borders = { thin: 1, thick: 2, indicator: 3 };

export const opacity = { pressed: 0.7, disabled: 0.45 };

export const shadow = { boxShadow: '0 3px 12px rgba(7, 26, 61, 0.16)' };

export const iconSizes = { small: 15, medium: 19, large: 23, hero: 32 };

export const sizes = {
  /** Below this window width, rows of controls drop their decorations. */
  narrowWindow: 360,
  touchTarget: 44,
  button: 50,
  input: 52,
  /** The hint or error below an input, with a gap under it. */
  fieldHint: 44,
  textArea: 120,
  chip: 38,
  header: 60,
  tabBar: 56,
  tabBadgeLeft: '54%',
  countBadge: 20,
  toggleWidth: 48,
  toggleThumb: 24,
  avatar: 44,
  largeAvatar: 64,
  emblem: 72,
  textColumn: 320,
  skeletonLine: 14,
  thumbnail: 96,
  cardPhoto: 180,
  heroPhoto: 290,
  smallMap: 170,
  rangeTrack: 6,
  rangeMarker: 14,
};
