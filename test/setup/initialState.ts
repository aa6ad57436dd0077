import { buildStorageEntries, type JournalDescription } from '@dev/sampleJournals/journalBuilder';
import type { SampleJournal } from '@dev/sampleJournals/sampleJournals';

/** A Wednesday morning in the week from January 11 to 17. */
export const DEFAULT_NOW = '2027-01-13T10:00';

/** What the app finds when it starts, in Jest and in Playwright. */
export interface InitialState {
  /** Omit it for a fresh install. `{}` is an empty journal after onboarding. */
  journal?: JournalDescription | SampleJournal;
  /** Raw values that replace those of `journal`, such as a damaged key. */
  storageEntries?: Record<string, string>;
  /** The local time, as `YYYY-MM-DDTHH:mm`. */
  now?: string;
}

export function createInitialEntries({ journal, storageEntries, now = DEFAULT_NOW }: InitialState) {
  const [today = ''] = now.split('T');
  const description = typeof journal === 'function' ? journal(today) : journal;
  return { ...(description && buildStorageEntries(description)), ...storageEntries };
}
