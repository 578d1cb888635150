import { darkPalette, lightPalette } from '../../../src/theme/palette';

// Relative luminance and contrast ratio, as WCAG 2.2 defines them.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const shades = colors.map(color => luminance(color) + 0.05);
  return Math.max(...shades) / Math.min(...shades);
}

function pairsOf(palette) {
  const plain = [
    ['text', 'page'],
    ['text', 'card'],
    ['muted', 'page'],
    ['muted', 'card'],
    ['muted', 'track'],
    ['onBand', 'band'],
    ['onBandMuted', 'band'],
    ['onCounter', 'counter'],
    ['onFloating', 'floating'],
  ].map(([text, ground]) => [`${text} on ${ground}`, palette[text], palette[ground]]);
  const toned = Object.entries(palette.tones).flatMap(([tone, { text, tint }]) => [
    [`${tone} on page`, text, palette.page],
    [`${tone} on card`, text, palette.card],
    [`${tone} on its tint`, text, tint],
    [`text on the ${tone} tint`, palette.text, tint],
    [`onTone on ${tone}`, palette.onTone, text],
  ]);
  return [...plain, ...toned, ['primary on thumb', palette.tones.primary.text, palette.thumb]];
}

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('%s on white measures %d', (color, ratio) => {
  expect(contrast(color, '#FFFFFF')).toBeCloseTo(ratio);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('in %s mode', (_, palette) => {
  test.each(pairsOf(palette))('%s has a contrast of at least 4.5', (_pair, text, ground) => {
    expect(contrast(text, ground)).toBeGreaterThanOrEqual(4.5);
  });
});
