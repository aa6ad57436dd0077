import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtworkText } from '@components/atoms/ArtworkText';
import { layoutStyles } from '@styles/layout';
import { PAPER_COLORS } from '@styles/artworkColors';

const MAX_FONT_SIZE = 14.5;
/** The font size times the character count of the longest line that fits. */
const LINE_CAPACITY = 156;

export interface PackCardLabelContent {
  /** Small text above `lines`. */
  caption?: string;
  lines: string[];
  artwork?: ReactNode;
  borderColor?: string;
}

interface PackCardLabelProps extends PackCardLabelContent {
  scale: number;
  rotationDegrees: number;
}

/** A paper label of a fixed size. Three fit side by side on the card. */
export function PackCardLabel({
  caption,
  lines,
  artwork,
  borderColor = PAPER_COLORS.outline,
  scale,
  rotationDegrees,
}: PackCardLabelProps): ReactElement {
  const longestLineLength = Math.max(...lines.map(line => line.length));
  const capacity = artwork ? 0.8 * LINE_CAPACITY : LINE_CAPACITY;
  const fontSize = Math.min(MAX_FONT_SIZE, capacity / longestLineLength) * scale;

  return (
    <View
      style={[
        layoutStyles.centered,
        styles.label,
        {
          width: 108 * scale,
          height: 44 * scale,
          gap: 3 * scale,
          borderRadius: 9 * scale,
          borderWidth: 1.6 * scale,
          borderColor,
          transform: [{ rotate: `${rotationDegrees}deg` }],
        },
      ]}
    >
      {artwork}
      <View style={layoutStyles.shrink}>
        {caption !== undefined && (
          <ArtworkText variant='labelSmall' fontSize={9.5 * scale} style={styles.text}>
            {caption}
          </ArtworkText>
        )}
        {lines.map((line, index) => (
          <ArtworkText
            key={index}
            variant={caption === undefined ? 'tagMedium' : 'titleMedium'}
            fontSize={fontSize}
            style={styles.text}
          >
            {line}
          </ArtworkText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', backgroundColor: PAPER_COLORS.background },
  text: { color: PAPER_COLORS.text },
});
