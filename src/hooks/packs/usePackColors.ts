import { useAppTheme } from '@hooks/useAppTheme';
import type { Flavour } from '@schemas/wrapper';
import { FLAVOUR_COLORS, type ArtworkColors } from '@styles/artworkColors';

/** A pack without a top flavour takes the theme's colours. */
export function usePackColors(flavour: Flavour | null): ArtworkColors {
  const { colors } = useAppTheme();
  return flavour
    ? FLAVOUR_COLORS[flavour]
    : { fill: colors.primaryContainer, stroke: colors.primary, highlight: colors.surface };
}
