import { defineStates } from './support/defineStates';

const damagedJournal = { journal: {}, storageEntries: { wrappers: '{' } };

defineStates([
  { name: 'startup-damaged', ...damagedJournal },
  {
    name: 'startup-erase-confirmation',
    ...damagedJournal,
    steps: ({ page }) => page.getByRole('button', { name: 'Start over' }).click(),
  },
  {
    name: 'startup-newer-version',
    journal: {},
    storageEntries: { journalMetadata: JSON.stringify({ schemaVersion: 99 }) },
  },
  {
    name: 'startup-crash',
    journal: {},
    debugSettings: { shouldCrashOnStart: true },
    expectedError: /./,
  },
]);
