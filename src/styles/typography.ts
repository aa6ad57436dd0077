import loraMediumItalic from '@assets/fonts/Lora-MediumItalic.ttf';
import loraSemiBold from '@assets/fonts/Lora-SemiBold.ttf';
import nunitoBold from '@assets/fonts/Nunito-Bold.ttf';
import nunitoMedium from '@assets/fonts/Nunito-Medium.ttf';

export const FONT_FILES = {
  'Lora-SemiBold': loraSemiBold,
  'Lora-MediumItalic': loraMediumItalic,
  'Nunito-Medium': nunitoMedium,
  'Nunito-Bold': nunitoBold,
};

type FontFamily = keyof typeof FONT_FILES;

interface Font {
  fontFamily: FontFamily;
  fontWeight: 'normal';
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

/** Each file is its own family. Android falls back to the system font for any other `fontWeight`. */
function createFont(fontFamily: FontFamily, fontSize: number, lineHeight: number): Font {
  return { fontFamily, fontWeight: 'normal', fontSize, lineHeight, letterSpacing: 0 };
}

/** The Material 3 type scale, and `tag*` variants for text that the user wrote. */
export const FONTS = {
  displayLarge: createFont('Lora-SemiBold', 60, 76),
  displayMedium: createFont('Lora-SemiBold', 44, 56),
  displaySmall: createFont('Lora-SemiBold', 36, 46),
  headlineLarge: createFont('Lora-SemiBold', 32, 40),
  headlineMedium: createFont('Lora-SemiBold', 26, 34),
  headlineSmall: createFont('Lora-SemiBold', 22, 29),
  titleLarge: createFont('Lora-SemiBold', 22, 29),
  titleMedium: createFont('Lora-SemiBold', 18, 24),
  titleSmall: createFont('Nunito-Bold', 15, 21),
  labelLarge: createFont('Nunito-Bold', 16, 22),
  labelMedium: createFont('Nunito-Bold', 13, 18),
  labelSmall: createFont('Nunito-Bold', 12, 17),
  bodyLarge: createFont('Nunito-Medium', 16, 24),
  bodyMedium: createFont('Nunito-Medium', 15, 21),
  bodySmall: createFont('Nunito-Medium', 13, 18),
  tagLarge: createFont('Lora-MediumItalic', 19, 26),
  tagMedium: createFont('Lora-MediumItalic', 15, 21),
  tagSmall: createFont('Lora-MediumItalic', 13, 18),
};

export type TextVariant = keyof typeof FONTS;

/** The limit for labels in bars that do not scroll, which would otherwise cover the content. */
export const BAR_MAX_FONT_SCALE = 1.5;

/** Large type grows less than body text, as it does in the system's own type scale. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = FONTS[variant];
  if (fontSize >= 32) {
    return 1.25;
  }
  return fontSize >= 18 ? 1.6 : 2;
}
