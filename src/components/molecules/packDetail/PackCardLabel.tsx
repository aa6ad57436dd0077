import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtworkText } from '@components/atoms/ArtworkText';
import { PAPER_COLORS } from '@styles/artworkColors';
import { layoutStyles } from '@styles/layout';

import { estimateTextWidth } from './estimateTextWidth';

const MAX_FONT_SIZE = 16;
const MAX_TWO_LINE_FONT_SIZE = 13.5;
const TEXT_WIDTH = 98;
const TEXT_WIDTH_BESIDE_ARTWORK = 70;

export interface PackCardLabelContent {
  /** Small text above `text`. */
  caption?: string;
  text: string;
  artwork?: ReactNode;
  borderColor?: string;
}

interface PackCardLabelProps extends PackCardLabelContent {
  scale: number;
  rotationDegrees: number;
}

/** Sets `text` on one line if it stays large enough, and otherwise sets one word on each line. */
function fitText(text: string, maxWidth: number): { lines: string[]; fontSize: number } {
  const oneLineFontSize = maxWidth / estimateTextWidth(text);
  if (oneLineFontSize >= MAX_TWO_LINE_FONT_SIZE) {
    return { lines: [text], fontSize: Math.min(oneLineFontSize, MAX_FONT_SIZE) };
  }
  const lines = text.split(' ');
  const widestLineFontSize = maxWidth / Math.max(...lines.map(estimateTextWidth));
  return { lines, fontSize: Math.min(widestLineFontSize, MAX_TWO_LINE_FONT_SIZE) };
}

/** A paper label of a fixed size. Three fit side by side on the card. */
export function PackCardLabel({
  caption,
  text,
  artwork,
  borderColor = PAPER_COLORS.outline,
  scale,
  rotationDegrees,
}: PackCardLabelProps): ReactElement {
  const { lines, fontSize } = fitText(text, artwork ? TEXT_WIDTH_BESIDE_ARTWORK : TEXT_WIDTH);

  return (
    <View
      style={[
        layoutStyles.centered,
        styles.label,
        {
          width: 108 * scale,
          height: 44 * scale,
          gap: 5 * scale,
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
            fontSize={fontSize * scale}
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
