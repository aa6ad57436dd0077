import { screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';

import { pressButton } from './support/pressControl';
import { renderApp } from './support/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

const journal = { wrappers: [{ day: '2027-01-13' }] };
const damagedOptions = { journal, storageEntries: { wrappers: '{' } };
const newerOptions = { journal, storageEntries: { journalMetadata: '{"schemaVersion":99}' } };

describe('the splash screen', () => {
  beforeEach(() => jest.mocked(hide).mockClear());

  test('stays while the stored theme is loading', async () => {
    await renderApp({
      journal,
      configureServices: ({ storage }) =>
        jest.spyOn(storage, 'getAllKeys').mockReturnValue(new Promise(() => {})),
    });
    expect(hide).not.toHaveBeenCalled();
  });

  test.each([
    ['the journal', { journal }],
    ['the recovery screen', damagedOptions],
  ])('is hidden once %s shows', async (_content, options) => {
    await renderApp(options);
    expect(hide).toHaveBeenCalledTimes(1);
  });
});

describe('a damaged launch key', () => {
  test('shows the recovery screen and is not overwritten', async () => {
    const { services } = await renderApp(damagedOptions);
    expect(screen.getByText("Your journal won't open")).toBeOnTheScreen();
    expect(services.storage.entries.get('wrappers')).toBe('{');
  });

  test('a retry opens the journal once the key is readable', async () => {
    const { services } = await renderApp({
      journal,
      configureServices: ({ storage }) => storage.setUnreadableKeys(['wrappers']),
    });
    services.storage.setUnreadableKeys([]);
    await pressButton('Try again');
    expect(screen.getByRole('button', { name: 'Lay a wrapper' })).toBeOnTheScreen();
  });

  test('a retry that fails says so', async () => {
    await renderApp(damagedOptions);
    await pressButton('Try again');
    expect(screen.getByText(/It still won't open/)).toBeOnTheScreen();
  });

  test('the raw copy holds every stored value', async () => {
    const { services } = await renderApp(damagedOptions);
    await pressButton('Save a copy');
    const [{ text }] = services.documents.writtenFiles;
    expect(JSON.parse(text)).toEqual(Object.fromEntries(services.storage.entries));
  });

  test('a raw copy that lacks an unreadable key says so', async () => {
    await renderApp({
      journal,
      configureServices: ({ storage }) => storage.setUnreadableKeys(['wrappers']),
    });
    await pressButton('Save a copy');
    expect(screen.getByText(/lacks the part that couldn't be read/)).toBeOnTheScreen();
  });

  test('starting over erases nothing before the confirmation', async () => {
    const { services } = await renderApp(damagedOptions);
    await pressButton('Start over');
    expect(services.storage.entries.get('wrappers')).toBe('{');
  });

  test('a confirmed start over erases every key and shows onboarding', async () => {
    const { services } = await renderApp(damagedOptions);
    await pressButton('Start over');
    await pressButton('Erase it');
    expect(services.storage.entries.size).toBe(0);
    expect(screen.getByText('Every sweet leaves a wrapper')).toBeOnTheScreen();
  });
});

test('a newer schema version is refused without an erase action', async () => {
  await renderApp(newerOptions);
  expect(screen.getByText('This journal needs a newer Crinkle')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start over' })).not.toBeOnTheScreen();
});

describe('an error in the component tree', () => {
  let consoleError;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => consoleError.mockRestore());

  function renderAppWithOneError() {
    return renderApp({
      journal,
      configureServices: ({ voiceAssistant }) =>
        jest.spyOn(voiceAssistant, 'connect').mockImplementationOnce(() => {
          throw new Error('Simulated failure of voiceAssistant.connect');
        }),
    });
  }

  test('shows the error screen', async () => {
    await renderAppWithOneError();
    expect(screen.getByText('Something got crumpled')).toBeOnTheScreen();
  });

  test('a retry mounts the screens again', async () => {
    await renderAppWithOneError();
    await pressButton('Try again');
    expect(screen.getByRole('button', { name: 'Lay a wrapper' })).toBeOnTheScreen();
  });
});
