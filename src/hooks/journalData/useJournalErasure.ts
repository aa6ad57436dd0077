import { useTranslation } from 'react-i18next';

import { useJournalStoreApi } from '@hooks/useJournalStore';
import { useServices } from '@hooks/useServices';
import { useToast } from '@hooks/useToast';
import type { ActionResult } from '@store/actionResult';

/** Returns the function that removes the journal and everything that the app derived from it. */
export function useJournalErasure(): () => Promise<ActionResult> {
  const { t } = useTranslation();
  const { documents, imageSharing, reminders, weekCountPublisher } = useServices();
  const { showToast } = useToast();
  const store = useJournalStoreApi();

  return async () => {
    const result = await store.getState().eraseJournal();
    const { status, settings } = store.getState();
    // An erase that fails after its record was written has still emptied the journal.
    if (status !== 'ready' || settings.onboarded) {
      return result;
    }
    const cleanups = await Promise.allSettled([
      reminders.cancel(),
      documents.deleteTemporaryFiles(),
      imageSharing.deleteSharedImages(),
      weekCountPublisher.deleteSnapshot(),
    ]);
    // The dialog has gone with its screen, so a toast reports the result.
    const isComplete = result.ok && cleanups.every(cleanup => cleanup.status === 'fulfilled');
    showToast({ message: t(isComplete ? 'erase.done' : 'erase.incomplete') });
    return result;
  };
}
