import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { settleApp } from './support/advanceTime';
import { pressButton } from './support/pressControl';
import { renderApp } from './support/renderApp';

const TODAY = '2027-01-13';
const TAG_HINT = 'Two words, please.';

async function openForm(options = {}) {
  const app = await renderApp({ journal: {}, ...options });
  await app.user.press(screen.getByRole('button', { name: 'Lay a wrapper' }));
  await settleApp();
  return app;
}

const getTagField = () => screen.getByPlaceholderText('like “sunny porch”');
const getSaveButton = () => screen.getByRole('button', { name: 'Lay' });
const enterTag = tag => fireEvent.changeText(getTagField(), tag);
const getStoredWrappers = services => JSON.parse(services.storage.entries.get('wrappers'));

describe('validation', () => {
  test('acceptance check 3: three words disable the submit button and show the hint', async () => {
    const { user } = await openForm();
    await user.type(getTagField(), 'just one word');
    expect(getSaveButton()).toBeDisabled();
    expect(screen.getByText(TAG_HINT)).toBeOnTheScreen();
  });

  test('an untouched form disables the submit button and shows the hint in a neutral colour', async () => {
    await openForm();
    expect(getSaveButton()).toBeDisabled();
    expect(screen.getByText(TAG_HINT)).toHaveStyle({ color: '#6E585D' });
  });

  test.each([
    ["mum's car", 'Letters and numbers only'],
    ['thunderstorms today', 'Up to 12 letters a word'],
    ['thunderstorm championship', 'One letter too long'],
  ])('the tag "%s" shows the cause "%s"', async (tag, expectedCause) => {
    await openForm();
    await enterTag(tag);
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  test('a valid tag enables the submit button and hides the hint', async () => {
    await openForm();
    await enterTag('rainy bus');
    expect(getSaveButton()).toBeEnabled();
    expect(screen.queryByText(TAG_HINT)).not.toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('submitting stores the selected shape, flavour and normalized tag', async () => {
    const { user, services } = await openForm();
    await user.press(screen.getByRole('radio', { name: 'Bear' }));
    await user.press(screen.getByRole('radio', { name: 'Lime' }));
    await enterTag('  Cafe\u0301\u00a0 noir ');
    await pressButton('Lay');
    expect(getStoredWrappers(services)).toMatchObject([
      { shape: 'bear', flavour: 'lime', tag: 'Café noir', day: TODAY, part: 'morning' },
    ]);
  });

  test('submitting plays a light haptic and a paper sound', async () => {
    const { services } = await openForm();
    await enterTag('rainy bus');
    await pressButton('Lay');
    expect(services.haptics.playedHaptics).toEqual(['light']);
    expect(services.sounds.playedSounds).toEqual(['crinkle']);
  });

  test('a second press during a save is ignored', async () => {
    const { user, services } = await openForm();
    await enterTag('rainy bus');
    const pendingWrite = Promise.withResolvers();
    jest.spyOn(services.storage, 'setItem').mockReturnValueOnce(pendingWrite.promise);
    await user.press(getSaveButton());
    await user.press(getSaveButton());
    pendingWrite.resolve();
    await settleApp();
    expect(getStoredWrappers(services)).toHaveLength(1);
  });

  test('a form opened before midnight saves to the new day', async () => {
    const { services, passMinutes } = await openForm({ now: `${TODAY}T23:59` });
    await enterTag('late film');
    await passMinutes(2);
    await pressButton('Lay');
    expect(getStoredWrappers(services)).toMatchObject([{ tag: 'late film', day: '2027-01-14' }]);
  });

  test('a failed save shows a message and keeps the input', async () => {
    const { services } = await openForm();
    await enterTag('rainy bus');
    services.storage.setRejectWrites(true);
    await pressButton('Lay');
    expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
    expect(getTagField()).toHaveDisplayValue('rainy bus');
  });

  test('a retry after a failed save stores one wrapper and removes the message', async () => {
    const { services } = await openForm();
    await enterTag('rainy bus');
    services.storage.setRejectWrites(true);
    await pressButton('Lay');
    services.storage.setRejectWrites(false);
    await pressButton('Lay');
    expect(getStoredWrappers(services)).toHaveLength(1);
    expect(screen.queryByText("Couldn't save; try again")).not.toBeOnTheScreen();
  });

  test('Cancel discards the entry', async () => {
    const { user, services } = await openForm();
    await enterTag('rainy bus');
    await user.press(screen.getByRole('button', { name: 'Cancel' }));
    await settleApp();
    expect(screen.getByRole('button', { name: 'Lay a wrapper' })).toBeOnTheScreen();
    expect(getStoredWrappers(services)).toEqual([]);
  });
});

describe('history', () => {
  const journal = {
    wrappers: [
      { day: '2027-01-11', tag: 'office desk' },
      { day: '2027-01-12', tag: 'rainy bus', shape: 'bar', flavour: 'milk' },
    ],
  };

  test('repeating the last sweet takes three presses', async () => {
    const { user, services } = await openForm({ journal });
    await user.press(screen.getByRole('button', { name: 'rainy bus' }));
    await pressButton('Lay');
    expect(getStoredWrappers(services).at(-1)).toMatchObject({
      day: TODAY,
      tag: 'rainy bus',
      shape: 'bar',
      flavour: 'milk',
    });
  });

  test('the selection comes from the newest pack when the current week is empty', async () => {
    const wrappers = [{ day: '2027-01-05', shape: 'drop', flavour: 'grape' }];
    await openForm({ journal: { packs: [{ weekStart: '2027-01-04', wrappers }] } });
    expect(screen.getByRole('img', { name: 'Preview: Grape drop' })).toBeOnTheScreen();
  });

  test('typing narrows the recent tags', async () => {
    await openForm({ journal });
    await enterTag('off');
    expect(screen.getByRole('button', { name: 'office desk' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'rainy bus' })).not.toBeOnTheScreen();
  });
});

describe('the system back action', () => {
  async function openFormAndPressBack(tag) {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await openForm();
    await enterTag(tag);
    const listeners = addListener.mock.calls.map(([, listener]) => listener).reverse();
    addListener.mockRestore();
    await act(() => listeners.some(listener => listener()));
    await settleApp();
    return app;
  }

  test('leaves an untouched form at once', async () => {
    await openFormAndPressBack('');
    expect(screen.getByRole('button', { name: 'Lay a wrapper' })).toBeOnTheScreen();
  });

  test('keeps typed text when the user declines to leave', async () => {
    const { user } = await openFormAndPressBack('rainy');
    await user.press(screen.getByRole('button', { name: 'Keep writing' }));
    await settleApp();
    expect(getTagField()).toHaveDisplayValue('rainy');
  });

  test('discards typed text after a confirmation', async () => {
    const { user } = await openFormAndPressBack('rainy');
    await user.press(screen.getByRole('button', { name: 'Leave' }));
    await settleApp();
    expect(screen.getByRole('button', { name: 'Lay a wrapper' })).toBeOnTheScreen();
  });
});

test('the close button asks before it discards typed text', async () => {
  await openForm();
  await enterTag('rainy');
  await pressButton('Close');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('an edit that is saved after midnight closes the form with the read-only message', async () => {
  const { passMinutes } = await renderApp({
    journal: { wrappers: [{ day: TODAY }] },
    now: `${TODAY}T23:59`,
  });
  await pressButton(/^Today, 1 wrapper/);
  await pressButton('Edit rainy bus');
  await passMinutes(2);
  await pressButton('Save');
  expect(screen.getByText('That day is sealed')).toBeOnTheScreen();
  expect(screen.queryByText('Edit wrapper')).not.toBeOnTheScreen();
});
