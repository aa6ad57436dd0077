import type { ComponentProps, ReactElement } from 'react';

import { AppText } from './AppText';

const LINE_HEIGHT_RATIO = 1.28;

interface ArtworkTextProps extends ComponentProps<typeof AppText> {
  fontSize: number;
}

/** One line of text that scales with its drawing instead of the system's text size. */
export function ArtworkText({ fontSize, style, ...textProps }: ArtworkTextProps): ReactElement {
  return (
    <AppText
      isCentered
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }, style]}
      {...textProps}
    />
  );
}
