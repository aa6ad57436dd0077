import { useTranslation } from 'react-i18next';

import { useJournalStore } from '@hooks/useJournalStore';
import { useServices } from '@hooks/useServices';
import { useSetting } from '@hooks/useSetting';
import { authenticateOwner } from '@services/authenticateOwner';

type LockChangeResult = 'saved' | 'saveFailed' | 'noPasscode' | 'cancelled' | 'failed';

interface LockSetting {
  isLockOn: boolean;
  /** Turning the lock on authenticates first, which proves that the user can open it. */
  setLockOn: (lockOn: boolean) => Promise<LockChangeResult>;
}

export function useLockSetting(): LockSetting {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const isLockOn = useSetting('lockOn');
  const updateSettings = useJournalStore(state => state.updateSettings);

  async function setLockOn(lockOn: boolean): Promise<LockChangeResult> {
    if (lockOn) {
      const result = await authenticateOwner(authenticator, t('lock.enablePrompt'));
      if (result !== 'success') {
        return result;
      }
    }
    return (await updateSettings({ lockOn })).ok ? 'saved' : 'saveFailed';
  }

  return { isLockOn, setLockOn };
}
