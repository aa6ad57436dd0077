import { buildJournal, type JournalDescription } from '@dev/sampleJournals/journalBuilder';
import { buildBackup } from '@domain/backup/buildBackup';

/** Has every kind of entry. Its current week is January 11 to 17, 2027. */
export const COMPLETE_JOURNAL: JournalDescription = {
  settings: { icing: 'sky', sounds: false },
  restoredRanges: [{ startDay: '2026-12-14', endDay: '2026-12-20' }],
  wrappers: [
    { day: '2026-12-15', shape: 'bar', flavour: 'milk', tag: 'Café noir' },
    { day: '2027-01-12', part: 'noon', shape: 'bear', flavour: 'lime', tag: '雨 バス' },
  ],
  packs: [
    { weekStart: '2026-12-28' },
    {
      weekStart: '2027-01-04',
      wrappers: [
        { day: '2027-01-05' },
        { day: '2027-01-09', part: 'evening', shape: 'drop', flavour: 'lemon', tag: 'late film' },
      ],
    },
  ],
  pauses: [{ day: '2026-12-30' }, { day: '2027-01-12', outcome: 'gaveIn', minutes: 5 }],
  vows: [{ date: '2027-01-12', text: 'One éclair, slowly' }],
};

export function createBackup(description = COMPLETE_JOURNAL) {
  return buildBackup(buildJournal(description), '2027-01-13');
}

export function createBackupText(description = COMPLETE_JOURNAL) {
  return JSON.stringify(createBackup(description));
}
