import { useTranslation } from 'react-i18next';

import { useJournalStoreApi } from '@hooks/useJournalStore';
import { useServices } from '@hooks/useServices';
import { useToast } from '@hooks/useToast';
import { authenticateOwner } from '@services/authenticateOwner';
import { writeVerifiedFile } from '@services/writeVerifiedFile';
import { isStoredLockOff } from '@storage/storedLockSetting';

type RawCopyResult = 'saved' | 'partlySaved' | 'cancelled' | 'failed';

interface Recovery {
  /** Resolves to true when the journal has opened. */
  retryLoading: () => Promise<boolean>;
  /** Authenticates unless the stored lock is known to be off. Resolves to true for the owner. */
  verifyOwner: () => Promise<boolean>;
  saveRawCopy: () => Promise<RawCopyResult>;
}

export function useRecovery(): Recovery {
  const { t } = useTranslation();
  const { authenticator, clock, documents } = useServices();
  const { showToast } = useToast();
  const store = useJournalStoreApi();
  const { loadJournal, readRawStorage } = store.getState();

  async function retryLoading(): Promise<boolean> {
    await loadJournal();
    return store.getState().status === 'ready';
  }

  async function verifyOwner(): Promise<boolean> {
    const entries = await readRawStorage();
    if (entries.ok && isStoredLockOff(entries.value)) {
      return true;
    }
    const result = await authenticateOwner(authenticator, t('lock.unlockPrompt'));
    if (result === 'failed') {
      showToast({ message: t('lock.unlockFailed') });
    }
    return result === 'success' || result === 'noPasscode';
  }

  async function writeRawCopy(): Promise<RawCopyResult> {
    if (!(await verifyOwner())) {
      return 'cancelled';
    }
    const directory = await documents.pickDirectory();
    if (!directory) {
      return 'cancelled';
    }
    const entries = await readRawStorage();
    const fileName = `crinkle-raw-data-${clock.getLocalDateTime().day}.json`;
    const isSaved =
      entries.ok && (await writeVerifiedFile(directory, fileName, JSON.stringify(entries.value)));
    if (!isSaved) {
      return 'failed';
    }
    return Object.values(entries.value).includes(null) ? 'partlySaved' : 'saved';
  }

  return { retryLoading, verifyOwner, saveRawCopy: () => writeRawCopy().catch(() => 'failed') };
}
