import Color from 'color';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { THEME_NAMES } from '@schemas/settings';
import { PAPER_COLORS } from '@styles/artworkColors';
import { createTheme } from '@styles/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const SURFACE_ROLES = [
  'background',
  'surface',
  'surfaceVariant',
  'surfaceReadOnly',
  'primaryContainer',
  'dialog',
];
const TEXT_ROLE_PAIRS = [
  ...SURFACE_ROLES.flatMap(surface =>
    ['onSurface', 'onSurfaceVariant', 'primary'].map(text => [text, surface])
  ),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onErrorContainer', 'errorContainer'],
  ['onSurfaceDisabled', 'surfaceDisabled'],
  ['error', 'background'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

function getContrast(firstColor, secondColor) {
  return Color(firstColor).contrast(Color(secondColor));
}

describe.each(
  THEME_NAMES.flatMap(name => [
    [name, 'light'],
    [name, 'dark'],
  ])
)('the %s %s theme', (themeName, colorScheme) => {
  const { elevation, ...roleColors } = createTheme(themeName, colorScheme).colors;
  const colors = { ...roleColors, dialog: elevation.level3 };

  test('has a text contrast of at least 4.5:1 on every surface', () => {
    const failingPairs = TEXT_ROLE_PAIRS.filter(
      ([text, surface]) => getContrast(colors[text], colors[surface]) < MIN_TEXT_CONTRAST
    );
    expect(failingPairs).toEqual([]);
  });

  test('has a control outline contrast of at least 3:1', () => {
    expect(getContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST
    );
  });

  test('defines every colour role of the Paper theme', () => {
    const paperTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
    expect(Object.keys({ ...roleColors, elevation })).toEqual(
      expect.arrayContaining(Object.keys(paperTheme.colors))
    );
  });
});

test('tag text has a contrast of at least 4.5:1 on its label', () => {
  expect(getContrast(PAPER_COLORS.text, PAPER_COLORS.background)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST
  );
});
