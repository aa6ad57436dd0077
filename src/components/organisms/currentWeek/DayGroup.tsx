import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type DimensionValue } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@components/atoms/AppText';
import { PackArtwork } from '@components/atoms/artwork/PackArtwork';
import { ReadOnlyBadge } from '@components/atoms/artwork/ReadOnlyBadge';
import type { Point } from '@domain/dropTargets';
import type { TableDay } from '@domain/weekSections';
import { useAppTheme } from '@hooks/useAppTheme';
import { useCurrentWeekInteractions } from '@hooks/useCurrentWeekInteractions';
import { useDayDescription } from '@hooks/useDayDescription';
import { useDayLongPressGesture } from '@hooks/useDayLongPressGesture';
import { layoutStyles } from '@styles/layout';
import { ICON_SIZE, RADIUS, SPACING } from '@styles/spacing';

import { DraggableWrapper } from './DraggableWrapper';

export const DAY_GROUP_PADDING = SPACING.xs;

const WRAPPER_SIZE = 48;
const STACK_TOP = 14;
const STACK_HEIGHT = 56;

/** The offsets of a stack's wrappers from its centre, for stacks of one to four. */
const STACK_LAYOUTS: Point[][] = [
  [{ x: 0, y: 0 }],
  [
    { x: -15, y: 0 },
    { x: 14, y: 3 },
  ],
  [
    { x: -19, y: 2 },
    { x: 0, y: -5 },
    { x: 18, y: 5 },
  ],
  [
    { x: -20, y: -3 },
    { x: 4, y: -7 },
    { x: -7, y: 7 },
    { x: 19, y: 5 },
  ],
];

interface DayGroupProps {
  tableDay: TableDay;
  width: DimensionValue;
}

/** A day other than today: its newest wrappers in a stack, or the reason that it has none. */
export function DayGroup({ tableDay, width }: DayGroupProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { viewFrames, expandDay } = useCurrentWeekInteractions();
  const longPressGesture = useDayLongPressGesture(tableDay);
  const { caption, accessibilityLabel } = useDayDescription(tableDay);
  const [flippedWrapperId, setFlippedWrapperId] = useState<string | null>(null);
  const { day, wrappers, isReadOnly, isEmpty, isPacked } = tableDay;
  const stackedWrappers = wrappers.slice(-STACK_LAYOUTS.length);
  const offsets = STACK_LAYOUTS[stackedWrappers.length - 1];

  const tileStyle = [
    styles.tile,
    isReadOnly
      ? { backgroundColor: colors.surfaceReadOnly }
      : [styles.futureTile, { borderColor: colors.outlineVariant }],
  ];
  const tileContent = (
    <>
      <View style={[layoutStyles.centered, styles.stackArea]}>
        {isEmpty && <View style={[styles.emptyMark, { borderColor: colors.outline }]} />}
        {isPacked && wrappers.length === 0 && <PackArtwork flavour={null} size={WRAPPER_SIZE} />}
      </View>
      <AppText variant='labelMedium' color='onSurfaceVariant' isCentered>
        {caption}
      </AppText>
      {isReadOnly && (
        <View style={styles.badge}>
          <ReadOnlyBadge size={ICON_SIZE.md} />
        </View>
      )}
    </>
  );

  return (
    <View
      ref={view => viewFrames.registerView(day, view)}
      testID={`day-${day}`}
      collapsable={false}
      style={[styles.cell, { width }, flippedWrapperId !== null && styles.raised]}
    >
      <GestureDetector gesture={longPressGesture} touchAction='pan-y'>
        <View collapsable={false} style={styles.group}>
          {wrappers.length > 0 ? (
            <Pressable
              role='button'
              aria-label={t('currentWeek.day.expandOther', { description: accessibilityLabel })}
              onPress={() => expandDay(day)}
              style={({ pressed }) => [tileStyle, pressed && styles.pressed]}
            >
              {tileContent}
            </Pressable>
          ) : (
            <View accessible role='img' aria-label={accessibilityLabel} style={tileStyle}>
              {tileContent}
            </View>
          )}
          {stackedWrappers.map((wrapper, index) => {
            const isFlipped = wrapper.id === flippedWrapperId;
            const { x = 0, y = 0 } = offsets?.[index] ?? {};
            return (
              <View
                key={wrapper.id}
                style={[
                  layoutStyles.centered,
                  styles.stackLayer,
                  { transform: [{ translateX: x }, { translateY: y }] },
                  isFlipped && styles.raised,
                ]}
              >
                <DraggableWrapper
                  wrapper={wrapper}
                  tableDay={tableDay}
                  size={WRAPPER_SIZE}
                  isFlipped={isFlipped}
                  onFlip={() => setFlippedWrapperId(isFlipped ? null : wrapper.id)}
                />
              </View>
            );
          })}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: DAY_GROUP_PADDING },
  group: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    paddingTop: STACK_TOP,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  futureTile: { borderWidth: 1, borderStyle: 'dashed' },
  pressed: { opacity: 0.7 },
  stackArea: { height: STACK_HEIGHT, marginBottom: 2 },
  emptyMark: {
    width: 30,
    height: 30,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  badge: { position: 'absolute', top: 6, right: 6 },
  // Wider than the tile, so that the longest tag fits.
  stackLayer: {
    position: 'absolute',
    top: STACK_TOP,
    left: -SPACING.xxl,
    right: -SPACING.xxl,
    height: STACK_HEIGHT,
    pointerEvents: 'box-none',
  },
  raised: { zIndex: 1 },
});
