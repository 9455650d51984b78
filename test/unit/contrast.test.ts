import { darkTheme, lightTheme } from '../../src/theme/themes';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = [
  'primary',
  'info',
  'success',
  'warning',
  'danger',
  'neutral',
] as const;

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: string[], backgrounds: string[]) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );
}

it('computes 21 for black on white', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBe(21);
});

describe.each([lightTheme, darkTheme])(
  'the $colorScheme theme',
  ({ colors, gradients }) => {
    it.each([
      ...combineColors(
        [colors.text, colors.textSecondary, colors.primary, colors.danger],
        [colors.surface, colors.inset, colors.raised, ...gradients.backdrop],
      ),
      ...TONES.flatMap(tone =>
        combineColors([colors[tone]], [colors[`${tone}Tint`], colors.surface]),
      ),
      ...combineColors(
        [colors.onFill],
        [
          colors.primaryFill,
          colors.dangerFill,
          ...gradients.primary,
          ...gradients.danger,
        ],
      ),
      [colors.primary, colors.selectedSegment],
    ])('keeps text in %s on %s at 4.5:1 or more', (foreground, background) => {
      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });
  },
);
