import type { Page } from '@playwright/test';

import { fewMonthsJournal, fiveYearJournal } from '@dev/sampleJournals/sampleJournals';
import { clickButtons, openSettings, pickBackupFile } from '@test/e2e/support/journalData';
import { COMPLETE_JOURNAL, createBackupText } from '@test/setup/backupSamples';

import type { ScreenState } from './support/captureState';
import { defineStates } from './support/defineStates';

const TODAY = '2027-01-13';
const BACKUP_TEXT = createBackupText(fewMonthsJournal(TODAY));
const SMALL_BACKUP_TEXT = createBackupText();
const LOCKED_JOURNAL = { settings: { lockOn: true } };
const DAMAGED_JOURNAL = {
  journal: COMPLETE_JOURNAL,
  storageEntries: { 'archivedWrappers:pack-2027-01-04': '{', vows: '{' },
};

const REJECTED_FILES = {
  empty: '',
  wrong: 'Shopping list',
  truncated: SMALL_BACKUP_TEXT.slice(0, 500),
  newer: SMALL_BACKUP_TEXT.replace('"version":1', '"version":2'),
  invalid: SMALL_BACKUP_TEXT.replace('late film', 'a late film'),
};

/** A state that starts in Light, by default with a journal of a few months. */
function defineSettingsState({ steps, ...state }: ScreenState): ScreenState {
  return {
    journal: fewMonthsJournal,
    ...state,
    async steps(app) {
      await openSettings(app.page);
      await steps?.(app);
    },
  };
}

function saveBackup({ page }: { page: Page }) {
  return clickButtons(page, /^Save a backup/, 'Choose a folder');
}

async function confirmImport(page: Page, text: string) {
  await pickBackupFile(page, text);
  await clickButtons(page, 'Restore');
}

/** Lets `removalCount` removals finish, one per commit, and leaves the next one pending. */
function suspendStorageAfter(page: Page, removalCount: number) {
  return page.evaluate(allowedCount => {
    const deleteValue = IDBObjectStore.prototype.delete;
    let remainingCount = allowedCount;
    IDBObjectStore.prototype.delete = function (key) {
      remainingCount -= 1;
      if (remainingCount < 0) Object.defineProperty(this.transaction, 'oncomplete', { set() {} });
      return deleteValue.call(this, key);
    };
  }, removalCount);
}

const SETTINGS_STATES: ScreenState[] = [
  { name: 'backup-export-confirm', steps: ({ page }) => clickButtons(page, /^Save a backup/) },
  { name: 'backup-export-saved', steps: saveBackup },
  { name: 'backup-export-partial', ...DAMAGED_JOURNAL, steps: saveBackup },
  {
    name: 'backup-export-failed',
    async steps({ page }) {
      await page.evaluate(() => {
        Blob.prototype.text = async () => '';
      });
      await saveBackup({ page });
    },
  },
  {
    name: 'backup-import-reading',
    isAnimating: true,
    async steps({ page }) {
      await page.evaluate(() => {
        Blob.prototype.text = () => new Promise(() => {});
      });
      await pickBackupFile(page, BACKUP_TEXT);
      await page.waitForTimeout(800);
    },
  },
  {
    name: 'backup-import-preview',
    steps: ({ page }) => pickBackupFile(page, createBackupText(fiveYearJournal(TODAY))),
  },
  {
    name: 'backup-import-progress',
    async steps({ page }) {
      await pickBackupFile(page, createBackupText(fiveYearJournal(TODAY)));
      await suspendStorageAfter(page, 5);
      await clickButtons(page, 'Restore');
    },
  },
  { name: 'backup-import-unchanged', steps: ({ page }) => confirmImport(page, BACKUP_TEXT) },
  {
    name: 'backup-import-partial',
    ...DAMAGED_JOURNAL,
    steps: ({ page }) => confirmImport(page, BACKUP_TEXT),
  },
  {
    name: 'backup-import-interrupted',
    debugSettings: { shouldFailWrites: true },
    steps: ({ page }) => confirmImport(page, SMALL_BACKUP_TEXT),
  },
  ...Object.entries(REJECTED_FILES).map(([kind, content]): ScreenState => ({
    name: `backup-import-${kind}`,
    steps: ({ page }) => pickBackupFile(page, content),
  })),
  {
    name: 'backup-import-too-large',
    async steps({ page }) {
      await page.evaluate(() => {
        Object.defineProperty(Blob.prototype, 'size', { value: 60_000_000 });
      });
      await pickBackupFile(page, SMALL_BACKUP_TEXT);
    },
  },
  {
    name: 'lock-no-passcode',
    debugSettings: { authenticationOutcome: 'noPasscode' },
    steps: ({ page }) => page.getByRole('switch', { name: /^Lock the journal/ }).click(),
  },
  { name: 'erase-confirm', steps: ({ page }) => clickButtons(page, /^Erase everything/) },
  { name: 'erase-done', steps: ({ page }) => clickButtons(page, /^Erase everything/, 'Erase') },
];

defineStates([
  ...SETTINGS_STATES.map(defineSettingsState),
  { name: 'backup-import-restored', steps: ({ page }) => confirmImport(page, BACKUP_TEXT) },
  {
    name: 'lock-locked',
    journal: LOCKED_JOURNAL,
    debugSettings: { authenticationOutcome: 'cancelled' },
  },
  {
    name: 'lock-unlock-failed',
    journal: LOCKED_JOURNAL,
    debugSettings: { authenticationOutcome: 'failed' },
  },
]);
