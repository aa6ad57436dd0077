import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Modal } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DaySheetHeader } from '@components/molecules/currentWeek/DaySheetHeader';
import { ToastOutlet } from '@components/molecules/ToastOutlet';
import type { SectionDay } from '@domain/weekSections';
import { useSheetDismissGesture } from '@hooks/currentWeek/useSheetDismissGesture';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';
import { formatDay } from '@translations/dateFormats';

import { DayWrapperList } from './DayWrapperList';
import { TOAST_CLEARANCE } from './toastClearance';

interface DayWrapperSheetProps {
  /** Stays set while the sheet fades out. */
  sectionDay: SectionDay | undefined;
  isVisible: boolean;
  onDismiss: () => void;
}

/** Part of the screen instead of a portal, so that it can navigate and show the Undo toast. */
export function DayWrapperSheet({
  sectionDay,
  isVisible,
  onDismiss,
}: DayWrapperSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { colors } = useAppTheme();
  const maxHeight = useWindowDimensions().height - insets.top - SPACING.xxxl;
  // A visible modal takes Android's back button, also from a screen that is pushed above it.
  const isFocused = useIsFocused();
  const title =
    sectionDay && !sectionDay.isToday ? formatDay(sectionDay.day, 'weekday') : t('common.today');
  useAnnouncement(isVisible ? title : null);
  const { panGesture, offset } = useSheetDismissGesture(isVisible, onDismiss);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Modal
      visible={isVisible && isFocused}
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t('currentWeek.list.dismiss')}
      style={styles.modal}
      contentContainerStyle={styles.container}
    >
      {sectionDay && (
        <Animated.View
          role='dialog'
          aria-label={title}
          style={[
            styles.sheet,
            { maxHeight, backgroundColor: colors.surface, paddingBottom: insets.bottom },
            offsetStyle,
          ]}
        >
          <GestureDetector gesture={panGesture}>
            <View testID='day-sheet-header' collapsable={false} style={styles.header}>
              <DaySheetHeader title={title} sectionDay={sectionDay} onClose={onDismiss} />
            </View>
          </GestureDetector>
          <View style={layoutStyles.shrink}>
            <ScrollView
              contentContainerStyle={sectionDay.isReadOnly ? styles.list : styles.editableList}
            >
              <DayWrapperList sectionDay={sectionDay} />
            </ScrollView>
            {isVisible && <ToastOutlet />}
          </View>
        </Animated.View>
      )}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  // The container does not move with the sheet, so its shadow would stay behind.
  container: { shadowOpacity: 0 },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  // The rows scroll under the header's edge.
  header: { zIndex: 1 },
  list: { paddingVertical: SPACING.md },
  editableList: { paddingTop: SPACING.md, paddingBottom: TOAST_CLEARANCE },
});
