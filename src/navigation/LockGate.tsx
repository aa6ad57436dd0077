import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsContentLockedContext } from '@hooks/journalData/useIsContentLocked';
import { useJournalLock } from '@hooks/journalData/useJournalLock';
import { useSystemInputBlocking } from '@hooks/journalData/useSystemInputBlocking';
import { useAppTheme } from '@hooks/useAppTheme';
import { ServicesContext, useServices } from '@hooks/useServices';
import { LockScreen } from '@screens/LockScreen';
import { observeSystemSheets } from '@services/observeSystemSheets';
import { layoutStyles } from '@styles/layout';

/** Covers `children` while the journal is locked. They stay mounted and keep their state. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { colors } = useAppTheme();
  const services = useServices();
  const { status, hasUnlockFailed, unlock, recordSystemSheet } = useJournalLock();
  const [observedServices] = useState(() => observeSystemSheets(services, recordSystemSheet));
  const isCovered = status !== 'unlocked';
  useSystemInputBlocking(isCovered);

  return (
    <View style={layoutStyles.fill}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[layoutStyles.fill, isCovered && layoutStyles.inert]}
      >
        <ServicesContext value={observedServices}>
          <IsContentLockedContext value={isCovered}>{children}</IsContentLockedContext>
        </ServicesContext>
      </View>
      {isCovered && (
        <View aria-modal style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          {status === 'locked' && (
            <LockScreen hasUnlockFailed={hasUnlockFailed} onUnlock={() => void unlock()} />
          )}
        </View>
      )}
    </View>
  );
}
