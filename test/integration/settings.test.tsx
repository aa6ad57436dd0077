import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { PALETTES } from '@styles/palettes';

import { pressButton, pressControl } from './support/pressControl';
import { renderApp } from './support/renderApp';

const SAVE_FAILED = "Couldn't save; try again";

async function openSettings(options = {}) {
  const app = await renderApp({ journal: {}, ...options });
  await pressButton('Light');
  return app;
}

function getStoredWrapperDays({ storage }) {
  return JSON.parse(storage.entries.get('wrappers')).map(({ day }) => day);
}

test('a new journal shows the default settings', async () => {
  await openSettings();
  for (const name of ['System', 'Rose']) {
    expect(screen.getByRole('radio', { name })).toBeChecked();
  }
  for (const name of [/^Haptics/, /^Paper sounds/, /^Tilt light/]) {
    expect(screen.getByRole('switch', { name })).toBeChecked();
  }
  expect(screen.getByRole('switch', { name: /^Weekly reminder/ })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'The table clears on, Sunday' })).toBeOnTheScreen();
});

test.each([
  ['radio', 'Dark', true],
  ['radio', 'Honey', true],
  ['switch', /^Weekly reminder/, true],
  ['switch', /^Haptics/, false],
  ['switch', /^Paper sounds/, false],
  ['switch', /^Tilt light/, false],
] as const)('a press on the %s %s survives a restart', async (role, name, checked) => {
  const { restartApp } = await openSettings();
  await pressControl(role, name);
  await restartApp();
  await pressButton('Light');
  expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
});

test('a failed save keeps the setting and shows the failure', async () => {
  const { services } = await openSettings();
  services.storage.setRejectWrites(true);
  await pressControl('switch', /^Haptics/);
  expect(screen.getByRole('switch', { name: /^Haptics/ })).toBeChecked();
  expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
});

describe.each([
  {
    name: 'Dark',
    systemColorScheme: 'light',
    palette: PALETTES.rose.dark,
    barStyle: 'light-content',
  },
  {
    name: 'Light',
    systemColorScheme: 'dark',
    palette: PALETTES.rose.light,
    barStyle: 'dark-content',
  },
  {
    name: 'System',
    systemColorScheme: 'dark',
    palette: PALETTES.rose.dark,
    barStyle: 'light-content',
  },
])(
  'the colour scheme $name on a $systemColorScheme device',
  ({ name, systemColorScheme, palette, barStyle }) => {
    test('sets the system appearance and background', async () => {
      const { services } = await openSettings({ systemColorScheme });
      await pressControl('radio', name);
      expect(services.systemAppearance).toMatchObject({
        colorScheme: name.toLowerCase(),
        backgroundColor: palette.background,
      });
    });

    test('sets the status bar style', async () => {
      const pushEntry = jest.spyOn(StatusBar, 'pushStackEntry');
      const replaceEntry = jest.spyOn(StatusBar, 'replaceStackEntry');
      await openSettings({ systemColorScheme });
      await pressControl('radio', name);
      const props = replaceEntry.mock.lastCall?.[1] ?? pushEntry.mock.lastCall?.[0];
      pushEntry.mockRestore();
      replaceEntry.mockRestore();
      expect(props).toMatchObject({ barStyle });
    });
  }
);

test('a theme applies at once', async () => {
  const { services } = await openSettings();
  await pressControl('radio', 'Sky');
  expect(services.systemAppearance.backgroundColor).toBe(PALETTES.sky.light.background);
});

test.each([
  { name: /^Haptics/, hapticCount: 0, soundCount: 1 },
  { name: /^Paper sounds/, hapticCount: 1, soundCount: 0 },
])(
  'turning off $name mutes only that feedback at once',
  async ({ name, hapticCount, soundCount }) => {
    const { services } = await openSettings({ journal: { wrappers: [{ day: '2027-01-13' }] } });
    await pressControl('switch', name);
    await pressButton('Back');
    await pressButton('Lay a wrapper');
    await pressButton('rainy bus');
    await pressButton('Lay');
    expect(services.haptics.playedHaptics).toHaveLength(hapticCount);
    expect(services.sounds.playedSounds).toHaveLength(soundCount);
  }
);

