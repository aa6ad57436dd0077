import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeFile } from '@test/fakes/fakeDocuments';
import { createBackupText } from '@test/setup/backupSamples';

import { advanceTimers, settleApp } from './support/advanceTime';
import { pressButton, pressControl } from './support/pressControl';
import { renderApp } from './support/renderApp';

// Each job is completed through roles, labels and accessibility actions: no gesture and no test id.

const WRAPPER_NAME = 'Cherry lolly, rainy bus';
const PACK_ANIMATION_TIMEOUT_MS = 4000;
const withWrapper = { journal: { wrappers: [{ day: '2027-01-13' }] } };
const withPack = {
  journal: { packs: [{ weekStart: '2027-01-04', wrappers: [{ day: '2027-01-05' }] }] },
};

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

function getAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

async function runWrapperAction(label) {
  const wrapper = screen.getByRole('button', { name: WRAPPER_NAME });
  const action = wrapper.props.accessibilityActions.find(candidate => candidate.label === label);
  await fireEvent(wrapper, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await settleApp();
}

async function enterText(label, text) {
  const field = screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
  await fireEvent.changeText(field, text);
  await settleApp();
}

async function openPack() {
  await pressButton('Drawer');
  await pressButton(/^4 – 10 Jan/);
}

test('completes onboarding', async () => {
  await renderApp();
  await pressButton('Next');
  await pressButton('Next');
  await pressControl('radio', 'Friday');
  await pressButton('Start');
  expect(screen.getByRole('button', { name: 'Lay a wrapper' })).toBeOnTheScreen();
});

test('creates a wrapper', async () => {
  await renderApp({ journal: {} });
  await pressButton('Lay a wrapper');
  await pressControl('radio', 'Bear');
  await pressControl('radio', 'Lime');
  await enterText('Two words about where you are', 'late film');
  await pressButton('Lay');
  expect(getAnnouncements()).toContain('Laid “late film” on today');
});

test('moves a wrapper to another part of the day', async () => {
  await renderApp(withWrapper);
  await runWrapperAction('Move to Evening');
  expect(getAnnouncements()).toContain('Moved “rainy bus” to Evening');
});

test('edits a wrapper', async () => {
  await renderApp(withWrapper);
  await runWrapperAction('Show all tags');
  await pressButton('Edit rainy bus');
  await enterText('Two words about where you are', 'sunny bus');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Edit sunny bus' })).toBeOnTheScreen();
});

test('deletes a wrapper and undoes the deletion', async () => {
  await renderApp(withWrapper);
  await runWrapperAction('Delete');
  expect(getAnnouncements()).toContain('Deleted “rainy bus”');
  await pressButton('Undo');
  expect(screen.getByRole('button', { name: WRAPPER_NAME })).toBeOnTheScreen();
});

test('holds a pause', async () => {
  const { passMinutesInBackground } = await renderApp({ journal: {} });
  await pressButton('Craving?');
  await pressButton('Wait 3 minutes');
  await passMinutesInBackground(3);
  await pressButton('I held');
  expect(getAnnouncements()).toContain('You held');
});

test('reads the week summary', async () => {
  await renderApp(withWrapper);
  await pressButton('Platter');
  expect(screen.getByRole('img', { name: /Wednesday: 1 wrapper/ })).toBeOnTheScreen();
});

test('creates a pack', async () => {
  await renderApp({ ...withWrapper, now: '2027-01-17T20:00' });
  await pressButton('Pull to tie');
  await pressButton('Tie');
  await advanceTimers(PACK_ANIMATION_TIMEOUT_MS);
  expect(getAnnouncements()).toContainEqual(expect.stringMatching(/is tied and in your drawer/));
});

test('searches the packs', async () => {
  await renderApp(withPack);
  await pressButton('Drawer');
  await enterText('Search packs', 'bus');
  expect(getAnnouncements()).toContain('1 of 1 pack');
});

test('shares a pack', async () => {
  const { services } = await renderApp(withPack);
  await openPack();
  await pressButton('Share as picture');
  expect(services.imageSharing.shareRequests).toHaveLength(1);
});

test('restores the wrappers of a pack', async () => {
  await renderApp(withPack);
  await openPack();
  await pressButton('Untie');
  await pressButton('Untie');
  expect(getAnnouncements()).toContain('1 wrapper is back on the table');
});

test('deletes a pack', async () => {
  await renderApp(withPack);
  await openPack();
  await pressButton('Delete pack');
  await pressButton('Delete');
  expect(getAnnouncements()).toContain('The pack is deleted');
});

test('writes a vow', async () => {
  await renderApp({ journal: {} });
  await pressButton('Oracle');
  await pressButton(/^Today's vow/);
  await enterText("Today's vow", 'One is plenty');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: "Today's vow, One is plenty" })).toBeOnTheScreen();
});

describe('in the settings', () => {
  async function openSettings() {
    const app = await renderApp(withWrapper);
    await pressButton('Light');
    return app;
  }

  test('changes the theme', async () => {
    await openSettings();
    await pressControl('radio', 'Sky');
    expect(screen.getByRole('radio', { name: 'Sky' })).toBeChecked();
  });

  test('sets the reminder time', async () => {
    const { services } = await openSettings();
    await pressControl('switch', /^Weekly reminder/);
    await pressButton(/^Reminder time/);
    await pressButton('One hour later');
    await pressButton('Save');
    expect(services.reminders.scheduledReminder).toMatchObject({ time: '19:00' });
  });

  test('locks and unlocks the journal', async () => {
    const { services, restartApp } = await openSettings();
    await pressControl('switch', /^Lock the journal/);
    services.authenticator.result = 'cancelled';
    await restartApp();
    services.authenticator.result = 'success';
    await pressButton('Unlock');
    expect(screen.getByRole('button', { name: WRAPPER_NAME })).toBeOnTheScreen();
  });

  test('exports a backup', async () => {
    await openSettings();
    await pressButton(/^Save a backup/);
    await pressButton('Choose a folder');
    expect(getAnnouncements()).toContain('Backup saved');
  });

  test('imports a backup', async () => {
    const { services } = await openSettings();
    services.documents.fileToPick = createFakeFile(createBackupText());
    await pressButton(/^Restore a backup/);
    await pressButton('Restore');
    expect(getAnnouncements()).toContain('Backup restored');
  });

  test('deletes the wrappers of the current week', async () => {
    await openSettings();
    await pressButton(/^Clear the table/);
    await pressButton('Clear');
    expect(getAnnouncements()).toContain('The table is clear');
  });

  test('erases the journal', async () => {
    await openSettings();
    await pressButton(/^Erase everything/);
    await pressButton('Erase');
    expect(getAnnouncements()).toContain('Everything is erased');
  });
});
