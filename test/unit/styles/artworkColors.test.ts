import Color from 'color';

import { THEME_NAMES } from '@schemas/settings';
import { FLAVOURS } from '@schemas/wrapper';
import { getGreyFlavourColors } from '@styles/artworkColors';
import { createTheme } from '@styles/theme';

const MIN_GRAPHIC_CONTRAST = 3;
const MAX_CHROMA = 12;

function listTileContrasts(color: string, colorScheme: 'light' | 'dark') {
  return THEME_NAMES.map(name =>
    Color(color).contrast(Color(createTheme(name, colorScheme).colors.surfaceReadOnly))
  );
}

describe.each(FLAVOURS)('the read-only colours of %s', flavour => {
  const { fill, stroke, highlight } = getGreyFlavourColors(flavour);

  test('have a stroke contrast of at least 3:1 on a light tile', () => {
    expect(Math.min(...listTileContrasts(stroke, 'light'))).toBeGreaterThan(MIN_GRAPHIC_CONTRAST);
  });

  test('have a fill contrast of at least 3:1 on a dark tile', () => {
    expect(Math.min(...listTileContrasts(fill, 'dark'))).toBeGreaterThan(MIN_GRAPHIC_CONTRAST);
  });

  test("are darker than the dark theme's text", () => {
    const { onSurface } = createTheme('rose', 'dark').colors;
    expect(Color(highlight).luminosity()).toBeLessThan(Color(onSurface).luminosity());
  });

  test('are close to grey', () => {
    expect(Color(fill).chroma()).toBeLessThan(MAX_CHROMA);
  });
});
