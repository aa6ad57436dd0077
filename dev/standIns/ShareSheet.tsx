import type { ReactElement } from 'react';
import { Image, StyleSheet, Text, useWindowDimensions } from 'react-native';

import { useDebugState } from '../debug/debugState';
import { DebugButton } from '../debugPanel/DebugButton';
import { debugStyles } from '../debugPanel/debugStyles';
import { SystemSheet } from './SystemSheet';

export function ShareSheet(): ReactElement | null {
  const sheet = useDebugState(state => state.shareSheet);
  const image = useDebugState(state => state.sharedImage);
  const { height } = useWindowDimensions();
  if (!sheet || !image) {
    return null;
  }
  return (
    <SystemSheet title='Share sheet' onClose={sheet.close}>
      <Image
        accessibilityLabel='Shared picture'
        source={{ uri: image.dataUri }}
        resizeMode='contain'
        style={[styles.image, { height: height * 0.6 }]}
      />
      <Text style={debugStyles.text}>{image.fileName}</Text>
      <DebugButton label='Close share sheet' onPress={sheet.close} />
    </SystemSheet>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%' },
});
