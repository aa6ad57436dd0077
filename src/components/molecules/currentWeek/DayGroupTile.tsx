import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { PackArtwork } from '@components/atoms/artwork/PackArtwork';
import { ReadOnlyBadge } from '@components/atoms/artwork/ReadOnlyBadge';
import type { SectionDay } from '@domain/weekSections';
import { useDayDescription } from '@hooks/currentWeek/useDayDescription';
import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { ICON_SIZE, RADIUS, SPACING } from '@styles/spacing';
import { formatDay } from '@translations/dateFormats';

export const TILE_PADDING_TOP = SPACING.xl;

const MARK_SIZE = 36;

interface DayGroupTileProps {
  sectionDay: SectionDay;
  /** The height kept free for the wrappers that the parent draws above the tile. */
  artworkSize: number;
  onExpand: () => void;
  onOpenPack: (packId: string) => void;
}

/** The background, badge and caption of a day. A press opens its wrappers, or else its pack. */
export function DayGroupTile({
  sectionDay,
  artworkSize,
  onExpand,
  onOpenPack,
}: DayGroupTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { caption, accessibilityLabel } = useDayDescription(sectionDay);
  const { packId } = sectionDay;
  const hasWrappers = sectionDay.wrappers.length > 0;

  const tileStyle = [
    styles.tile,
    sectionDay.isReadOnly
      ? { backgroundColor: colors.surfaceReadOnly, borderColor: colors.surfaceReadOnly }
      : [styles.futureTile, { borderColor: colors.outlineVariant }],
  ];
  const content = (
    <>
      <View style={[layoutStyles.centered, { height: artworkSize }]}>
        {!hasWrappers && <DayStatusMark sectionDay={sectionDay} />}
      </View>
      <AppText
        variant='labelMedium'
        color='onSurfaceVariant'
        isCentered
        maxFontSizeMultiplier={1.75}
      >
        {caption}
      </AppText>
      {sectionDay.isReadOnly && (
        <View style={styles.readOnlyBadge}>
          <ReadOnlyBadge size={ICON_SIZE.md} />
        </View>
      )}
      {packId !== undefined && hasWrappers && (
        <View style={styles.packBadge}>
          <PackArtwork flavour={null} size={ICON_SIZE.md} />
        </View>
      )}
    </>
  );

  if (!hasWrappers && packId === undefined) {
    return (
      <View accessible role='img' aria-label={accessibilityLabel} style={tileStyle}>
        {content}
      </View>
    );
  }

  const opensPack = !hasWrappers && packId !== undefined;
  return (
    <Pressable
      role='button'
      aria-label={t(opensPack ? 'currentWeek.day.openPack' : 'currentWeek.day.expandOther', {
        description: accessibilityLabel,
      })}
      onPress={() => (opensPack ? onOpenPack(packId) : onExpand())}
      style={({ pressed }) => [tileStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

/** A pack, the ring of an empty day, or else the date of a day before the first use or to come. */
function DayStatusMark({ sectionDay }: { sectionDay: SectionDay }): ReactElement {
  const { colors } = useAppTheme();

  if (sectionDay.packId !== undefined) {
    return <PackArtwork flavour={null} size={MARK_SIZE} />;
  }
  if (sectionDay.isEmpty) {
    return <View style={[styles.emptyMark, { borderColor: colors.outline }]} />;
  }
  return (
    <AppText variant='titleMedium' color='onSurfaceVariant' maxFontSizeMultiplier={1.4}>
      {formatDay(sectionDay.day, 'dayOfMonth')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingTop: TILE_PADDING_TOP,
    paddingBottom: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  futureTile: { borderStyle: 'dashed' },
  pressed: { opacity: 0.7 },
  emptyMark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  readOnlyBadge: { position: 'absolute', top: 5, right: 5 },
  packBadge: { position: 'absolute', top: 5, left: 7 },
});
