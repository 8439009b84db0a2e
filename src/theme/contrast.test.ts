import { COLORS } from './colors';
import { TINTS } from './tints';

const MIN_CONTRAST_RATIO = 4.5;

const FOREGROUNDS_BY_BACKGROUND = {
  background: ['text', 'muted', 'accent', 'success', 'warning'],
  surface: ['text', 'muted', 'accent', 'success', 'warning'],
  surfaceMuted: ['text', 'muted'],
  accent: ['onAccent'],
  accentSoft: ['accent', 'text'],
  text: ['background'],
  hero: ['onHero', 'heroMuted', 'heroAccent', 'heroSuccess'],
};

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const colors = COLORS[scheme];
  const colorPairs = Object.entries(FOREGROUNDS_BY_BACKGROUND).flatMap(
    ([background, foregrounds]) => foregrounds.map((foreground) => [foreground, background]),
  );

  it.each(colorPairs)('reaches 4.5:1 for %s on %s', (foreground, background) => {
    const ratio = calculateContrastRatio(colors[foreground], colors[background]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(Object.entries(TINTS[scheme]))(
    'reaches 4.5:1 for the %s tint on its own background, a card and a screen',
    (_name, tint) => {
      const ratios = [tint.background, colors.surface, colors.background].map((background) =>
        calculateContrastRatio(tint.foreground, background),
      );
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
