import { screen } from '@testing-library/react-native';

import { settleApp } from './support/advanceTime';
import { type RenderedApp, renderSettings } from './support/journalData';
import { pressButton } from './support/pressControl';

const JOURNAL = { wrappers: [{ day: '2027-01-13' }] };
const LOCKED_JOURNAL = { ...JOURNAL, settings: { lockOn: true } };

const getLockSwitch = () => screen.getByRole('switch', { name: /^Lock the journal/ });

async function toggleLock({ user }: RenderedApp) {
  await user.press(getLockSwitch());
  await settleApp();
}

async function enableLock() {
  const app = await renderSettings({ journal: JOURNAL });
  await toggleLock(app);
  return app;
}

test('the lock is off by default', async () => {
  await renderSettings({ journal: JOURNAL });

  expect(getLockSwitch()).not.toBeChecked();
});

test('turning the lock on leaves the journal open', async () => {
  await enableLock();

  expect(getLockSwitch()).toBeChecked();
});

test('turning the lock on hides the content from the app switcher', async () => {
  const { services } = await enableLock();

  expect(services.screenPrivacy.isAppSwitcherHidden).toBe(true);
});

test('turning the lock on removes the number from the spoken answer', async () => {
  const { services } = await enableLock();

  expect(services.voiceAssistant.requestWeekCount()).toEqual({
    count: null,
    spokenLine: expect.not.stringMatching(/\d/),
  });
});

test("turning the lock on removes the number from the watch's snapshot", async () => {
  const { services } = await enableLock();

  expect(JSON.stringify(services.weekCountPublisher.snapshot)).toMatch(/^\D+$/);
  expect(services.weekCountPublisher.snapshot?.isLocked).toBe(true);
});

test('turning the lock off publishes the count again', async () => {
  const app = await renderSettings({ journal: LOCKED_JOURNAL });

  await toggleLock(app);

  expect(app.services.weekCountPublisher.snapshot?.weeks).toMatchObject([{ count: 1 }]);
});

test('turning the lock off ends the app-switcher protection', async () => {
  const app = await renderSettings({ journal: LOCKED_JOURNAL });

  await toggleLock(app);

  expect(app.services.screenPrivacy.isAppSwitcherHidden).toBe(false);
});

test('the lock cannot be turned on without a device passcode', async () => {
  const app = await renderSettings({ journal: JOURNAL });
  app.services.authenticator.hasPasscode = false;

  await toggleLock(app);

  expect(screen.getByText('Set a passcode first')).toBeOnTheScreen();
  expect(app.services.storage.entries.get('settings')).toContain('"lockOn":false');
});

test('the passcode hint opens the system settings', async () => {
  const app = await renderSettings({ journal: JOURNAL });
  app.services.authenticator.hasPasscode = false;
  await toggleLock(app);

  await pressButton('Open settings');

  expect(app.services.systemSettings.openCount).toBe(1);
});

test.each(['cancelled', 'failed'] as const)(
  'the lock stays off after a %s authentication',
  async result => {
    const app = await renderSettings({ journal: JOURNAL });
    app.services.authenticator.result = result;

    await toggleLock(app);

    expect(getLockSwitch()).not.toBeChecked();
  }
);

test('a failed save of the setting is reported', async () => {
  const app = await renderSettings({ journal: JOURNAL });
  app.services.storage.setRejectWrites(true);

  await toggleLock(app);

  expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
});
