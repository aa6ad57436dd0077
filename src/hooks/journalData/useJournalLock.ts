import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useJournalStoreApi } from '@hooks/useJournalStore';
import { useServices } from '@hooks/useServices';
import { useSetting } from '@hooks/useSetting';
import { useToast } from '@hooks/useToast';
import { createLockStore, type LockStore } from '@store/lockStore';

/** Call it once, after the journal has loaded: the first render is already locked. */
export function useJournalLock(): LockStore {
  const { t } = useTranslation();
  const { appLifecycle, authenticator, clock, screenPrivacy } = useServices();
  const { showToast } = useToast();
  const journalStore = useJournalStoreApi();
  const isLockOn = useSetting('lockOn');

  async function disableLock(): Promise<void> {
    if ((await journalStore.getState().updateSettings({ lockOn: false })).ok) {
      showToast({ message: t('lock.passcodeRemoved') });
    }
  }

  const [lockStore] = useState(() =>
    createLockStore({
      appLifecycle,
      authenticator,
      clock,
      promptMessage: t('lock.unlockPrompt'),
      isLockOn: () => journalStore.getState().settings.lockOn,
      onPasscodeRemoved: () => void disableLock(),
    })
  );

  useEffect(() => {
    const { handleLifecycleState } = lockStore.getState();
    handleLifecycleState(appLifecycle.getState());
    return appLifecycle.subscribe(handleLifecycleState);
  }, [appLifecycle, lockStore]);

  useEffect(() => {
    screenPrivacy.setAppSwitcherHidden(isLockOn).catch(() => {
      // The gate still covers the content whenever the app is in the background.
    });
  }, [screenPrivacy, isLockOn]);

  return useStore(lockStore);
}
