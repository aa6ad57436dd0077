import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@test/fakes/createFakeServices';
import { advanceTimers, settleApp } from '@test/integration/support/advanceTime';
import { getButton, TODAY } from '@test/integration/support/currentWeek';
import { renderApp } from '@test/integration/support/renderApp';

const journal = { wrappers: [{ day: TODAY }] };

function accelerate({ accelerometer }: FakeServices, x: number) {
  return act(() => accelerometer.emit({ x, y: 0, z: 0 }));
}

function queryDecoration(testId: string) {
  return screen.queryByTestId(testId, { includeHiddenElements: true });
}

test.each([
  [1.79, []],
  [1.8, ['shake']],
])('an acceleration of %d g plays %j', async (acceleration, expectedSounds) => {
  const { services } = await renderApp({ journal });

  await accelerate(services, acceleration);

  expect(services.sounds.playedSounds).toEqual(expectedSounds);
});

test.each([
  [1900, 1],
  [2000, 2],
])('two shakes %d ms apart count as %d', async (intervalMs, expectedCount) => {
  const { services } = await renderApp({ journal });
  await accelerate(services, 2);
  await advanceTimers(intervalMs);

  await accelerate(services, 2);

  expect(services.haptics.playedHaptics).toHaveLength(expectedCount);
});

test('a shake shows particles until they have faded', async () => {
  const { services } = await renderApp({ journal });

  await accelerate(services, 2);
  expect(queryDecoration('particle-animation')).not.toBeNull();

  await advanceTimers(2000);
  expect(queryDecoration('particle-animation')).toBeNull();
});

test('a shake changes no data', async () => {
  const { services } = await renderApp({ journal });
  const entriesBefore = new Map(services.storage.entries);

  await accelerate(services, 2);
  await advanceTimers(2000);

  expect(services.storage.entries).toEqual(entriesBefore);
});

test('a shake is silent and still with sounds and haptics off', async () => {
  const settings = { sounds: false, haptics: false };
  const { services } = await renderApp({ journal: { ...journal, settings } });

  await accelerate(services, 2);

  expect([...services.sounds.playedSounds, ...services.haptics.playedHaptics]).toEqual([]);
});

test('a tilt moves the gloss towards the raised edge', async () => {
  const { services } = await renderApp({ journal });

  await accelerate(services, 0.5);
  await settleApp();

  const { transform } = queryDecoration('moving-gloss')?.props.jestAnimatedStyle.value ?? {};
  expect(transform[0].translateX).toBeLessThan(0);
});

test.each([
  ['its setting is off', { journal: { ...journal, settings: { tiltLight: false } } }],
  ['reduce-motion is on', { journal, isReduceMotionEnabled: true }],
])('the gloss is fixed when %s', async (_, options) => {
  await renderApp(options);

  expect(queryDecoration('moving-gloss')).toBeNull();
});

test('the sensor runs only in the foreground', async () => {
  const { services, sendToBackground, bringToForeground } = await renderApp({ journal });

  await sendToBackground();
  expect(services.accelerometer.getListenerCount()).toBe(0);

  await bringToForeground();
  expect(services.accelerometer.getListenerCount()).toBeGreaterThan(0);
});

test('the sensor runs only while the current week has the focus', async () => {
  const { user, services } = await renderApp({ journal });

  await user.press(getButton('Lay a wrapper'));
  expect(services.accelerometer.getListenerCount()).toBe(0);

  await user.press(getButton('Cancel'));
  expect(services.accelerometer.getListenerCount()).toBeGreaterThan(0);
});

test('the sensor does not run under the lock', async () => {
  const { services } = await renderApp({
    journal: { ...journal, settings: { lockOn: true } },
    configureServices: ({ authenticator }) => {
      authenticator.result = 'cancelled';
    },
  });

  expect(services.accelerometer.getListenerCount()).toBe(0);
});
