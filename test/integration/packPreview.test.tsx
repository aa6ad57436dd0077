import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FIVE_WRAPPERS } from '@test/fixtures/weekWrappers';
import { advanceTimers, settleApp } from '@test/integration/support/advanceTime';
import { firePan } from '@test/integration/support/gestures';
import { renderApp } from '@test/integration/support/renderApp';

const CREATED_MESSAGE = '11 – 17 Jan is tied and in your drawer';
const ANIMATION_TIMEOUT_MS = 3500;

type App = Awaited<ReturnType<typeof renderApp>>;

async function openPreview(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    journal: { wrappers: FIVE_WRAPPERS },
    now: '2027-01-17T20:00',
    ...options,
  });
  await firePan('pack-drag-handle-pan', { translationY: 240 });
  return app;
}

function pressWithoutSettling({ user }: App, name: string) {
  return user.press(screen.getByRole('button', { name }));
}

async function createPack(app: App) {
  await pressWithoutSettling(app, 'Tie');
  await advanceTimers(ANIMATION_TIMEOUT_MS);
}

function queryAnimation() {
  return screen.queryByTestId('pack-animation', { includeHiddenElements: true });
}

function getStoredPacks({ services }: App) {
  return JSON.parse(services.storage.entries.get('packs') ?? '');
}

/** Suspends every write until the returned function is called. */
function suspendWrites({ services: { storage } }: App) {
  const { setItem } = storage;
  let resumeWrites = () => {};
  const resumed = new Promise<void>(resolve => (resumeWrites = resolve));
  storage.setItem = (key, value) => resumed.then(() => setItem(key, value));
  return resumeWrites;
}

test('acceptance check 7: pulling the drag handle and confirming moves 5 wrappers into one pack', async () => {
  const app = await openPreview();

  await createPack(app);

  expect(screen.getByText('This week is tied and in your drawer.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /rainy bus/ })).toBeNull();
  await pressWithoutSettling(app, 'Drawer');
  expect(screen.getByText('1 pack')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^11 – 17 Jan.*5 wrappers/ })).toBeOnTheScreen();
});

test('the preview counts an empty clearing day as an empty day', async () => {
  await openPreview();

  expect(screen.getByRole('img', { name: /^Platter of 5 .*Sunday: bare$/ })).toBeOnTheScreen();
});

test('leaving the preview creates no pack', async () => {
  const app = await openPreview();

  await pressWithoutSettling(app, 'Back');
  await settleApp();

  expect(getStoredPacks(app)).toEqual([]);
  expect(screen.queryByText(CREATED_MESSAGE)).toBeNull();
});

test('the animation starts only after the pack is stored', async () => {
  const app = await openPreview();
  const resumeWrites = suspendWrites(app);

  await pressWithoutSettling(app, 'Tie');
  await settleApp();
  expect(queryAnimation()).toBeNull();

  await act(async () => resumeWrites());
  await settleApp();
  expect(queryAnimation()).toBeOnTheScreen();
});

test('a created pack plays the success haptic and the paper sound', async () => {
  const app = await openPreview();

  await createPack(app);

  expect(app.services.haptics.playedHaptics).toContain('success');
  expect(app.services.sounds.playedSounds).toContain('crinkle');
});