test('turning off the tilt highlight stops the moving gloss at once', async () => {
  await renderApp({ journal: { wrappers: [{ day: '2027-01-13' }] } });
  const queryGlosses = () =>
    screen.queryAllByTestId('moving-gloss', { includeHiddenElements: true });
  expect(queryGlosses()).not.toHaveLength(0);
  await pressButton('Light');
  await pressControl('switch', /^Tilt light/);
  await pressButton('Back');
  expect(queryGlosses()).toHaveLength(0);
});

test('the tilt row explains that reduce-motion overrides it', async () => {
  await openSettings({ isReduceMotionEnabled: true });
  expect(screen.getByText('Resting while your phone reduces motion')).toBeOnTheScreen();
});

describe('the clearing day', () => {
  async function chooseFriday(buttonName) {
    await pressButton(/^The table clears on/);
    await pressControl('radio', 'Friday');
    await pressButton(buttonName);
  }

  test.each([
    { weekday: 'Sunday', range: '11 – 17 Jan', countText: 'No wrappers' },
    { weekday: 'Monday', range: '12 – 18 Jan', countText: '1 wrapper' },
    { weekday: 'Tuesday', range: '13 – 19 Jan', countText: '2 wrappers' },
  ])(
    'previews the range and the earlier wrappers for $weekday',
    async ({ weekday, range, countText }) => {
      const wrappers = [{ day: '2027-01-11' }, { day: '2027-01-12' }, { day: '2027-01-13' }];
      await openSettings({ journal: { wrappers } });
      await pressButton(/^The table clears on/);
      await pressControl('radio', weekday);
      expect(
        screen.getByText(`This week will be ${range}. ${countText} will wait in an earlier week.`)
      ).toBeOnTheScreen();
    }
  );

  test('changes the current week at once', async () => {
    await openSettings();
    await chooseFriday('Save');
    await pressButton('Back');
    expect(screen.getByText(/9 – 15 Jan/)).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    const { restartApp } = await openSettings();
    await chooseFriday('Save');
    await restartApp();
    await pressButton('Light');
    expect(screen.getByRole('button', { name: 'The table clears on, Friday' })).toBeOnTheScreen();
  });

  test('discards a cancelled choice', async () => {
    await openSettings();
    await chooseFriday('Cancel');
    await pressButton('The table clears on, Sunday');
    expect(screen.getByRole('radio', { name: 'Sunday' })).toBeChecked();
  });

  test('keeps the choice in its dialog after a failed save', async () => {
    const { services } = await openSettings();
    services.storage.setRejectWrites(true);
    await chooseFriday('Save');
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Friday' })).toBeChecked();
  });
});

test('replaying the onboarding with the preselected clearing day changes no stored value', async () => {
  const journal = { settings: { clearingDay: 5 }, wrappers: [{ day: '2027-01-13' }] };
  const { services } = await openSettings({ journal });
  const expectedEntries = new Map(services.storage.entries);
  await pressButton(/^Replay welcome/);
  await pressButton('Next');
  await pressButton('Next');
  expect(screen.getByRole('radio', { name: 'Friday' })).toBeChecked();
  await pressButton('Start');
  expect(services.storage.entries).toEqual(expectedEntries);
});

describe('deleting the current week', () => {
  const journal = {
    wrappers: [{ day: '2027-01-08' }, { day: '2027-01-11' }, { day: '2027-01-13' }],
  };

  test('asks first, with the count', async () => {
    const { services } = await openSettings({ journal });
    await pressButton(/^Clear the table/);
    expect(screen.getByText(/this week's 2 wrappers/)).toBeOnTheScreen();
    expect(getStoredWrapperDays(services)).toHaveLength(3);
  });

  test('includes read-only days and no earlier section', async () => {
    const { services } = await openSettings({ journal });
    await pressButton(/^Clear the table/);
    await pressButton('Clear');
    expect(getStoredWrapperDays(services)).toEqual(['2027-01-08']);
  });

  test('opens no dialog for an empty week', async () => {
    await openSettings();
    await pressButton(/^Clear the table/);
    expect(screen.getByText('There is nothing to clear this week')).toBeOnTheScreen();
    expect(screen.queryByText('Clear the table?')).not.toBeOnTheScreen();
  });
});

test('the app version is shown', async () => {
  const { services } = await openSettings();
  expect(screen.getByText(`Version ${services.appVersion}`)).toBeOnTheScreen();
});
