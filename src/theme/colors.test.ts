import { darkColors, lightColors, TONE_COLORS } from './colors';

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors: string[]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(TONE_COLORS).map(({ content, container }) => [content, container]),
  ['textSecondary', 'background'],
  ['textPlaceholder', 'surface'],
  ['primary', 'surface'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onBrandSecondary', 'brand'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors: Record<string, string>) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['surface', 'background'])(
    'gives a control on %s a contrast of at least 3',
    background => {
      expect(calculateContrast(colors.control, colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
