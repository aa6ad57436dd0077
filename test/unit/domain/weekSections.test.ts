import { buildJournal, type JournalDescription } from '@dev/sampleJournals/journalBuilder';
import { getWeekSections } from '@domain/weekSections';

function getSections(description: JournalDescription, today: string) {
  const journal = buildJournal(description);
  return getWeekSections({ ...journal, clearingDay: journal.settings.clearingDay, today });
}

function listOtherSections(description: JournalDescription, today: string) {
  return getSections(description, today).otherSections.map(
    ({ kind, range }) => `${kind} ${range.startDay} ${range.endDay}`
  );
}

const describeWrappers = (...days: string[]) => days.map(day => ({ day }));

describe('the current week', () => {
  test.each([
    ['isReadOnly', ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14']],
    ['isToday', ['2027-01-15']],
    ['isFuture', ['2027-01-16', '2027-01-17']],
    ['packId', ['2027-01-11', '2027-01-12']],
    ['isEmpty', ['2027-01-14']],
  ] as const)('sets %s on %j', (flag, expectedDays) => {
    const { days } = getSections(
      { wrappers: describeWrappers('2027-01-13'), packs: [{ weekStart: '2027-01-06' }] },
      '2027-01-15'
    );
    expect(days.filter(day => day[flag]).map(({ day }) => day)).toEqual(expectedDays);
  });

  test('counts a wrapper dated after today', () => {
    const sections = getSections({ wrappers: describeWrappers('2027-01-16') }, '2027-01-12');
    expect(sections.wrapperCount).toBe(1);
  });

  test.each([
    ['2027-01-16', false],
    ['2027-01-17', true],
    ['2027-01-18', false],
  ])('on %s canPackCurrentWeek is %s', (today, expected) => {
    expect(getSections({}, today).canPackCurrentWeek).toBe(expected);
  });

  test('is packed, and cannot be packed again, when a pack covers the clearing day', () => {
    expect(getSections({ packs: [{ weekStart: '2027-01-11' }] }, '2027-01-17')).toMatchObject({
      packCoverage: 'full',
      canPackCurrentWeek: false,
    });
  });

  test('is partly packed when a pack covers only earlier days', () => {
    const sections = getSections({ packs: [{ weekStart: '2027-01-06' }] }, '2027-01-15');
    expect(sections.packCoverage).toBe('partial');
  });

  test.each([
    [
      'is true on the clearing day if a pack covers every wrapper',
      '2027-01-11',
      '2027-01-17',
      true,
    ],
    ['is false if no pack covers a wrapper', '2027-01-13', '2027-01-17', false],
    ['is false before the clearing day', '2027-01-06', '2027-01-12', false],
  ])('willMergeAtMidnight %s', (_, weekStart, today, expected) => {
    const description = { wrappers: describeWrappers('2027-01-12'), packs: [{ weekStart }] };
    expect(getSections(description, today).willMergeAtMidnight).toBe(expected);
  });
});

describe('other sections', () => {
  test('are listed newest first, and only the newest past week is pending', () => {
    const wrappers = describeWrappers('2027-01-05', '2027-02-02', '2027-01-12', '2027-01-13');
    expect(listOtherSections({ wrappers }, '2027-01-27')).toEqual([
      'future 2027-02-01 2027-02-07',
      'pending 2027-01-11 2027-01-17',
      'overdue 2027-01-04 2027-01-10',
    ]);
  });

  test('hold their wrappers by day', () => {
    const wrappers = describeWrappers('2027-01-04', '2027-01-06', '2027-01-06');
    const [section] = getSections({ wrappers }, '2027-01-11').otherSections;
    expect(section?.days.map(day => day.wrappers.length)).toEqual([1, 0, 2, 0, 0, 0, 0]);
  });

  test('split a calendar week around a pack', () => {
    const description = {
      wrappers: describeWrappers('2027-01-04', '2027-01-10'),
      packs: [{ weekStart: '2027-01-06', weekEnd: '2027-01-07' }],
    };
    expect(listOtherSections(description, '2027-01-11')).toEqual([
      'pending 2027-01-08 2027-01-10',
      'overdue 2027-01-04 2027-01-05',
    ]);
  });

  test('give a date to a restored range before its calendar week', () => {
    const description = {
      wrappers: describeWrappers('2027-01-05', '2027-01-08'),
      restoredRanges: [{ startDay: '2026-12-31', endDay: '2027-01-06' }],
    };
    expect(listOtherSections(description, '2027-01-11')).toEqual([
      'pending 2027-01-07 2027-01-10',
      'restored 2026-12-31 2027-01-06',
    ]);
  });

  test('give a date to the newest of two restored ranges', () => {
    const description = {
      wrappers: describeWrappers('2027-01-05', '2027-01-08'),
      restoredRanges: [
        { startDay: '2026-12-31', endDay: '2027-01-06' },
        { startDay: '2027-01-04', endDay: '2027-01-10' },
      ],
    };
    expect(listOtherSections(description, '2027-01-11')).toEqual([
      'restored 2027-01-07 2027-01-10',
      'restored 2026-12-31 2027-01-06',
    ]);
  });

  test('give a date to the current week before a restored range', () => {
    const description = {
      wrappers: describeWrappers('2027-01-08', '2027-01-12'),
      restoredRanges: [{ startDay: '2027-01-07', endDay: '2027-01-13' }],
    };
    expect(listOtherSections(description, '2027-01-14')).toEqual([
      'restored 2027-01-07 2027-01-10',
    ]);
  });

  test('do not make wrappers that a pack covers pending', () => {
    const description = {
      wrappers: describeWrappers('2026-12-29', '2027-01-05'),
      packs: [{ weekStart: '2027-01-04' }],
    };
    expect(listOtherSections(description, '2027-01-11')).toEqual([
      'covered 2027-01-04 2027-01-10',
      'pending 2026-12-28 2027-01-03',
    ]);
  });
});
