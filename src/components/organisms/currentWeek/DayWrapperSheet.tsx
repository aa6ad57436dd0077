import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DaySheetHeader } from '@components/molecules/currentWeek/DaySheetHeader';
import { ToastOutlet } from '@components/molecules/ToastOutlet';
import type { SectionDay } from '@domain/weekSections';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';
import { formatDay } from '@translations/dateFormats';

import { DayWrapperList } from './DayWrapperList';

/** Keeps the last row reachable above a toast. */
const TOAST_CLEARANCE = 72;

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

  return (
    <Modal
      visible={isVisible && isFocused}
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t('currentWeek.list.dismiss')}
      style={styles.modal}
    >
      {sectionDay && (
        <View
          role='dialog'
          aria-label={title}
          style={[
            styles.sheet,
            { maxHeight, backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <DaySheetHeader title={title} sectionDay={sectionDay} onClose={onDismiss} />
          <View style={layoutStyles.shrink}>
            <ScrollView
              contentContainerStyle={sectionDay.isReadOnly ? styles.list : styles.editableList}
            >
              <DayWrapperList sectionDay={sectionDay} />
            </ScrollView>
            {isVisible && <ToastOutlet />}
          </View>
        </View>
      )}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  list: { paddingVertical: SPACING.md },
  editableList: { paddingTop: SPACING.md, paddingBottom: TOAST_CLEARANCE },
});
