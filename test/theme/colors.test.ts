import { DARK_COLORS, LIGHT_COLORS, STEP_COLORS } from '../../src/theme';

const SURFACES = [
  'background',
  'surfaceContainerLowest',
  'surfaceContainer',
  'surfaceContainerHigh',
];
const CONTAINERS = [
  'primaryContainer',
  'secondaryContainer',
  'tertiaryContainer',
  'accentContainer',
];

const BACKGROUNDS_BY_TEXT_ROLE = {
  onSurface: [...SURFACES, ...CONTAINERS],
  onSurfaceVariant: [...SURFACES, 'secondaryContainer', 'tertiaryContainer'],
  primary: [...SURFACES, 'secondaryContainer'],
  accent: [...SURFACES, 'accentContainer', 'tertiaryContainer'],
  error: SURFACES,
  tertiary: ['tertiaryContainer'],
  outline: ['surfaceContainerLowest'],
  background: ['onSurface'],
  onPrimary: ['primary'],
  onError: ['error'],
  onPrimaryContainer: ['primaryContainer'],
  onSecondaryContainer: ['secondaryContainer'],
  onTertiaryContainer: ['tertiaryContainer'],
  onHeatmapLevel1: ['heatmapLevel1'],
  onHeatmapLevel2: ['heatmapLevel2'],
  onHeatmapLevel3: ['heatmapLevel3'],
};

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_ROLE).flatMap(([textRole, backgroundRoles]) =>
  backgroundRoles.map(backgroundRole => [textRole, backgroundRole]),
);

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  it.each(TEXT_PAIRS)('has a text contrast of 4.5 for %s on %s', (textRole, backgroundRole) => {
    expect(getContrast(colors[textRole], colors[backgroundRole])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(STEP_COLORS))(
    'has a contrast of 3 for the %s ring',
    (_tone, { container, indicator }) => {
      expect(getContrast(colors[indicator], colors[container])).toBeGreaterThanOrEqual(3);
    },
  );
});
