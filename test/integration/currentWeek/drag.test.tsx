import { screen } from '@testing-library/react-native';

import { advanceTimers, settleApp } from '@test/integration/support/advanceTime';
import {
  BEFORE_MIDNIGHT,
  dragWrapper,
  getButton,
  getPartTags,
  getRowPoint,
  startWrapperDrag,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '@test/integration/support/currentWeek';
import { renderApp } from '@test/integration/support/renderApp';

const RAINY_BUS = 'Cherry lolly, rainy bus';
const TODAY_JOURNAL = { wrappers: [{ day: TODAY }] };
const TWO_WRAPPER_JOURNAL = { wrappers: [{ day: TODAY }, { day: TODAY, tag: 'late film' }] };

function getAnimatedStyle(testId: string) {
  return screen.getByTestId(testId).props.jestAnimatedStyle.value;
}

function getActionLabels(buttonName: string) {
  return getButton(buttonName).props.accessibilityActions.map(
    ({ label }: { label: string }) => label
  );
}

test("acceptance check 4: yesterday's wrapper snaps back with a toast", async () => {
  await renderApp({ journal: { wrappers: [{ day: YESTERDAY }] } });
  const pan = await startWrapperDrag('wrapper-1', getRowPoint('day-part-noon'));
  expect(screen.getByTestId('drag-overlay')).toBeOnTheScreen();

  await pan.release();

  expect(screen.getByText('That day is sealed')).toBeOnTheScreen();
  expect(screen.queryByTestId('drag-overlay')).toBeNull();
  expect(screen.getByTestId(`day-${YESTERDAY}`)).toContainElement(getButton(RAINY_BUS));
});

test('acceptance check 5: a wrapper dragged to Evening is there after a restart', async () => {
  const { restartApp } = await renderApp({ journal: TODAY_JOURNAL });
  await dragWrapper('wrapper-1', getRowPoint('day-part-evening'));

  await restartApp();

  expect(getPartTags('evening')).toEqual(['rainy bus']);
});

test('a drag within a part reorders it', async () => {
  await renderApp({ journal: TWO_WRAPPER_JOURNAL });

  await dragWrapper('wrapper-2', getRowPoint('day-part-morning', 0));

  expect(getPartTags('morning')).toEqual(['late film', 'rainy bus']);
});

test('the row under the dragged wrapper is the only tinted one', async () => {
  await renderApp({ journal: TODAY_JOURNAL });

  await startWrapperDrag('wrapper-1', getRowPoint('day-part-noon'));

  expect(getAnimatedStyle('drop-tint-noon')).toEqual({ opacity: 1 });
  expect(getAnimatedStyle('drop-tint-morning')).toEqual({ opacity: 0 });
});

test('a neighbour makes room for the dragged wrapper', async () => {
  await renderApp({ journal: TWO_WRAPPER_JOURNAL });

  await startWrapperDrag('wrapper-2', getRowPoint('day-part-morning', 0));

  expect(getAnimatedStyle('wrapper-shift-wrapper-1').transform[0].translateX).toBeGreaterThan(0);
});

test.each([
  [YESTERDAY, 'That day is sealed'],
  [TOMORROW, "That day hasn't come yet"],
])('a drop on %s is refused with "%s"', async (day, expectedMessage) => {
  await renderApp({ journal: TODAY_JOURNAL });

  await dragWrapper('wrapper-1', getRowPoint(`day-${day}`));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getPartTags('morning')).toEqual(['rainy bus']);
});

test('a future-dated wrapper cannot be dragged to today', async () => {
  await renderApp({ journal: { wrappers: [{ day: TOMORROW }] } });

  await dragWrapper('wrapper-1', getRowPoint('day-part-noon'));

  expect(screen.getByText("That day hasn't come yet")).toBeOnTheScreen();
  expect(getPartTags('noon')).toEqual([]);
});

