export const colors = {
  primary: '#4f46e5',
  primaryTint: '#eef2ff',
  onPrimary: '#ffffff',
  onPrimarySoft: '#e0e7ff',
  onPrimaryWash: 'rgba(255, 255, 255, 0.12)',
  violet: '#764ba2',
  navy: '#081625',
  onNavyIdle: '#94a3b8',
  badge: '#dc2626',
  bubble: '#2c50cd',
  page: '#f8fafc',
  card: '#ffffff',
  inset: '#f1f5f9',
  text: '#0f172a',
  secondary: '#475569',
  // Too pale for a tint or an inset: use it on a card or the page.
  muted: '#64748b',
  border: '#e2e8f0',
  inputBorder: '#8492a5',
  good: '#047857',
  goodTint: '#d1fae5',
  warning: '#b45309',
  warningTint: '#fef3c7',
  danger: '#b91c1c',
  dangerTint: '#fee2e2',
  scrim: 'rgba(8, 22, 37, 0.55)',
  clear: 'transparent',
};

/** What a part's `tone` means: its ink, the tint behind it, its usual icon. */
export const tones = {
  neutral: {
    ink: colors.secondary,
    tint: colors.inset,
    icon: 'information-outline',
  },
  info: {
    ink: colors.primary,
    tint: colors.primaryTint,
    icon: 'information-outline',
  },
  good: {
    ink: colors.good,
    tint: colors.goodTint,
    icon: 'check-circle-outline',
  },
  warning: {
    ink: colors.warning,
    tint: colors.warningTint,
    icon: 'alert-outline',
  },
  danger: {
    ink: colors.danger,
    tint: colors.dangerTint,
    icon: 'alert-circle-outline',
  },
};

export const gradients = {
  main: [colors.primary, colors.violet],
  money: ['#1d4ed8', '#4338ca'],
  signIn: ['#0f172a', '#1e293b'],
};

// Each weight is a family of its own, so never set fontWeight.
export const fonts = {
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
};

const face = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const type = {
  display: { ...face(fonts.extraBold, 28, 36), letterSpacing: -0.5 },
  title: { ...face(fonts.extraBold, 20, 28), letterSpacing: -0.2 },
  heading: face(fonts.bold, 17, 24),
  strong: face(fonts.bold, 16, 22),
  body: face(fonts.medium, 15, 22),
  label: face(fonts.semiBold, 14, 20),
  small: face(fonts.medium, 13, 18),
  caption: face(fonts.bold, 12, 16),
  overline: {
    ...face(fonts.bold, 12, 16),
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const MAX_TEXT_SCALE = 2;
export const BAR_TEXT_SCALE = 1.4;

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radius = {
  control: 12,
  card: 16,
  feature: 24,
  sheet: 32,
  full: 999,
};

/** The least height and width of anything that can be tapped. */
export const TARGET = 48;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.04)' },
  raised: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.1)' },
};

export const layout = {
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  // For a list's contentContainerStyle. Its end clears the floating button.
  list: { flexGrow: 1, padding: space.lg, paddingBottom: 96, gap: space.md },
};
