import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { ReadOnlyBadge } from '@components/atoms/artwork/ReadOnlyBadge';
import { ScallopedEdge } from '@components/atoms/artwork/ScallopedEdge';
import { WrapperArtwork } from '@components/atoms/artwork/WrapperArtwork';
import { useAppTheme } from '@hooks/useAppTheme';
import type { Weekday } from '@schemas/calendar';
import { PAPER_COLORS } from '@styles/artworkColors';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';
import { formatWeekday } from '@translations/dateFormats';

import { Scene, SceneItem } from './Scene';

export function DaysScene(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Scene height={330}>
      <SceneItem x={36} y={36} rotationDegrees={-3}>
        <View style={[styles.card, styles.today, { backgroundColor: colors.surface }]}>
          <View style={[styles.todayHeader, { backgroundColor: colors.primary }]}>
            <AppText variant='titleMedium' color='onPrimary' allowFontScaling={false}>
              {t('common.today')}
            </AppText>
          </View>
          <ScallopedEdge color={colors.primary} />
          <View style={[layoutStyles.row, layoutStyles.centered, layoutStyles.fill]}>
            <WrapperArtwork shape='drop' flavour='strawberry' size={80} rotationDegrees={-10} />
            <WrapperArtwork shape='bear' flavour='orange' size={72} rotationDegrees={8} />
            <WrapperArtwork shape='lolly' flavour='grape' size={76} rotationDegrees={14} />
          </View>
        </View>
      </SceneItem>
      <SceneItem x={26} y={206} rotationDegrees={-5}>
        <ReadOnlyDayTile weekday={1}>
          <WrapperArtwork shape='bar' flavour='milk' size={56} rotationDegrees={-10} isReadOnly />
        </ReadOnlyDayTile>
      </SceneItem>
      <SceneItem x={125} y={208} rotationDegrees={2}>
        <ReadOnlyDayTile weekday={2}>
          <WrapperArtwork shape='bear' flavour='lime' size={52} rotationDegrees={-8} isReadOnly />
        </ReadOnlyDayTile>
      </SceneItem>
      <SceneItem x={224} y={200} rotationDegrees={6}>
        <ReadOnlyDayTile weekday={3}>
          <WrapperArtwork shape='drop' flavour='cherry' size={58} isReadOnly />
        </ReadOnlyDayTile>
      </SceneItem>
    </Scene>
  );
}

function ReadOnlyDayTile({
  weekday,
  children,
}: PropsWithChildren<{ weekday: Weekday }>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.card, styles.tile, { backgroundColor: colors.surfaceReadOnly }]}>
      <View style={[layoutStyles.fill, layoutStyles.centered]}>{children}</View>
      <AppText variant='labelMedium' color='onSurfaceVariant' isCentered allowFontScaling={false}>
        {formatWeekday(weekday, 'shortWeekday')}
      </AppText>
      <View style={styles.badge}>
        <ReadOnlyBadge size={28} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, boxShadow: `0 4px 10px ${PAPER_COLORS.shadow}22` },
  today: { width: 268, height: 148, overflow: 'hidden' },
  todayHeader: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: 2 },
  tile: { width: 90, height: 92, padding: SPACING.sm },
  badge: { position: 'absolute', top: -8, right: -4 },
});
