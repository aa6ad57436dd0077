import { screen } from '@testing-library/react-native';

import { getButton } from '@test/integration/support/currentWeek';
import { firePan, startPan } from '@test/integration/support/gestures';
import { renderApp } from '@test/integration/support/renderApp';

const HANDLE_PAN = 'pack-drag-handle-pan';
const CLEARING_DAY = { now: '2027-01-17T18:00', journal: { wrappers: [{ day: '2027-01-12' }] } };
const PACKED_WEEK = {
  now: CLEARING_DAY.now,
  journal: { packs: [{ weekStart: '2027-01-11', wrappers: [{ day: '2027-01-12' }] }] },
};
const OVERLAPPING_PACK = {
  weekStart: '2027-01-06',
  wrappers: [{ day: '2027-01-07' }, { day: '2027-01-12' }],
};
const PENDING_WEEK = { journal: { wrappers: [{ day: '2027-01-05' }] } };
const OVERDUE_WEEK = {
  now: '2027-01-27T10:00',
  journal: { wrappers: [{ day: '2027-01-05' }, { day: '2027-01-12' }] },
};
const AUTO_PACK_MESSAGE = '4 – 10 Jan was tied for you and is in your drawer.';

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

test('the drag handle is absent before the clearing day', async () => {
  await renderApp({ journal: CLEARING_DAY.journal });

  expect(queryButton('Pull to tie')).toBeNull();
});

test('a tap on the drag handle opens the preview', async () => {
  const { user } = await renderApp(CLEARING_DAY);

  await user.press(getButton('Pull to tie'));

  expect(await screen.findByRole('button', { name: 'Tie' })).toBeOnTheScreen();
});

test('a pull past the threshold opens the preview', async () => {
  await renderApp(CLEARING_DAY);

  await firePan(HANDLE_PAN, { translationY: 120 });

  expect(getButton('Tie')).toBeOnTheScreen();
});

test('a pull that returns before its release opens nothing', async () => {
  await renderApp(CLEARING_DAY);
  const pan = await startPan(HANDLE_PAN);
  await pan.move({ translationY: 120 });

  await pan.move({ translationY: 40 });
  await pan.release();

  expect(queryButton('Tie')).toBeNull();
});

test('the drag handle stretches less than the pointer moves', async () => {
  await renderApp(CLEARING_DAY);
  const pan = await startPan(HANDLE_PAN);

  await pan.move({ translationY: 200 });

  const { transform } = screen.getByTestId('pack-drag-handle-knob').props.jestAnimatedStyle.value;
  expect(transform[0].translateY).toBeGreaterThan(50);
  expect(transform[0].translateY).toBeLessThan(150);
});

test('the threshold plays one haptic', async () => {
  const { services } = await renderApp(CLEARING_DAY);
  const pan = await startPan(HANDLE_PAN);

  for (const translationY of [60, 120, 160]) {
    await pan.move({ translationY });
  }

  expect(services.haptics.playedHaptics).toEqual(['medium']);
});

test('a packed week says so and has no drag handle', async () => {
  await renderApp(PACKED_WEEK);

  expect(screen.getByText('This week is tied and in your drawer.')).toBeOnTheScreen();
  expect(queryButton('Pull to tie')).toBeNull();
});

test("a packed week's header gives the packed count", async () => {
  await renderApp(PACKED_WEEK);

  expect(screen.getByText('11 – 17 January · 1 tied')).toBeOnTheScreen();
});

test('the header counts a wrapper created after packing separately', async () => {
  const journal = { ...PACKED_WEEK.journal, wrappers: [{ day: '2027-01-17' }] };
  await renderApp({ ...PACKED_WEEK, journal });

  expect(screen.getByText('11 – 17 Jan · 1 tied · 1 joins at midnight')).toBeOnTheScreen();
});

test("a partly packed week's header counts only the wrappers dated in the week", async () => {
  await renderApp({ journal: { packs: [OVERLAPPING_PACK], wrappers: [{ day: '2027-01-13' }] } });

  expect(screen.getByText('11 – 17 Jan · 1 tied · 1 on the table')).toBeOnTheScreen();
});

test('a partly packed week without unpacked wrappers refers to the pack', async () => {
  await renderApp({ journal: { packs: [OVERLAPPING_PACK] } });

  expect(screen.getByText('Nothing new since your last pack.')).toBeOnTheScreen();
});

test('a packed day opens its pack', async () => {
  const { user } = await renderApp({ journal: { packs: [OVERLAPPING_PACK] } });

  await user.press(getButton('Tuesday 12 January, tied, sealed. Open the pack'));

  expect(await screen.findByRole('heading', { name: '6 – 12 Jan' })).toBeOnTheScreen();
});

test.each(['Tie last week, 4 – 10 Jan · 1 wrapper', 'Tie 4 – 10 January'])(
  '"%s" opens the preview of the pending week',
  async name => {
    const { user } = await renderApp(PENDING_WEEK);

    await user.press(getButton(name));

    expect(await screen.findByRole('button', { name: 'Tie' })).toBeOnTheScreen();
    expect(screen.getByText(/^4 – 10 Jan/)).toBeOnTheScreen();
  }
);

test('a restored week has a section and no banner', async () => {
  const restoredRanges = [{ startDay: '2027-01-04', endDay: '2027-01-10' }];
  await renderApp({ journal: { ...PENDING_WEEK.journal, restoredRanges } });

  expect(screen.getByRole('heading', { name: 'From 4 – 10 January' })).toBeOnTheScreen();
  expect(queryButton(/^Tie last week/)).toBeNull();
});

test('a section of another year names the year', async () => {
  await renderApp({ journal: { wrappers: [{ day: '2026-12-22' }] } });

  expect(screen.getByRole('heading', { name: 'From 21 – 27 Dec 2026' })).toBeOnTheScreen();
});

test('a future week is shown without a pack button', async () => {
  await renderApp({ journal: { wrappers: [{ day: '2027-01-20' }] } });

  expect(screen.getByRole('heading', { name: 'From 18 – 24 January' })).toBeOnTheScreen();
  expect(queryButton(/^Tie/)).toBeNull();
});

test('an automatically packed week is named in a notice', async () => {
  await renderApp(OVERDUE_WEEK);

  expect(screen.getByText(AUTO_PACK_MESSAGE)).toBeOnTheScreen();
});

test('the automatic packing notice can be dismissed', async () => {
  const { user } = await renderApp(OVERDUE_WEEK);

  await user.press(getButton('Dismiss'));

  expect(screen.queryByText(AUTO_PACK_MESSAGE)).toBeNull();
});