test('the result is announced when the animation ends', async () => {
  await createPack(await openPreview());

  expect(screen.getByText(CREATED_MESSAGE)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(CREATED_MESSAGE);
});

test('a failed save keeps the preview open, without success feedback', async () => {
  const app = await openPreview();
  app.services.storage.setRejectWrites(true);

  await createPack(app);

  expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tie' })).toBeOnTheScreen();
  expect(app.services.haptics.playedHaptics).not.toContain('success');
});

test('a retry after a failed save creates the pack', async () => {
  const app = await openPreview();
  app.services.storage.setRejectWrites(true);
  await pressWithoutSettling(app, 'Tie');
  app.services.storage.setRejectWrites(false);

  await createPack(app);

  expect(getStoredPacks(app)).toMatchObject([{ summary: { count: 5 } }]);
});

test('a successful retry hides the earlier failure', async () => {
  const app = await openPreview();
  app.services.storage.setRejectWrites(true);
  await pressWithoutSettling(app, 'Tie');
  app.services.storage.setRejectWrites(false);

  await pressWithoutSettling(app, 'Tie');

  expect(screen.queryByText("Couldn't save; try again")).toBeNull();
});

test('a double press creates one pack and plays the feedback once', async () => {
  const app = await openPreview();
  const resumeWrites = suspendWrites(app);

  await fireEvent.press(screen.getByRole('button', { name: 'Tie' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Tie' }));
  await act(async () => resumeWrites());
  await settleApp();

  expect(getStoredPacks(app)).toHaveLength(1);
  expect(app.services.haptics.playedHaptics.filter(type => type === 'success')).toHaveLength(1);
});

test('going back during the animation reports the result at once', async () => {
  const app = await openPreview();
  await pressWithoutSettling(app, 'Tie');

  await pressWithoutSettling(app, 'Back');

  expect(screen.getByText(CREATED_MESSAGE)).toBeOnTheScreen();
});

test('an interrupted animation does not close the next screen', async () => {
  const app = await openPreview();
  await pressWithoutSettling(app, 'Tie');
  await pressWithoutSettling(app, 'Back');

  await pressWithoutSettling(app, 'Drawer');
  await advanceTimers(ANIMATION_TIMEOUT_MS);

  expect(screen.getByRole('heading', { name: 'Drawer' })).toBeOnTheScreen();
});

test('going back during the save still reports the result', async () => {
  const app = await openPreview();
  const resumeWrites = suspendWrites(app);
  await pressWithoutSettling(app, 'Tie');

  await pressWithoutSettling(app, 'Back');
  await act(async () => resumeWrites());
  await settleApp();

  expect(screen.getByText(CREATED_MESSAGE)).toBeOnTheScreen();
});

test('the end of the animation does not close a form that a voice action opened', async () => {
  const app = await openPreview();
  await pressWithoutSettling(app, 'Tie');

  await act(async () => app.services.voiceAssistant.requestLayWrapper());
  await advanceTimers(ANIMATION_TIMEOUT_MS);

  expect(screen.getByRole('button', { name: 'Lay' })).toBeOnTheScreen();
});

test('a preview confirmed after midnight packs the previewed week', async () => {
  const app = await openPreview({ now: '2027-01-17T23:59' });
  await app.passMinutes(2);

  await createPack(app);

  expect(getStoredPacks(app)).toMatchObject([
    { weekStart: '2027-01-11', weekEnd: '2027-01-17', summary: { count: 5 } },
  ]);
});

test('an empty week becomes a pack with count 0', async () => {
  const app = await openPreview({ journal: {} });
  expect(screen.getByRole('heading', { name: 'A quiet week' })).toBeOnTheScreen();

  await createPack(app);

  expect(getStoredPacks(app)).toMatchObject([{ summary: { count: 0, topFlavour: null } }]);
});

test('the preview covers only the days that no earlier pack covers', async () => {
  await openPreview({
    journal: {
      settings: { clearingDay: 3 },
      packs: [{ weekStart: '2027-01-04' }],
      wrappers: FIVE_WRAPPERS,
    },
    now: '2027-01-13T20:00',
  });

  expect(screen.getByText('11 – 13 Jan')).toBeOnTheScreen();
});

test('reduce-motion replaces the animation with a short fade', async () => {
  const app = await openPreview({ isReduceMotionEnabled: true });

  await pressWithoutSettling(app, 'Tie');
  expect(screen.getByRole('heading', { name: 'All tied up' })).toBeOnTheScreen();
  expect(queryAnimation()).toBeNull();

  await advanceTimers(1500);
  expect(screen.getByText(CREATED_MESSAGE)).toBeOnTheScreen();
});
