import { screen } from '@testing-library/react-native';

import { FIVE_WRAPPERS, HUNDRED_WRAPPERS, TEN_WRAPPERS } from '@test/fixtures/weekWrappers';
import { pressButton } from '@test/integration/support/pressControl';
import { renderApp } from '@test/integration/support/renderApp';

const now = '2027-01-17T20:00';

async function openSummary(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('button', { name: 'Platter' }));
  return app;
}

function getChart(name: string | RegExp) {
  return screen.getByRole('img', { name });
}

test('the chart reads out the count of each day and omits future days', async () => {
  await openSummary({ journal: { wrappers: FIVE_WRAPPERS } });

  expect(
    getChart('Platter of 5 wrappers. Monday: 2 wrappers. Tuesday: bare. Wednesday: 3 wrappers')
  ).toBeOnTheScreen();
});

test('a day with more wrappers than the chart draws shows its full count', async () => {
  await openSummary({ journal: { wrappers: HUNDRED_WRAPPERS }, now });

  expect(screen.getByText('×40', { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  ['2027-01-14T10:00', '1 bare day: Tuesday'],
  ['2027-01-15T10:00', '2 bare days: Tuesday and Thursday'],
  ['2027-01-16T10:00', '3 bare days: Tuesday, Thursday and Friday'],
])('at %s the empty days read "%s"', async (time, expectedText) => {
  await openSummary({ journal: { wrappers: FIVE_WRAPPERS }, now: time });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('each part of the day has a bar with its count', async () => {
  await openSummary({ journal: { wrappers: TEN_WRAPPERS }, now });

  expect(screen.getByRole('heading', { name: 'Sweetest at noon' })).toBeOnTheScreen();
  expect(getChart('Morning: 2 wrappers')).toBeOnTheScreen();
  expect(getChart('Noon: 5 wrappers')).toBeOnTheScreen();
  expect(getChart('Evening: 3 wrappers')).toBeOnTheScreen();
});

test('the most recent wrapper breaks a tie for top shape and top flavour', async () => {
  await openSummary({
    journal: {
      wrappers: [
        { day: '2027-01-12', shape: 'bear', flavour: 'lime' },
        { day: '2027-01-11', shape: 'bar', flavour: 'milk' },
      ],
    },
  });

  expect(getChart('Top shape: Bear')).toBeOnTheScreen();
  expect(getChart('Top flavour: Lime')).toBeOnTheScreen();
});

test('the summary includes the packed wrappers of the current week', async () => {
  await openSummary({
    journal: { packs: [{ weekStart: '2027-01-11', wrappers: TEN_WRAPPERS }] },
    now,
  });

  expect(getChart(/^Platter of 10 wrappers/)).toBeOnTheScreen();
});

test('a damaged pack in the current week is reported instead of an empty week', async () => {
  await openSummary({
    journal: { packs: [{ weekStart: '2027-01-11', wrappers: TEN_WRAPPERS }] },
    storageEntries: { 'archivedWrappers:pack-2027-01-11': '{' },
    now,
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/A pack from this week couldn't be read/);
  expect(screen.queryByText('An empty platter')).toBeNull();
});

test('an empty week leads to the wrapper form', async () => {
  const { user } = await openSummary({ journal: {} });

  await user.press(screen.getByRole('button', { name: 'Lay a wrapper' }));

  expect(screen.getByRole('button', { name: 'Lay' })).toBeOnTheScreen();
});

test('large text repeats the day counts as scalable text', async () => {
  await openSummary({ journal: { wrappers: FIVE_WRAPPERS }, fontScale: 2 });

  expect(screen.getByText('Wednesday').parent).toHaveTextContent('Wednesday3');
});

test('the clearing day offers the pack preview', async () => {
  await renderApp({ journal: { wrappers: [{ day: '2027-01-13' }] }, now: '2027-01-17T18:00' });
  await pressButton('Platter');
  await pressButton('Tie the week');
  expect(screen.getByText('Ready for the drawer')).toBeOnTheScreen();
});
