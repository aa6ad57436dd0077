import { cpus } from 'node:os';

import { buildJournal } from '@dev/sampleJournals/journalBuilder';
import {
  fiveYearJournal,
  type SampleJournal,
  tenYearJournal,
} from '@dev/sampleJournals/sampleJournals';
import type { Journal } from '@schemas/journal';
import { serializeJournal } from '@storage/journalChanges';

import {
  type AppSizes,
  measureAppSizes,
  sampleAppSearch,
  sampleAppStorage,
  type ScreenName,
} from './appSamples';
import { sampleBaselineSearch, sampleBaselineStorage, serializeBaseline } from './baseline';
import {
  checkDurationRatio,
  checkSize,
  checkSpeedup,
  formatMarkdownTable,
  type ReportRow,
} from './report';
import { compareSamples, type Timing } from './timing';
import { TODAY } from './workload';

const STORAGE_SAMPLE_COUNT = 11;
/** One baseline search takes seconds. */
const SEARCH_SAMPLE_COUNT = 1;

const SCREEN_LABELS: [ScreenName, string][] = [
  ['weekSummary', 'Data for Platter'],
  ['packList', 'Data for Drawer'],
  ['packDetail', 'Data for a pack'],
  ['insights', 'Data for Oracle'],
];

interface JournalMeasurement {
  journal: Journal;
  /** The rows that both journals report. */
  rows: ReportRow[];
  historyTiming: Timing;
  sizes: AppSizes;
  /** The size of the baseline's `wrappers` value, its largest, which each save rewrites. */
  baselineBytes: number;
}

async function measureJournal(
  describeJournal: SampleJournal,
  seed: number,
  minSpeedup: number
): Promise<JournalMeasurement> {
  const journal = buildJournal(describeJournal(TODAY, seed));
  const entries = serializeJournal(journal);
  const baselineEntries = serializeBaseline(journal);
  const getTiming = await compareSamples(
    STORAGE_SAMPLE_COUNT,
    () => sampleAppStorage(entries),
    () => sampleBaselineStorage(baselineEntries)
  );
  return {
    journal,
    historyTiming: getTiming('history', 'launch'),
    sizes: await measureAppSizes(entries),
    baselineBytes: Buffer.byteLength(baselineEntries.wrappers),
    rows: [
      checkSpeedup(
        'Launch until the Table has its data',
        getTiming('launch', 'launch'),
        minSpeedup
      ),
      checkSpeedup('Save one wrapper', getTiming('save', 'save'), minSpeedup),
      ...SCREEN_LABELS.map(([name, label]) => checkSpeedup(label, getTiming(name, 'launch'), 10)),
    ],
  };
}

async function measureFiveYears(seed: number): Promise<ReportRow[]> {
  const { rows, sizes, baselineBytes } = await measureJournal(fiveYearJournal, seed, 15);
  return [...rows, checkSize('Written by one save', sizes.saveBytes, baselineBytes, 16)];
}

async function measureTenYears(seed: number): Promise<ReportRow[]> {
  const { journal, rows, historyTiming, sizes, baselineBytes } = await measureJournal(
    tenYearJournal,
    seed,
    50
  );
  const getSearchTiming = await compareSamples(
    SEARCH_SAMPLE_COUNT,
    () => sampleAppSearch(journal),
    () => sampleBaselineSearch(journal)
  );
  return [
    ...rows,
    checkSpeedup('One search keystroke', getSearchTiming('keystroke', 'keystroke'), 50),
    checkSpeedup('"Did you mean"', getSearchTiming('suggestion', 'suggestion'), 10),
    checkDurationRatio('Loading the whole archive', historyTiming, 1.5),
    checkSize('Largest stored value', sizes.largestValueBytes, baselineBytes, 512),
  ];
}

async function printReport(seedArgument = '1'): Promise<void> {
  if (!/^\d+$/.test(seedArgument)) {
    throw new RangeError(`seed must be a non-negative integer, received "${seedArgument}"`);
  }
  const seed = Number(seedArgument);
  console.log(`Seed ${seed}, Node ${process.version}, ${cpus()[0]?.model ?? process.arch}`);

  for (const [name, measureRows] of [
    ['fiveYearJournal', measureFiveYears],
    ['tenYearJournal', measureTenYears],
  ] as const) {
    const rows = await measureRows(seed);
    console.log(`\n${name}\n\n${formatMarkdownTable(rows)}`);
    if (rows.some(row => !row.isMet)) process.exitCode = 1;
  }
}

printReport(process.argv[2]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
