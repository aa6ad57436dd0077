import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';

import type { JournalDescription } from '@dev/sampleJournals/journalBuilder';
import type { AuthenticationResult } from '@services/authenticator';

import { settleApp } from './support/advanceTime';
import { type RenderedApp } from './support/journalData';
import { pressButton } from './support/pressControl';
import { renderApp } from './support/renderApp';

const TAG_LABEL = 'Two words about where you are';
const JOURNAL = { settings: { lockOn: true }, packs: [{ weekStart: '2027-01-04' }] };
/** Its expired pause opens a dialog at launch. */
const JOURNAL_WITH_DIALOG: JournalDescription = {
  ...JOURNAL,
  pauses: [{ day: '2027-01-13', outcome: 'running' }],
};

const queryLockScreen = () => screen.queryByText('Your journal is locked');
const listButtonNames = () =>
  screen
    .getAllByRole('button')
    .map(button => button.props.accessibilityLabel ?? button.props['aria-label']);

function launchLocked(
  result: AuthenticationResult = 'cancelled',
  journal: JournalDescription = JOURNAL
) {
  return renderApp({
    journal,
    configureServices: services => (services.authenticator.result = result),
  });
}

/** Every later prompt is cancelled, so that a new lock stays on the screen. */
async function launchUnlocked() {
  const app = await launchLocked('success');
  app.services.authenticator.result = 'cancelled';
  return app;
}

function unlockJournal(app: RenderedApp) {
  app.services.authenticator.result = 'success';
  return pressButton('Unlock');
}

afterEach(() => jest.clearAllMocks());

describe('at launch', () => {
  test('a successful prompt opens the journal without a press', async () => {
    await launchLocked('success');

    expect(screen.getByRole('button', { name: 'Lay a wrapper' })).toBeOnTheScreen();
  });

  test('a cancelled prompt leaves only the unlock button', async () => {
    await launchLocked('cancelled', JOURNAL_WITH_DIALOG);

    expect(listButtonNames()).toEqual(['Unlock']);
  });

  test('a failed prompt is explained', async () => {
    await launchLocked('failed');

    expect(screen.getByText("Couldn't unlock; try again")).toBeOnTheScreen();
  });

  test('the unlock button prompts again', async () => {
    await unlockJournal(await launchLocked('failed'));

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('a journal whose lock is off never prompts', async () => {
    const app = await renderApp({ journal: {} });

    await app.passMinutesInBackground(5);

    expect(app.services.authenticator.promptMessages).toEqual([]);
  });

  test('a dialog under the lock is not announced', async () => {
    await launchLocked('cancelled', JOURNAL_WITH_DIALOG);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test('a removed passcode opens the journal and turns the lock off', async () => {
    const { services } = await renderApp({
      journal: JOURNAL,
      configureServices: ({ authenticator }) => (authenticator.hasPasscode = false),
    });

    expect(screen.getByText(/no longer has a passcode/)).toBeOnTheScreen();
    expect(services.storage.entries.get('settings')).toContain('"lockOn":false');
  });
});

describe('after the background', () => {
  test('the content is covered before the app returns', async () => {
    const app = await launchUnlocked();

    await app.sendToBackground();

    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  test('even an immediate return is locked', async () => {
    const app = await launchUnlocked();

    await app.passMinutesInBackground(0);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('a half-typed form survives', async () => {
    const app = await launchUnlocked();
    await pressButton('Lay a wrapper');
    await app.user.type(screen.getByLabelText(TAG_LABEL), 'rainy');
    await app.passMinutesInBackground(5);

    await unlockJournal(app);

    expect(screen.getByLabelText(TAG_LABEL)).toHaveDisplayValue('rainy');
  });

  test('the keyboard is dismissed', async () => {
    const app = await launchUnlocked();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await app.passMinutesInBackground(5);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('a toast of the content does not show on the lock screen', async () => {
    const app = await launchUnlocked();
    await pressButton('Light');
    app.services.storage.setRejectWrites(true);
    await app.user.press(screen.getByRole('switch', { name: /^Lock the journal/ }));

    await app.passMinutesInBackground(0);

    expect(screen.queryByText("Couldn't save; try again")).not.toBeOnTheScreen();
  });
});

describe.each([
  ['the file picker', ['Light', /^Restore a backup/]],
  ['the directory picker', ['Light', /^Save a backup/, 'Choose a folder']],
  ['the share sheet', ['Drawer', /4 – 10 Jan/, 'Share as picture']],
])('after the app opened %s', (_sheet, buttonNames) => {
  async function returnAfterMinutes(minutes: number) {
    const app = await launchUnlocked();
    for (const name of buttonNames) await pressButton(name);
    await app.passMinutesInBackground(minutes);
  }

  test('a return within 60 seconds is not locked', async () => {
    await returnAfterMinutes(0.75);

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('a later return is locked', async () => {
    await returnAfterMinutes(1.1);

    expect(queryLockScreen()).toBeOnTheScreen();
  });
});

describe('a voice action', () => {
  async function requestFormWhileLocked() {
    const app = await launchLocked();
    await act(() => app.services.voiceAssistant.requestLayWrapper());
    await settleApp();
    return app;
  }

  test('does not get past the lock', async () => {
    await requestFormWhileLocked();

    expect(listButtonNames()).toEqual(['Unlock']);
  });

  test('continues after unlocking', async () => {
    await unlockJournal(await requestFormWhileLocked());

    expect(screen.getByLabelText(TAG_LABEL)).toBeOnTheScreen();
  });
});

describe("Android's back button while locked", () => {
  /** Dispatches as Android does: the newest listener first, until one returns true. */
  function installBackButton() {
    const listeners = new Set<() => boolean | null | undefined>();
    jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    return () => act(() => void [...listeners].reverse().some(listener => listener()));
  }

  test('does not close the screen beneath', async () => {
    const pressBackButton = installBackButton();
    const app = await launchUnlocked();
    await pressButton('Lay a wrapper');
    await app.passMinutesInBackground(5);

    await pressBackButton();
    await unlockJournal(app);

    expect(screen.getByLabelText(TAG_LABEL)).toBeOnTheScreen();
  });

  test('does not dismiss a dialog that opened beneath', async () => {
    const pressBackButton = installBackButton();
    const app = await launchLocked('cancelled', JOURNAL_WITH_DIALOG);

    await pressBackButton();
    await unlockJournal(app);

    expect(screen.getByRole('button', { name: 'I held' })).toBeOnTheScreen();
  });

  test('leaves the app', async () => {
    const pressBackButton = installBackButton();
    await launchLocked();

    await pressBackButton();

    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  });
});
