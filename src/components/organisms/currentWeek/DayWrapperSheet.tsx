import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIconButton } from '@components/atoms/AppIconButton';
import { AppText } from '@components/atoms/AppText';
import { ReadOnlyBadge } from '@components/atoms/artwork/ReadOnlyBadge';
import { ScallopedEdge } from '@components/atoms/artwork/ScallopedEdge';
import { ToastOutlet } from '@components/molecules/ToastOutlet';
import type { TableDay } from '@domain/weekSections';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { ICON_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';
import { formatDay } from '@translations/dateFormats';

import { DayWrapperList } from './DayWrapperList';

/** Keeps the last row reachable above a toast. */
const TOAST_CLEARANCE = 72;

interface DayWrapperSheetProps {
  /** Stays set while the sheet fades out. */
  tableDay: TableDay | undefined;
  isVisible: boolean;
  onDismiss: () => void;
}

/** Part of the screen instead of a portal, so that it can navigate and show the Undo toast. */
export function DayWrapperSheet({
  tableDay,
  isVisible,
  onDismiss,
}: DayWrapperSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  // A visible modal takes Android's back button, also from a screen that is pushed above it.
  const isFocused = useIsFocused();
  const { day, isToday = false, isReadOnly = false } = tableDay ?? {};
  const title = day && (isToday ? t('common.today') : formatDay(day, 'weekdayDayMonth'));
  const headerColor = isReadOnly ? colors.surfaceDisabled : colors.primaryContainer;
  const textColor = isReadOnly ? 'onSurface' : 'onPrimaryContainer';
  useAnnouncement(isVisible && title ? title : null);

  return (
    <Modal
      visible={isVisible && isFocused}
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t('currentWeek.list.dismiss')}
      style={styles.modal}
      contentContainerStyle={styles.container}
    >
      <View
        role='dialog'
        aria-label={title}
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
      >
        <View style={[layoutStyles.row, styles.header, { backgroundColor: headerColor }]}>
          {isReadOnly && <ReadOnlyBadge size={ICON_SIZE.lg + SPACING.xs} />}
          <View style={layoutStyles.fill}>
            <AppText
              role='heading'
              variant='titleLarge'
              color={textColor}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </AppText>
            <AppText
              variant='bodySmall'
              color={textColor}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {t(isReadOnly ? 'currentWeek.list.readOnlyHint' : 'currentWeek.list.editableHint')}
            </AppText>
          </View>
          <AppIconButton
            icon='close'
            color={textColor}
            accessibilityLabel={t('common.close')}
            onPress={onDismiss}
          />
        </View>
        <View style={styles.edge}>
          <ScallopedEdge color={headerColor} />
        </View>
        <View style={layoutStyles.shrink}>
          <ScrollView contentContainerStyle={isReadOnly ? styles.list : styles.editableList}>
            {tableDay && <DayWrapperList tableDay={tableDay} />}
          </ScrollView>
          {isVisible && <ToastOutlet />}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  container: { maxHeight: '94%' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    gap: SPACING.md,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  // The rows scroll under the scallops.
  edge: { zIndex: 1, height: 0 },
  list: { paddingVertical: SPACING.md },
  editableList: { paddingTop: SPACING.md, paddingBottom: TOAST_CLEARANCE },
});
