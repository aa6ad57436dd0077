import { screen } from '@testing-library/react-native';

import { pressButton } from './support/pressControl';
import { renderApp } from './support/renderApp';

async function launchDamaged(lockOn: boolean, damagedKey: string) {
  const app = await renderApp({
    journal: { settings: { lockOn } },
    storageEntries: { [damagedKey]: '{' },
  });
  app.services.authenticator.result = 'cancelled';
  return app;
}

test.each([
  ['is on', true, 'wrappers'],
  ['cannot be read', false, 'settings'],
])('no raw copy is saved without authentication when the lock %s', async (_state, lockOn, key) => {
  const app = await launchDamaged(lockOn, key);

  await pressButton('Save a copy');

  expect(app.services.documents.writtenFiles).toEqual([]);
});

test('a raw copy is saved after a successful authentication', async () => {
  const app = await launchDamaged(true, 'wrappers');
  app.services.authenticator.result = 'success';

  await pressButton('Save a copy');

  expect(app.services.documents.writtenFiles).toHaveLength(1);
});

test('a raw copy needs no authentication when the lock is off', async () => {
  const app = await launchDamaged(false, 'wrappers');

  await pressButton('Save a copy');

  expect(app.services.documents.writtenFiles).toHaveLength(1);
});

test('a raw copy needs no authentication after the passcode was removed', async () => {
  const app = await launchDamaged(true, 'wrappers');
  app.services.authenticator.hasPasscode = false;

  await pressButton('Save a copy');

  expect(app.services.documents.writtenFiles).toHaveLength(1);
});

test('starting over is not offered without authentication when the lock is on', async () => {
  await launchDamaged(true, 'wrappers');

  await pressButton('Start over');

  expect(screen.queryByText('Start over?')).not.toBeOnTheScreen();
});

test('a journal that opens on a retry is locked', async () => {
  const app = await launchDamaged(true, 'wrappers');
  app.services.storage.entries.set('wrappers', '[]');

  await pressButton('Try again');

  expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
});
