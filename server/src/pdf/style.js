export const COLORS = {
  text: '#0f172a',
  secondary: '#475569',
  primary: '#4f46e5',
  rule: '#cbd5e1',
};

export const TONES = {
  info: { ink: COLORS.primary, tint: '#eef2ff' },
  good: { ink: '#047857', tint: '#d1fae5' },
  warning: { ink: '#b45309', tint: '#fef3c7' },
  danger: { ink: '#b91c1c', tint: '#fee2e2' },
};

const face = (font, size, color = COLORS.text) => ({ font, size, color });

export const TYPE = {
  title: face('bold', 26),
  heading: face('bold', 16, COLORS.primary),
  large: face('bold', 13),
  strong: face('bold', 10.5),
  body: face('regular', 10.5),
  quiet: face('regular', 10.5, COLORS.secondary),
  label: face('bold', 9, COLORS.secondary),
  small: face('regular', 8.5, COLORS.secondary),
};
