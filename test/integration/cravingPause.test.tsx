import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTimers, settleApp } from './support/advanceTime';
import { pressButton } from './support/pressControl';
import { renderApp } from './support/renderApp';

const SAVE_FAILED = "Couldn't save; try again";
const QUESTION = 'How did it go?';

async function startPause(options = {}) {
  const app = await renderApp({ journal: {}, ...options });
  await pressButton('Craving?');
  await pressButton('Wait 3 minutes');
  return app;
}

function getStoredOutcomes({ storage }) {
  return JSON.parse(storage.entries.get('archivedPauses:2027') ?? '[]').map(
    ({ outcome }) => outcome
  );
}

function getMarkerDegrees() {
  const marker = screen.getByTestId('countdown-marker', { includeHiddenElements: true });
  return parseFloat(getAnimatedStyle(marker).transform[0].rotate);
}

test('acceptance check 6: a pause held after 4 minutes in the background counts in the insights', async () => {
  const { passMinutesInBackground } = await startPause({
    journal: { pauses: [{ day: '2027-01-12' }] },
  });
  await passMinutesInBackground(4);
  await pressButton('I held');
  await pressButton('Back to the table');
  await pressButton('Oracle');
  expect(screen.getByText('2 of 2 in all')).toBeOnTheScreen();
});

test.each([3, 5, 10])('choosing %d minutes starts that countdown', async minutes => {
  await renderApp({ journal: {} });
  await pressButton('Craving?');
  await pressButton(`Wait ${minutes} minutes`);
  expect(
    screen.getByRole('timer', { name: `${minutes - 1}:59 left of ${minutes} minutes` })
  ).toBeOnTheScreen();
});

test('a failed start keeps the choice and shows the failure', async () => {
  const { services } = await renderApp({ journal: {} });
  await pressButton('Craving?');
  services.storage.setRejectWrites(true);
  await pressButton('Wait 5 minutes');
  expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Wait 5 minutes' })).toBeOnTheScreen();
});

describe('the countdown', () => {
  test('offers the held outcome only from endsAt', async () => {
    const { passMinutesInBackground } = await startPause();
    await passMinutesInBackground(2.9);
    expect(screen.queryByRole('button', { name: 'I held' })).not.toBeOnTheScreen();
    await advanceTimers(4000);
    expect(screen.getByRole('button', { name: 'I held' })).toBeOnTheScreen();
  });

  test('follows a clock change while the app is open', async () => {
    const { services } = await startPause();
    services.clock.advanceMinutes(2);
    await settleApp();
    expect(screen.getByText('0:58')).toBeOnTheScreen();
  });

  test('never exceeds the duration after the clock is set back', async () => {
    const { services } = await startPause();
    services.clock.advanceMinutes(-60);
    await settleApp();
    expect(screen.getByText('3:00')).toBeOnTheScreen();
  });

  test.each([false, true])(
    'moves the ring to the remaining fraction when reduce-motion is %s',
    async isReduceMotionEnabled => {
      const { passMinutesInBackground } = await startPause({ isReduceMotionEnabled });
      await passMinutesInBackground(1.5);
      expect(getMarkerDegrees()).toBeGreaterThan(170);
      expect(getMarkerDegrees()).toBeLessThan(180);
    }
  );

  test('continues on the current week screen', async () => {
    await startPause();
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Pause running, 2:58 left' })).toBeOnTheScreen();
  });

  test('can be held after it expires on the current week screen', async () => {
    const { passMinutesInBackground } = await startPause();
    await pressButton('Back');
    await passMinutesInBackground(3);
    await pressButton('Check in, your pause is over');
    expect(screen.getByRole('button', { name: 'I held' })).toBeOnTheScreen();
  });

  test('resumes after a cold start before endsAt', async () => {
    const { restartApp } = await startPause();
    await restartApp('2027-01-13T10:02');
    await pressButton(/^Pause running/);
    expect(screen.getByRole('timer', { name: /^1:0\d left of 3 minutes$/ })).toBeOnTheScreen();
  });
});

describe('ending a pause', () => {
  test('"I held" shows the result with a success haptic', async () => {
    const { services, passMinutesInBackground } = await startPause();
    await passMinutesInBackground(3);
    await pressButton('I held');
    expect(screen.getByText('You held')).toBeOnTheScreen();
    expect(services.haptics.playedHaptics.at(-1)).toBe('success');
  });

  test('"Wrap it" replaces the screen with the wrapper form', async () => {
    await startPause();
    await pressButton('Wrap it');
    expect(screen.getByRole('button', { name: 'Lay' })).toBeOnTheScreen();
    expect(
      screen.queryByText('A short pause', { includeHiddenElements: true })
    ).not.toBeOnTheScreen();
  });

  test('"Wrap it" followed by Cancel stays gaveIn', async () => {
    const { services } = await startPause();
    await pressButton('Wrap it');
    await pressButton('Cancel');
    expect(getStoredOutcomes(services)).toEqual(['gaveIn']);
  });

  test('"Stop" records abandoned and leaves the screen', async () => {
    const { services } = await startPause();
    await pressButton('Stop');
    expect(getStoredOutcomes(services)).toEqual(['abandoned']);
    expect(screen.getByRole('button', { name: 'Craving?' })).toBeOnTheScreen();
  });

  test('dismissing an expired pause records abandoned', async () => {
    const { services, passMinutesInBackground } = await startPause();
    await passMinutesInBackground(3);
    await pressButton('Skip');
    expect(getStoredOutcomes(services)).toEqual(['abandoned']);
  });

  test('two quick presses record one outcome', async () => {
    const { services } = await startPause();
    const button = screen.getByRole('button', { name: 'Stop' });
    await fireEvent.press(button);
    await fireEvent.press(button);
    await settleApp();
    expect(getStoredOutcomes(services)).toEqual(['abandoned']);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test.each(['I held', 'Wrap it', 'Skip'])('a failed save of "%s" keeps the pause', async name => {
    const { services, passMinutesInBackground } = await startPause();
    await passMinutesInBackground(3);
    services.storage.setRejectWrites(true);
    await pressButton(name);
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});

describe('a cold start after endsAt', () => {
  const journal = {
    pauses: [{ day: '2027-01-13', outcome: 'running', startedAt: '2027-01-13T09:00:00.000Z' }],
  } as const;

  test('records abandoned and asks for the outcome', async () => {
    const { services } = await renderApp({ journal });
    expect(getStoredOutcomes(services)).toEqual(['abandoned']);
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('"I held" corrects the outcome', async () => {
    const { services } = await renderApp({ journal });
    await pressButton('I held');
    expect(getStoredOutcomes(services)).toEqual(['held']);
  });

  test('"Wrap it" corrects the outcome and opens the wrapper form', async () => {
    const { services } = await renderApp({ journal });
    await pressButton('Wrap it');
    expect(getStoredOutcomes(services)).toEqual(['gaveIn']);
    expect(screen.getByRole('button', { name: 'Lay' })).toBeOnTheScreen();
  });

  test('"Skip" closes the question and keeps abandoned', async () => {
    const { services } = await renderApp({ journal });
    await pressButton('Skip');
    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
    expect(getStoredOutcomes(services)).toEqual(['abandoned']);
  });

  test('a failed correction keeps the question open', async () => {
    const { services } = await renderApp({ journal });
    services.storage.setRejectWrites(true);
    await pressButton('I held');
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('the next launch does not ask again', async () => {
    const { restartApp } = await renderApp({ journal });
    await restartApp();
    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
  });
});
