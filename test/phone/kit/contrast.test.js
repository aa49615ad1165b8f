import {darkTheme, lightTheme} from '~theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

// Relative luminance and contrast ratio as WCAG 2 defines them.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'primary',
  'info',
  'success',
  'warning',
  'danger',
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(text => [
    [text, 'background'],
    [text, 'card'],
  ]),
  ['text', 'track'],
  ['onHeader', 'header'],
  ['onHeaderSecondary', 'header'],
  ['onAccent', 'accent'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, {colors, tones, chartColors}) => {
  test.each(COLOR_PAIRS)('%s is readable on %s', (text, surface) => {
    expect(
      calculateContrast(colors[text], colors[surface]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.keys(tones))('the %s tone is readable on its tint', tone => {
    expect(
      calculateContrast(tones[tone].text, tones[tone].tint),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([colors.outline, ...chartColors])(
    'a graphic in %s is visible on a card',
    color => {
      expect(calculateContrast(color, colors.card)).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );
});
