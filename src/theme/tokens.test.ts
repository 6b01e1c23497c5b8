import { chartPalette, colorsByScheme, zoneColorsByScheme } from './tokens';

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TONES = ['accent', 'success', 'warning', 'danger'];

const TEXT_PAIRS = [
  ...createPairs(['foreground', 'secondary', 'muted', ...TONES], ['page', 'card', 'inset']),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...createPairs(['white'], ['accentFill', 'dangerFill']),
  ...createPairs(
    ['white', 'onBrandMuted', 'onBrandSuccess', 'onBrandWarning', 'onBrandDanger'],
    ['brandNavy', 'brandBlue'],
  ),
  ['black', 'warningFill'],
  ['accentInverse', 'foreground'],
];

const GRAPHIC_PAIRS = [
  ...createPairs(['outline', 'accentGraphic'], ['page', 'card']),
  ...createPairs(['accentFill', 'successFill', 'dangerFill'], ['card']),
  ['accentGraphic', 'track'],
];

describe.each(Object.entries(colorsByScheme))('%s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has 4.5:1 contrast', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)('a %s graphic on %s has 3:1 contrast', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });

  test.each(chartPalette)('chart colour %s on the card has 3:1 contrast', (color) => {
    expect(computeContrast(color, colors.card)).toBeGreaterThanOrEqual(3);
  });
});

test.each([...zoneColorsByScheme.light.shades, zoneColorsByScheme.light.unpriced])(
  'a navy pin on zone shade %s has 3:1 contrast',
  (shade) => {
    expect(computeContrast(colorsByScheme.light.brandNavy, shade)).toBeGreaterThanOrEqual(3);
  },
);
