export const lightColors = {
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DBEAFE',
  onPrimaryContainer: '#1D4ED8',
  brand: '#1E3A8A',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#BFDBFE',
  brandAccent: '#60A5FA',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#ECF1F6',
  outline: '#E2E8F0',
  outlineStrong: '#CBD5E1',
  /** An input's border and an off switch's track. */
  control: '#8290A5',
  textPrimary: '#0F172A',
  textSecondary: '#475569',
  textPlaceholder: '#64748B',
  danger: '#DC2626',
  onDanger: '#FFFFFF',
  dangerContainer: '#FEE2E2',
  onDangerContainer: '#B91C1C',
  warning: '#F97316',
  warningContainer: '#FFEDD5',
  onWarningContainer: '#9A3412',
  successContainer: '#D1FAE5',
  onSuccessContainer: '#047857',
  scrim: 'rgba(15, 23, 42, 0.55)',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  primary: '#60A5FA',
  onPrimary: '#0F172A',
  primaryContainer: '#1E3A8A',
  onPrimaryContainer: '#BFDBFE',
  background: '#0F172A',
  surface: '#1E293B',
  surfaceMuted: '#2A374C',
  outline: '#334155',
  outlineStrong: '#475569',
  control: '#6B7A90',
  textPrimary: '#F8FAFC',
  textSecondary: '#CBD5E1',
  textPlaceholder: '#94A3B8',
  dangerContainer: '#450A0A',
  onDangerContainer: '#FCA5A5',
  warningContainer: '#431407',
  onWarningContainer: '#FDBA74',
  successContainer: '#022C22',
  onSuccessContainer: '#6EE7B7',
  scrim: 'rgba(2, 6, 23, 0.7)',
};

export type Tone = 'primary' | 'danger' | 'warning' | 'success' | 'neutral';

export const TONE_COLORS: Record<Tone, { container: ColorName; content: ColorName }> = {
  primary: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  danger: { container: 'dangerContainer', content: 'onDangerContainer' },
  warning: { container: 'warningContainer', content: 'onWarningContainer' },
  success: { container: 'successContainer', content: 'onSuccessContainer' },
  neutral: { container: 'surfaceMuted', content: 'textSecondary' },
};

/** Each has at least 4.5:1 contrast with white. Red is reserved for emergencies. */
const AVATAR_COLORS = ['#7C3AED', '#0F766E', '#B45309', '#A21CAF', '#0369A1', '#4D7C0F', '#4338CA'];

/** Returns the same colour for a `userId` on every device. */
export function getAvatarColor(userId: string): string {
  const codeSum = Array.from(userId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[codeSum % AVATAR_COLORS.length];
}
