import { screen } from '@testing-library/react-native';

import { advanceTimers, settleApp } from '@test/integration/support/advanceTime';
import {
  BEFORE_MIDNIGHT,
  getButton,
  getPartTags,
  TODAY,
  YESTERDAY,
} from '@test/integration/support/currentWeek';
import { renderApp } from '@test/integration/support/renderApp';

const RAINY_BUS = 'Cherry lolly, rainy bus';
const TODAY_JOURNAL = { wrappers: [{ day: TODAY }] };

async function createWrapper(user: Awaited<ReturnType<typeof renderApp>>['user']) {
  await user.press(getButton('Lay a wrapper'));
  await user.paste(screen.getByPlaceholderText(/sunny porch/), 'rainy bus');
  await user.press(getButton('Lay'));
}

test('acceptance check 2: a new wrapper is in the current part and flips to its tag', async () => {
  const { user } = await renderApp({ journal: {}, now: `${TODAY}T13:00` });
  await createWrapper(user);
  await settleApp();
  expect(getPartTags('noon')).toEqual(['rainy bus']);
  expect(screen.queryByText('rainy bus')).toBeNull();

  await user.press(getButton(RAINY_BUS));

  expect(await screen.findByText('rainy bus')).toBeOnTheScreen();
});

test('a new wrapper ends its drop at rest in its row', async () => {
  const { user } = await renderApp({ journal: {} });

  await createWrapper(user);
  await advanceTimers(2000);

  expect(screen.getByTestId(/^wrapper-motion-/).props.jestAnimatedStyle.value).toEqual({
    opacity: 1,
    transform: [{ translateY: -0 }, { rotate: '0deg' }],
  });
});

test('a second tap turns the wrapper back', async () => {
  const { user } = await renderApp({ journal: TODAY_JOURNAL });
  await user.press(getButton(RAINY_BUS));
  await screen.findByText('rainy bus');

  await user.press(getButton(RAINY_BUS));
  await settleApp();

  expect(screen.queryByText('rainy bus')).toBeNull();
});

test('a wrapper on a read-only day flips', async () => {
  const { user } = await renderApp({ journal: { wrappers: [{ day: YESTERDAY }] } });

  await user.press(getButton(RAINY_BUS));

  expect(await screen.findByText('rainy bus')).toBeOnTheScreen();
});

test('a wrapper flips under reduce-motion', async () => {
  const { user } = await renderApp({ journal: TODAY_JOURNAL, isReduceMotionEnabled: true });

  await user.press(getButton(RAINY_BUS));

  expect(await screen.findByText('rainy bus')).toBeOnTheScreen();
});

test.each([
  [true, ['selection']],
  [false, []],
])('with haptics set to %s, a flip plays %j', async (haptics, expectedHaptics) => {
  const { user, services } = await renderApp({
    journal: { ...TODAY_JOURNAL, settings: { haptics } },
  });

  await user.press(getButton(RAINY_BUS));

  expect(services.haptics.playedHaptics).toEqual(expectedHaptics);
});

test('a week without wrappers shows the empty state', async () => {
  await renderApp({ journal: {} });

  expect(screen.getByText('No wrappers yet this week.')).toBeOnTheScreen();
});

test("the header gives the week's range and count", async () => {
  await renderApp({ journal: { wrappers: [{ day: TODAY }, { day: YESTERDAY }] } });

  expect(screen.getByText('11 – 17 January · 2 wrappers')).toBeOnTheScreen();
});

test.each([
  [
    'a read-only day',
    { wrappers: [{ day: YESTERDAY }] },
    'Tuesday 12 January, 1 wrapper, sealed. Show all tags',
  ],
  ['an empty day', {}, 'Tuesday 12 January, bare, sealed'],
  [
    'a day before the first use',
    { firstUseDay: TODAY },
    'Tuesday 12 January, before you began, sealed',
  ],
  [
    'a packed day',
    { packs: [{ weekStart: '2027-01-11', weekEnd: YESTERDAY, wrappers: [] }] },
    'Tuesday 12 January, tied, sealed. Open the pack',
  ],
  ['a future day', {}, 'Thursday 14 January, still to come'],
])('%s is labelled with its state', async (_, journal, expectedLabel) => {
  await renderApp({ journal });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('the current part follows the clock', async () => {
  const { passMinutes } = await renderApp({ journal: TODAY_JOURNAL, now: `${TODAY}T11:59` });

  await passMinutes(2);

  expect(screen.getByRole('heading', { name: 'Noon, now, 0 wrappers' })).toBeOnTheScreen();
});

test("midnight turns today's wrappers into a read-only day", async () => {
  const { passMinutes } = await renderApp({ journal: TODAY_JOURNAL, now: BEFORE_MIDNIGHT });

  await passMinutes(2);

  expect(getButton(/^Wednesday 13 January, 1 wrapper, sealed/)).toBeOnTheScreen();
  expect(getPartTags('morning')).toEqual([]);
});

test.each(['Platter', 'Drawer', 'Oracle', 'Light'])('the toolbar opens %s', async name => {
  const { user } = await renderApp({ journal: {} });

  await user.press(getButton(name));

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});
