import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { settleApp } from '@test/integration/support/advanceTime';
import {
  BEFORE_MIDNIGHT,
  getButton,
  getPartTags,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '@test/integration/support/currentWeek';
import { fireLongPress, firePan } from '@test/integration/support/gestures';
import { renderApp } from '@test/integration/support/renderApp';

const TODAY_JOURNAL = { wrappers: [{ day: TODAY }, { day: TODAY, tag: 'late film' }] };

async function renderExpandedToday(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ journal: TODAY_JOURNAL, ...options });
  await fireLongPress(`day-long-press-${TODAY}`);
  return app;
}

function swipeFirstRow(translationX = -200) {
  return firePan('wrapper-swipe-wrapper-1', { translationX });
}

test('a long press lists every tag of a read-only day, also those under the stack', async () => {
  const tags = ['one bus', 'two bus', 'three bus', 'four bus', 'five bus'];
  await renderApp({ journal: { wrappers: tags.map(tag => ({ day: YESTERDAY, tag })) } });

  await fireLongPress(`day-long-press-${YESTERDAY}`);

  expect(screen.getAllByText(/ bus$/).map(text => text.props.children)).toEqual(tags);
});

test.each([
  [true, 'Cherry lolly · 08:00'],
  [false, 'Cherry lolly · 8:00 am'],
])('with the 24-hour format set to %s, a row reads "%s"', async (is24Hour, expectedText) => {
  await renderExpandedToday({ configureServices: ({ clock }) => clock.set24HourFormat(is24Hour) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [true, ['rustle']],
  [false, []],
])('with sounds set to %s, expanding a day plays %j', async (sounds, expectedSounds) => {
  const { services } = await renderExpandedToday({
    journal: { ...TODAY_JOURNAL, settings: { sounds } },
  });

  expect(services.sounds.playedSounds).toEqual(expectedSounds);
});

test.each([
  [TODAY, 'Today, 1 wrapper. Show all tags'],
  [YESTERDAY, 'Tuesday 12 January, 1 wrapper, sealed. Show all tags'],
])('a button expands %s without a long press', async (day, name) => {
  const { user } = await renderApp({ journal: { wrappers: [{ day }] } });

  await user.press(getButton(name));

  expect(await screen.findByText('rainy bus')).toBeOnTheScreen();
});

test('the list hides the current week from screen readers', async () => {
  await renderExpandedToday();

  expect(screen.queryByRole('button', { name: 'Lay a wrapper' })).toBeNull();
});

test('Close returns to the current week', async () => {
  const { user } = await renderExpandedToday();

  await user.press(getButton('Close'));
  await settleApp();

  expect(getButton('Lay a wrapper')).toBeOnTheScreen();
});

test('a downward swipe on the header closes the list', async () => {
  await renderExpandedToday();

  await firePan('day-sheet-pan', { translationY: 120 });

  expect(getButton('Lay a wrapper')).toBeOnTheScreen();
});

test('a short downward swipe leaves the list open', async () => {
  await renderExpandedToday();

  await firePan('day-sheet-pan', { translationY: 40 });

  expect(getButton('Edit rainy bus')).toBeOnTheScreen();
});

test("Android's back button closes the list", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderExpandedToday();
  const [, handleBackPress] = addListener.mock.lastCall ?? [];

  await act(() => handleBackPress?.({} as never));
  await settleApp();

  expect(getButton('Lay a wrapper')).toBeOnTheScreen();
});

test("a read-only day's rows cannot be edited, moved or deleted", async () => {
  await renderApp({ journal: { wrappers: [{ day: YESTERDAY }] } });

  await fireLongPress(`day-long-press-${YESTERDAY}`);

  expect(screen.queryByRole('button', { name: /rainy bus/ })).toBeNull();
});

test('a swipe deletes the wrapper for good', async () => {
  const { restartApp } = await renderExpandedToday();

  await swipeFirstRow();
  await restartApp();

  expect(getPartTags('morning')).toEqual(['late film']);
});

test('a short swipe deletes nothing', async () => {
  await renderExpandedToday();

  await swipeFirstRow(-60);

  expect(getPartTags('morning')).toEqual(['rainy bus', 'late film']);
});

test('Undo restores the wrapper at its index', async () => {
  const { user } = await renderExpandedToday();
  await swipeFirstRow();

  await user.press(getButton('Undo'));
  await settleApp();

  expect(getPartTags('morning')).toEqual(['rainy bus', 'late film']);
});

test('deleting the last wrapper closes the list and still offers Undo', async () => {
  await renderExpandedToday({ journal: { wrappers: [{ day: TODAY }] } });

  await swipeFirstRow();

  expect(screen.getByText('No wrappers yet this week.')).toBeOnTheScreen();
  expect(getButton('Undo')).toBeOnTheScreen();
});

test('a failed delete keeps the wrapper', async () => {
  const { services } = await renderExpandedToday();
  services.storage.setRejectWrites(true);

  await swipeFirstRow();

  expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
  expect(getPartTags('morning')).toEqual(['rainy bus', 'late film']);
});

test('a failed Undo can be repeated', async () => {
  const { user, services } = await renderExpandedToday();
  await swipeFirstRow();
  services.storage.setRejectWrites(true);
  await user.press(getButton('Undo'));
  await screen.findByText("Couldn't save; try again");
  services.storage.setRejectWrites(false);

  await user.press(getButton('Undo'));
  await settleApp();

  expect(getPartTags('morning')).toEqual(['rainy bus', 'late film']);
});

test('a delete after midnight is refused', async () => {
  const { services } = await renderExpandedToday({ now: BEFORE_MIDNIGHT });
  services.clock.advanceMinutes(2);

  await swipeFirstRow();

  expect(screen.getByText('That day is sealed')).toBeOnTheScreen();
  expect(screen.getByText('rainy bus')).toBeOnTheScreen();
});

test('an Undo after midnight is refused', async () => {
  const { user, services } = await renderExpandedToday({ now: BEFORE_MIDNIGHT });
  await swipeFirstRow();
  services.clock.advanceMinutes(2);

  await user.press(getButton('Undo'));

  expect(await screen.findByText('That day is sealed')).toBeOnTheScreen();
  expect(screen.queryByText('rainy bus')).toBeNull();
});

test("a row's options move the wrapper", async () => {
  const { user } = await renderExpandedToday();
  await user.press(getButton('Move or delete rainy bus'));

  await user.press(getButton('Move to Evening'));
  await settleApp();

  expect(getPartTags('evening')).toEqual(['rainy bus']);
});

test("a row's options delete the wrapper", async () => {
  const { user } = await renderExpandedToday();
  await user.press(getButton('Move or delete rainy bus'));

  await user.press(getButton('Delete rainy bus'));
  await settleApp();

  expect(getPartTags('morning')).toEqual(['late film']);
});

test('an accessibility action deletes a wrapper from the current week', async () => {
  const { user } = await renderApp({ journal: TODAY_JOURNAL });

  await user.accessibilityAction(getButton('Cherry lolly, rainy bus'), 'delete');
  await settleApp();

  expect(getPartTags('morning')).toEqual(['late film']);
});

test('a future-dated wrapper can be deleted', async () => {
  const { user } = await renderApp({ journal: { wrappers: [{ day: TOMORROW }] } });
  await fireLongPress(`day-long-press-${TOMORROW}`);

  await user.press(getButton('Delete rainy bus'));

  expect(await screen.findByText('No wrappers yet this week.')).toBeOnTheScreen();
});

test('Edit opens the form, and the list then shows the change', async () => {
  const { user } = await renderExpandedToday();
  await user.press(getButton('Edit rainy bus'));
  await user.paste(screen.getByDisplayValue('rainy bus'), 'sunny tram');

  await user.press(getButton('Save'));
  await settleApp();

  expect(getButton('Edit sunny tram')).toBeOnTheScreen();
});
