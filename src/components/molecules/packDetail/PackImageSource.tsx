import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PACK_IMAGE_SIZE } from '@hooks/packs/usePackSharing';

import { PackCard, type PackCardProps } from './PackCard';

/**
 * The copy of the card that is captured. It has the image's exact pixel size, because Android
 * scales a smaller capture up and blurs it. Render it behind an opaque screen.
 */
export function PackImageSource(cardProps: Omit<PackCardProps, 'width'>): ReactElement {
  const pixelRatio = useWindowDimensions().scale;
  return (
    <View aria-hidden testID='pack-image-source' style={[StyleSheet.absoluteFill, styles.layer]}>
      <PackCard {...cardProps} width={PACK_IMAGE_SIZE.pixelWidth / pixelRatio} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
});
