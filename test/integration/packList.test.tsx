import { fireEvent, screen } from '@testing-library/react-native';

import { fiveYearJournal } from '@dev/sampleJournals/sampleJournals';

import { settleApp } from './support/advanceTime';
import { renderApp } from './support/renderApp';

const journal = {
  packs: [
    {
      weekStart: '2027-01-04',
      wrappers: [
        { day: '2027-01-04', tag: 'office desk', flavour: 'lime' },
        { day: '2027-01-05', tag: 'rainy bus', flavour: 'lime' },
      ],
    },
    { weekStart: '2026-12-21', wrappers: [{ day: '2026-12-22', tag: 'busy shop' }] },
    { weekStart: '2026-12-14', wrappers: [] },
  ],
};

async function openPackList(options) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('button', { name: 'Drawer' }));
  await settleApp();
  return app;
}

async function enterQuery(query) {
  await fireEvent.changeText(screen.getByRole('searchbox'), query);
  await settleApp();
}

function getRowLabels() {
  return screen
    .queryAllByRole('button', { name: /^\d+.* – \d+/ })
    .map(row => row.props.accessibilityLabel);
}

test('an empty pack list shows its empty state', async () => {
  await openPackList({ journal: {} });
  expect(screen.getByText('Your drawer is empty.')).toBeOnTheScreen();
});

test('packs are listed newest first with range, count, top flavour and tags', async () => {
  await openPackList({ journal });
  expect(getRowLabels()).toEqual([
    '4 – 10 Jan, 2 wrappers · mostly lime, office desk, rainy bus',
    '21 – 27 Dec, 1 wrapper · cherry, busy shop',
    '14 – 20 Dec, A week with no wrappers',
  ]);
});

test('each month has one heading', async () => {
  await openPackList({ journal });
  const headings = screen.getAllByRole('heading', { name: /20\d\d$/ });
  expect(headings.map(heading => heading.props.children)).toEqual([
    'January 2027',
    'December 2026',
  ]);
});

test('acceptance check 8: searching "bus" lists only packs with that tag word', async () => {
  const { user } = await openPackList({ journal });
  await user.type(screen.getByRole('searchbox'), 'bus');
  await settleApp();
  expect(getRowLabels()).toEqual(['4 – 10 Jan, 2 wrappers · mostly lime, rainy bus']);
});

test('a misspelled query lists no pack', async () => {
  await openPackList({ journal });
  await enterQuery('rainey');
  expect(screen.getByText('No pack matches')).toBeOnTheScreen();
});

test('a suggestion replaces the query', async () => {
  const { user } = await openPackList({ journal });
  await enterQuery('rainey');
  await user.press(screen.getByRole('button', { name: 'rainy' }));
  await settleApp();
  expect(screen.getByText('1 of 3 packs')).toBeOnTheScreen();
});

test('clearing the query lists every pack again', async () => {
  const { user } = await openPackList({ journal });
  await enterQuery('bus');
  await user.press(screen.getByRole('button', { name: 'Clear search' }));
  await settleApp();
  expect(getRowLabels()).toHaveLength(3);
});

test('the row of a damaged pack says so', async () => {
  await openPackList({ journal, storageEntries: { 'archivedWrappers:pack-2027-01-04': '{' } });
  expect(screen.getByText("This pack couldn't be read")).toBeOnTheScreen();
});

test('a long list renders only the rows near the viewport', async () => {
  await openPackList({ journal: fiveYearJournal });
  expect(getRowLabels().length).toBeGreaterThan(0);
  expect(getRowLabels().length).toBeLessThan(30);
});
