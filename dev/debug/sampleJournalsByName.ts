import {
  fewMonthsJournal,
  fiveYearJournal,
  oneWeekJournal,
  tenYearJournal,
} from '../sampleJournals/sampleJournals';

export const SAMPLE_JOURNALS = {
  oneWeekJournal,
  fewMonthsJournal,
  fiveYearJournal,
  tenYearJournal,
};

export type SampleJournalName = keyof typeof SAMPLE_JOURNALS;

export const SAMPLE_JOURNAL_NAMES = Object.keys(SAMPLE_JOURNALS) as SampleJournalName[];
