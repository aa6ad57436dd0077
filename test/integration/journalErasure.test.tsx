import { screen } from '@testing-library/react-native';

import { COMPLETE_JOURNAL } from '@test/setup/backupSamples';

import { renderSettings } from './support/journalData';
import { pressButton } from './support/pressControl';
import { renderApp } from './support/renderApp';

const JOURNAL = { ...COMPLETE_JOURNAL, settings: { reminderOn: true, lockOn: true } };

async function openConfirmation() {
  const app = await renderSettings({ journal: JOURNAL });
  await pressButton(/^Erase everything/);
  return app;
}

test('cancelling the confirmation keeps the journal', async () => {
  const app = await openConfirmation();

  await pressButton('Cancel');

  expect(app.services.storage.entries.has('wrappers')).toBe(true);
});

test('the confirmation saves a backup and then asks again', async () => {
  const app = await openConfirmation();

  await pressButton('Save a backup first');
  await pressButton('Choose a folder');
  await pressButton('Done');

  expect(app.services.documents.writtenFiles).toHaveLength(1);
  expect(screen.getByText('Erase everything?')).toBeOnTheScreen();
});

test('erasing removes the keys, the reminder, temporary files and the snapshot', async () => {
  const app = await openConfirmation();
  const { documents, imageSharing, reminders, storage, weekCountPublisher } = app.services;
  documents.temporaryFileCount = 1;
  imageSharing.storedFileName = 'pack.png';

  await pressButton('Erase');

  expect([storage.entries.size, documents.temporaryFileCount]).toEqual([0, 0]);
  expect(reminders.scheduledReminder).toBeNull();
  expect(imageSharing.storedFileName).toBeNull();
  expect(weekCountPublisher.snapshot).toBeNull();
});

test('erasing returns to onboarding', async () => {
  await openConfirmation();
  await pressButton('Erase');

  expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
});

test('erasing ends the app-switcher protection', async () => {
  const app = await openConfirmation();

  await pressButton('Erase');

  expect(app.services.screenPrivacy.isAppSwitcherHidden).toBe(false);
});

test('a failed erase keeps the dialog and the reminder', async () => {
  const app = await openConfirmation();
  app.services.storage.setRejectWrites(true);

  await pressButton('Erase');

  expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
  expect(app.services.reminders.scheduledReminder).not.toBeNull();
});

test('a failed cleanup is reported after the journal is erased', async () => {
  const app = await openConfirmation();
  app.services.weekCountPublisher.deleteSnapshot = () =>
    Promise.reject(new Error('Simulated failure'));

  await pressButton('Erase');

  expect(screen.getByText(/a few traces may be left/)).toBeOnTheScreen();
});

test('starting over from the recovery screen also removes temporary files', async () => {
  const app = await renderApp({ journal: JOURNAL, storageEntries: { wrappers: '{' } });
  app.services.documents.temporaryFileCount = 1;

  await pressButton('Start over');
  await pressButton('Erase it');

  expect(app.services.documents.temporaryFileCount).toBe(0);
});

test('the confirmation shows that a backup was saved', async () => {
  await openConfirmation();
  await pressButton('Save a backup first');
  await pressButton('Choose a folder');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Backup saved' })).toBeOnTheScreen();
});
