import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@test/fakes/createFakeServices';

import { settleApp } from './support/advanceTime';
import { pressButton } from './support/pressControl';
import { renderApp } from './support/renderApp';

const TAG_LABEL = 'Two words about where you are';

async function requestLayWrapper(services: FakeServices) {
  await act(() => services.voiceAssistant.requestLayWrapper());
  await settleApp();
}

function startFromVoiceRequest(services: FakeServices) {
  services.voiceAssistant.requestLayWrapper();
}

describe('"Lay a wrapper"', () => {
  test('opens the form on a cold start', async () => {
    await renderApp({ journal: {}, configureServices: startFromVoiceRequest });

    expect(screen.getByLabelText(TAG_LABEL)).toBeOnTheScreen();
  });

  test('opens the form while the app is running', async () => {
    const { services } = await renderApp({ journal: {} });

    await requestLayWrapper(services);

    expect(screen.getByLabelText(TAG_LABEL)).toBeOnTheScreen();
  });

  test('has the current week behind the form on a cold start', async () => {
    await renderApp({ journal: {}, configureServices: startFromVoiceRequest });

    await pressButton('Cancel');

    expect(screen.queryByLabelText(TAG_LABEL)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Lay a wrapper' })).toBeOnTheScreen();
  });

  test('keeps the text of a form that is already open', async () => {
    const { services, user } = await renderApp({ journal: {} });
    await requestLayWrapper(services);
    await user.type(screen.getByLabelText(TAG_LABEL), 'rainy');

    await requestLayWrapper(services);

    expect(screen.getByLabelText(TAG_LABEL)).toHaveDisplayValue('rainy');
  });

  test('shows onboarding first on a fresh install', async () => {
    await renderApp({ configureServices: startFromVoiceRequest });

    expect(screen.getByText('Every sweet leaves a wrapper')).toBeOnTheScreen();
    expect(screen.queryByLabelText(TAG_LABEL)).not.toBeOnTheScreen();
  });

  test('opens the form when onboarding completes', async () => {
    await renderApp({ configureServices: startFromVoiceRequest });

    for (const buttonName of ['Next', 'Next', 'Start']) {
      await pressButton(buttonName);
    }

    expect(screen.getByLabelText(TAG_LABEL)).toBeOnTheScreen();
  });
});

describe('"Wrappers this week"', () => {
  test.each([
    [0, "You've laid 0 wrappers this week."],
    [1, "You've laid 1 wrapper this week."],
    [6, "You've laid 6 wrappers this week."],
  ])('answers a count of %i with: %s', async (count, spokenLine) => {
    const wrappers = Array.from({ length: count }, () => ({ day: '2027-01-12' }));
    const { services } = await renderApp({ journal: { wrappers } });

    expect(services.voiceAssistant.requestWeekCount()).toEqual({ count, spokenLine });
  });

  test('answers 0 after the week rolls over in the background', async () => {
    const { services, sendToBackground } = await renderApp({
      journal: { wrappers: [{ day: '2027-01-12' }] },
    });
    await sendToBackground();

    services.clock.setLocalTime('2027-01-18T00:01');

    expect(services.voiceAssistant.requestWeekCount().count).toBe(0);
  });

  test('reveals no count while the lock is on', async () => {
    const { services } = await renderApp({
      journal: { settings: { lockOn: true }, wrappers: [{ day: '2027-01-12' }] },
    });

    expect(services.voiceAssistant.requestWeekCount()).toEqual({
      count: null,
      spokenLine: "Your journal is locked. Open Crinkle to see this week's wrappers.",
    });
  });
});
