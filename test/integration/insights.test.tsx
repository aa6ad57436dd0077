import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { settleApp } from './support/advanceTime';
import { pressButton } from './support/pressControl';
import { renderApp } from './support/renderApp';

const packs = [
  {
    weekStart: '2027-01-04',
    wrappers: [
      { day: '2027-01-05', shape: 'bear', flavour: 'lime' },
      { day: '2027-01-06', shape: 'bear', flavour: 'lime' },
    ],
  },
] as const;

async function openInsights(options) {
  const app = await renderApp(options);
  await pressButton('Oracle');
  return app;
}

async function typeVow(text) {
  await pressButton(/^Today's vow/);
  await fireEvent.changeText(screen.getByLabelText("Today's vow"), text);
}

test.each([
  ['favourites', 'Still a mystery'],
  ['vow', 'Write yourself one kind line'],
  ['held pauses', 'None yet'],
  ['forecast', 'Clear skies'],
  ['charms', 'Charms find their way here as you keep your journal.'],
])('the %s card has an empty state', async (_card, text) => {
  await openInsights({ journal: {} });
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the favourites cover packed and unpacked wrappers', async () => {
  await openInsights({ journal: { packs, wrappers: [{ day: '2027-01-13' }] } });
  expect(screen.getByText('Lime bears')).toBeOnTheScreen();
  expect(screen.getByText('From 3 wrappers')).toBeOnTheScreen();
});

test('the totals count every ended pause, for the week and for all time', async () => {
  const pauses = [
    { day: '2027-01-05', outcome: 'held' },
    { day: '2027-01-11', outcome: 'held' },
    { day: '2027-01-12', outcome: 'gaveIn' },
    { day: '2027-01-12', outcome: 'abandoned' },
    { day: '2027-01-13', outcome: 'running', startedAt: '2027-01-13T09:59:00.000Z' },
  ];
  await openInsights({ journal: { pauses } });
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('2 of 4 in all')).toBeOnTheScreen();
});

test('a total above 999 has a thousands separator', async () => {
  const pauses = Array.from({ length: 1000 }, () => ({ day: '2027-01-05', outcome: 'held' }));
  await openInsights({ journal: { pauses } });
  expect(screen.getByText('1,000 of 1,000 in all')).toBeOnTheScreen();
});

test('the peak pause part covers the last 28 dates', async () => {
  const pauses = [
    { day: '2026-12-16', part: 'noon' },
    { day: '2026-12-16', part: 'noon' },
    { day: '2026-12-17', part: 'evening' },
  ];
  await openInsights({ journal: { pauses } });
  expect(
    screen.getByLabelText('Pauses: 0 in the morning, 0 at noon, 1 in the evening')
  ).toBeOnTheScreen();
});

test('a tie for the peak part goes to the most recent pause', async () => {
  const pauses = [
    { day: '2027-01-11', part: 'evening' },
    { day: '2027-01-12', part: 'noon' },
  ];
  await openInsights({ journal: { pauses } });
  expect(screen.getByText('Noon')).toBeOnTheScreen();
});

test('no partial value shows while the history is loading', async () => {
  await openInsights({
    journal: { packs, wrappers: [{ day: '2027-01-13' }], pauses: [{ day: '2027-01-12' }] },
    configureServices({ storage }) {
      const { getItem } = storage;
      storage.getItem = key =>
        key.startsWith('archivedWrappers') ? new Promise(() => {}) : getItem(key);
    },
  });
  expect(screen.getAllByRole('progressbar')).toHaveLength(4);
  expect(
    screen.queryByText(/Cherry lollies|Still a mystery|None yet|in all/)
  ).not.toBeOnTheScreen();
});