test('a drop outside every day changes nothing and shows no toast', async () => {
  await renderApp({ journal: TODAY_JOURNAL });

  await dragWrapper('wrapper-1', { x: 200, y: 650 });

  expect(getPartTags('morning')).toEqual(['rainy bus']);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a drag that the system cancels moves nothing', async () => {
  await renderApp({ journal: TODAY_JOURNAL });
  const pan = await startWrapperDrag('wrapper-1', getRowPoint('day-part-noon'));

  await pan.cancel();

  expect(getPartTags('morning')).toEqual(['rainy bus']);
  expect(screen.queryByTestId('drag-overlay')).toBeNull();
});

test('a second pointer starts no second drag', async () => {
  await renderApp({ journal: TWO_WRAPPER_JOURNAL });
  const firstPan = await startWrapperDrag('wrapper-1', getRowPoint('day-part-noon'));

  await dragWrapper('wrapper-2', getRowPoint('day-part-evening'));
  await firstPan.release();

  expect(getPartTags('noon')).toEqual(['rainy bus']);
  expect(getPartTags('morning')).toEqual(['late film']);
});

test('a failed save returns the wrapper to its part', async () => {
  const { services } = await renderApp({ journal: TODAY_JOURNAL });
  services.storage.setRejectWrites(true);

  await dragWrapper('wrapper-1', getRowPoint('day-part-noon'));

  expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
  expect(getPartTags('morning')).toEqual(['rainy bus']);
});

test('midnight ends a drag with the read-only toast', async () => {
  await renderApp({ journal: TODAY_JOURNAL, now: BEFORE_MIDNIGHT });
  await startWrapperDrag('wrapper-1', getRowPoint('day-part-noon'));

  await advanceTimers(58_000, 1000);
  await settleApp();

  expect(screen.getByText('That day is sealed')).toBeOnTheScreen();
  expect(screen.queryByTestId('drag-overlay')).toBeNull();
});

test('a drop after midnight is refused before the screen has refreshed', async () => {
  const { services } = await renderApp({ journal: TODAY_JOURNAL, now: BEFORE_MIDNIGHT });
  const pan = await startWrapperDrag('wrapper-1', getRowPoint('day-part-noon'));
  services.clock.advanceMinutes(2);

  await pan.release();

  expect(screen.getByText('That day is sealed')).toBeOnTheScreen();
});

test.each([
  ['day-part-noon', 'light'],
  [`day-${YESTERDAY}`, 'warning'],
])('a drop on %s plays the %s haptic', async (rowTestId, expectedHaptic) => {
  const { services } = await renderApp({ journal: TODAY_JOURNAL });

  await dragWrapper('wrapper-1', getRowPoint(rowTestId));

  expect(services.haptics.playedHaptics).toEqual([expectedHaptic]);
});

test('an accessibility action moves a wrapper to another part', async () => {
  const { user } = await renderApp({ journal: TODAY_JOURNAL });

  await user.accessibilityAction(getButton(RAINY_BUS), 'moveTo:evening');
  await settleApp();

  expect(getPartTags('evening')).toEqual(['rainy bus']);
});

test.each([
  [RAINY_BUS, 'moveLater'],
  ['Cherry lolly, late film', 'moveEarlier'],
])('on "%s", the accessibility action %s reorders the part', async (name, actionName) => {
  const { user } = await renderApp({ journal: TWO_WRAPPER_JOURNAL });

  await user.accessibilityAction(getButton(name), actionName);
  await settleApp();

  expect(getPartTags('morning')).toEqual(['late film', 'rainy bus']);
});

test.each([
  [YESTERDAY, ['Show all tags']],
  [TODAY, ['Move to Noon', 'Move to Evening', 'Show all tags', 'Delete']],
  [TOMORROW, ['Show all tags', 'Delete']],
])('a wrapper dated %s offers the accessibility actions %j', async (day, expectedLabels) => {
  await renderApp({ journal: { wrappers: [{ day }] } });

  expect(getActionLabels(RAINY_BUS)).toEqual(expectedLabels);
});
