import Color from 'color';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { ThemeName } from '@schemas/settings';

import { PALETTES, type ColorScheme, type Palette } from './palettes';
import { FONTS } from './typography';

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & {
    /** The grey background of a read-only day. */
    surfaceReadOnly: string;
  };
  fonts: MD3Theme['fonts'] & typeof FONTS;
}

export type ColorRole = Exclude<keyof AppTheme['colors'], 'elevation'>;

const BLACK = '#000000';
const GREY = '#808080';

function mixColors(baseColor: string, addedColor: string, addedRatio: number): string {
  return Color(baseColor).mix(Color(addedColor), addedRatio).hex();
}

function createColors(palette: Palette, inversePalette: Palette): AppTheme['colors'] {
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, surface, onSurface } = palette;
  return {
    ...palette,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryContainer,
    onSecondaryContainer: onPrimaryContainer,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: primaryContainer,
    onTertiaryContainer: onPrimaryContainer,
    // The app shows no red warnings, so errors use the theme's own accent.
    error: primary,
    onError: onPrimary,
    errorContainer: primaryContainer,
    onErrorContainer: onPrimaryContainer,
    onBackground: onSurface,
    outline: mixColors(palette.onSurfaceVariant, surface, 0.25),
    surfaceReadOnly: mixColors(palette.background, GREY, 0.11),
    surfaceDisabled: mixColors(palette.background, onSurface, 0.1),
    onSurfaceDisabled: palette.onSurfaceVariant,
    inverseSurface: onSurface,
    inverseOnSurface: inversePalette.onSurface,
    inversePrimary: inversePalette.primary,
    shadow: BLACK,
    scrim: BLACK,
    backdrop: Color(mixColors(BLACK, primary, 0.08))
      .alpha(0.55)
      .string(),
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: mixColors(surface, primary, 0.02),
      level3: mixColors(surface, primary, 0.03),
      level4: mixColors(surface, primary, 0.05),
      level5: mixColors(surface, primary, 0.07),
    },
  };
}

export function createTheme(themeName: ThemeName, colorScheme: ColorScheme): AppTheme {
  const isDark = colorScheme === 'dark';
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const palettes = PALETTES[themeName];
  return {
    ...baseTheme,
    colors: createColors(palettes[colorScheme], palettes[isDark ? 'light' : 'dark']),
    fonts: { ...FONTS, default: FONTS.bodyLarge },
  };
}
