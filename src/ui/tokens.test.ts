import { DARK_COLORS, LIGHT_COLORS } from './tokens';

const HUES = [
  'scanner',
  'urlFilter',
  'firewall',
  'parentalControl',
  'auditor',
  'recovery',
  'neutral',
];
const STATUSES = ['danger', 'warning', 'success'];

const TEXT_PAIRS = [
  ...['text', 'body', 'secondary', ...STATUSES].flatMap((name) =>
    ['page', 'card', 'sheet'].map((background) => [name, background]),
  ),
  ...STATUSES.map((status) => [status, `${status}Tint`]),
  ...HUES.flatMap((hue) => [
    [hue, 'card'],
    ['onHue', hue],
  ]),
  ['body', 'track'],
  ['text', 'selectedSegment'],
  ['onFilled', 'filled'],
];

/** https://www.w3.org/TR/WCAG22/#dfn-relative-luminance */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s scheme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['page', 'card'])('has a contrast of 3 for an outline on %s', (background) => {
    expect(getContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