test.each(['archivedWrappers:pack-2027-01-04', 'archivedPauses:2027'])(
  'a damaged %s is reported',
  async key => {
    await openInsights({
      journal: { packs, pauses: [{ day: '2027-01-12' }] },
      storageEntries: { [key]: '{' },
    });
    expect(screen.getByText(/Part of your journal couldn't be read/)).toBeOnTheScreen();
  }
);

describe('the vow', () => {
  const vows = [{ date: '2027-01-13', text: 'One is plenty' }];

  test('survives a restart', async () => {
    const { restartApp } = await openInsights({ journal: {} });
    await typeVow('  One is  plenty ');
    await pressButton('Save');
    await restartApp();
    await pressButton('Oracle');
    expect(screen.getByText('One is plenty')).toBeOnTheScreen();
  });

  test("is saved by the keyboard's return key", async () => {
    await openInsights({ journal: {} });
    await typeVow('One is plenty');
    await fireEvent(screen.getByLabelText("Today's vow"), 'submitEditing');
    await settleApp();
    expect(screen.getByRole('button', { name: "Today's vow, One is plenty" })).toBeOnTheScreen();
  });

  test('is blank on a new date', async () => {
    const { passMinutes } = await openInsights({ journal: { vows }, now: '2027-01-13T23:59' });
    await passMinutes(2);
    expect(screen.getByText('Write yourself one kind line')).toBeOnTheScreen();
  });

  test('is removed by saving blank text', async () => {
    await openInsights({ journal: { vows } });
    await typeVow(' ');
    await pressButton('Save');
    expect(screen.getByText('Write yourself one kind line')).toBeOnTheScreen();
  });

  test('is unchanged after Cancel', async () => {
    await openInsights({ journal: { vows } });
    await typeVow('Two are plenty');
    await pressButton('Cancel');
    expect(screen.getByText('One is plenty')).toBeOnTheScreen();
  });

  test('accepts 40 code points', async () => {
    await openInsights({ journal: {} });
    await typeVow('🍬'.repeat(40));
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('rejects 41 characters with a hint', async () => {
    await openInsights({ journal: {} });
    await typeVow('a'.repeat(41));
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('Up to 40 characters, please.')).toBeOnTheScreen();
  });

  test('keeps its draft after a failed save', async () => {
    const { services } = await openInsights({ journal: {} });
    await typeVow('One is plenty');
    services.storage.setRejectWrites(true);
    await pressButton('Save');
    expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('One is plenty')).toBeOnTheScreen();
  });

  test('asks before going back discards its draft', async () => {
    await openInsights({ journal: {} });
    await typeVow('One is plenty');
    await pressButton('Back');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('cannot be edited while the vows are damaged', async () => {
    await openInsights({ journal: {}, storageEntries: { vows: '{' } });
    expect(screen.getByText(/Your vows couldn't be read/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Today's vow/ })).not.toBeOnTheScreen();
  });
});

describe('charms', () => {
  const NOTICE = 'A new charm: First wrapper';
  const unawardedJournal = { wrappers: [{ day: '2027-01-13' }], charmIds: [] };

  test('each charm states its condition and whether it is earned', async () => {
    await openInsights({ journal: { wrappers: [{ day: '2027-01-13' }] } });
    expect(
      screen.getByLabelText('First wrapper, earned. Lay your first wrapper')
    ).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/, not earned yet\. \w+/)).toHaveLength(5);
  });

  test('a charm stays after its wrapper is deleted', async () => {
    await renderApp({ journal: { wrappers: [{ day: '2027-01-13' }] } });
    await pressButton('Light');
    await pressButton(/^Clear the table/);
    await pressButton('Clear');
    await pressButton('Back');
    await pressButton('Oracle');
    expect(screen.getByLabelText(/^First wrapper, earned/)).toBeOnTheScreen();
  });

  test('a new charm is announced on the current week screen', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await renderApp({ journal: unawardedJournal });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(NOTICE);
  });

  test('the notice opens the insights with the charm marked as new', async () => {
    await renderApp({ journal: unawardedJournal });
    await pressButton(NOTICE);
    expect(screen.getByLabelText(/^First wrapper, just earned/)).toBeOnTheScreen();
  });

  test('the notice is gone after a visit to the insights', async () => {
    await openInsights({ journal: unawardedJournal });
    await pressButton('Back');
    expect(screen.queryByRole('button', { name: NOTICE })).not.toBeOnTheScreen();
  });

  test('the notice can be dismissed', async () => {
    await renderApp({ journal: unawardedJournal });
    await pressButton('Dismiss the charm notice');
    expect(screen.queryByRole('button', { name: NOTICE })).not.toBeOnTheScreen();
  });
});
