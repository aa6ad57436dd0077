import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const HEIGHT = 12;
const TARGET_SCALLOP_WIDTH = 26;

/** A row of half circles that hangs from the view above it and fills its parent's width. */
export function ScallopedEdge({ color }: { color: string }): ReactElement {
  const [width, setWidth] = useState(0);
  const scallopCount = Math.max(1, Math.round(width / TARGET_SCALLOP_WIDTH));
  const scallopWidth = width / scallopCount;
  const scallopPath = `a${scallopWidth / 2} ${HEIGHT - 1} 0 0 0 ${scallopWidth} 0`;

  return (
    <View style={styles.edge} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg aria-hidden width={width} height={HEIGHT}>
        <Path d={`M0 0v1${scallopPath.repeat(scallopCount)}V0z`} fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap hides the seam that rounding leaves between the two views.
  edge: { height: HEIGHT, marginTop: -1 },
});
