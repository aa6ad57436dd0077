import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { buildStorageEntries, type JournalDescription } from '@dev/sampleJournals/journalBuilder';
import { JournalStoreContext } from '@hooks/useJournalStore';
import { ServicesContext } from '@hooks/useServices';
import { useWeekCountPublishing } from '@hooks/voice/useWeekCountPublishing';
import { createJournalStore } from '@store/journalStore';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { i18n } from '@translations/i18n';

const WEDNESDAY = 3;
const JOURNAL = {
  wrappers: [{ day: '2027-01-12' }],
  packs: [{ weekStart: '2027-01-04', wrappers: [{ day: '2027-01-05' }, { day: '2027-01-09' }] }],
};

/** Mounts the hook on a store that has read its launch keys and not its history. */
async function renderPublishing(journal: JournalDescription) {
  const storageEntries = buildStorageEntries(journal);
  const services = createFakeServices({ storageEntries, now: '2027-01-12T10:00' });
  const store = createJournalStore(services);
  await store.getState().loadJournal();
  const publishSnapshot = jest.spyOn(services.weekCountPublisher, 'publishSnapshot');
  await renderHook(useWeekCountPublishing, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <JournalStoreContext value={store}>
          <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </JournalStoreContext>
      </ServicesContext>
    ),
  });
  return { actions: store.getState(), publisher: services.weekCountPublisher, publishSnapshot };
}

test('turning the lock on removes the weeks from the snapshot', async () => {
  const { actions, publisher } = await renderPublishing(JOURNAL);

  await act(() => actions.updateSettings({ lockOn: true }));

  expect(publisher.snapshot).toMatchObject({ isLocked: true, weeks: [] });
});

test('erasing the journal deletes the snapshot', async () => {
  const { actions, publisher } = await renderPublishing(JOURNAL);

  await act(() => actions.eraseJournal());

  expect(publisher.snapshot).toBeNull();
});

test('a change that does not affect the snapshot publishes nothing', async () => {
  const { actions, publishSnapshot } = await renderPublishing(JOURNAL);
  publishSnapshot.mockClear();

  await act(() => actions.updateSettings({ icing: 'sky' }));

  expect(publishSnapshot).not.toHaveBeenCalled();
});

test('a new clearing day publishes no count that misses an unloaded archive', async () => {
  const { actions, publishSnapshot } = await renderPublishing(JOURNAL);
  publishSnapshot.mockClear();

  await act(() => actions.updateSettings({ clearingDay: WEDNESDAY }));
  await act(() => actions.loadHistory());

  expect(publishSnapshot.mock.calls.map(([snapshot]) => snapshot.weeks)).toMatchObject([
    [{ startDay: '2027-01-07', count: 2 }],
  ]);
});
