import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@test/fakes/createFakeServices';

import { settleApp } from './support/advanceTime';
import { renderApp } from './support/renderApp';

const JOURNAL = { wrappers: [{ day: '2027-01-11' }, { day: '2027-01-13' }] };

function storeEarlierSnapshot({ weekCountPublisher }: FakeServices) {
  weekCountPublisher.snapshot = {
    isLocked: false,
    weeks: [{ startDay: '2027-01-11', endDay: '2027-01-17', count: 9, spokenLine: 'Nine.' }],
    fallbackLine: 'None.',
  };
}

function getPublishedCount({ weekCountPublisher }: FakeServices) {
  return weekCountPublisher.snapshot?.weeks[0]?.count;
}

async function createWrapper(user) {
  await user.press(screen.getByRole('button', { name: 'Lay a wrapper' }));
  await settleApp();
  await user.type(screen.getByLabelText('Two words about where you are'), 'sunny porch');
  await user.press(screen.getByRole('button', { name: 'Lay' }));
  await settleApp();
}

test('loading publishes the range, count and lines of the current week, and no tag', async () => {
  const { services } = await renderApp({ journal: JOURNAL });

  expect(services.weekCountPublisher.snapshot).toEqual({
    isLocked: false,
    weeks: [
      {
        startDay: '2027-01-11',
        endDay: '2027-01-17',
        count: 2,
        spokenLine: "You've laid 2 wrappers this week.",
      },
    ],
    fallbackLine: "You've laid 0 wrappers this week.",
  });
});

test('a save publishes the new count', async () => {
  const { services, user } = await renderApp({ journal: JOURNAL });

  await createWrapper(user);

  expect(getPublishedCount(services)).toBe(3);
});

test('a failed save leaves the count unchanged', async () => {
  const { services, user } = await renderApp({ journal: JOURNAL });
  services.storage.setRejectWrites(true);

  await createWrapper(user);

  expect(getPublishedCount(services)).toBe(2);
});

test('a pack that straddles the start of the week is counted correctly from the first publication', async () => {
  const packedWrappers = [{ day: '2027-01-08' }, { day: '2027-01-11' }, { day: '2027-01-12' }];
  const { services } = await renderApp({
    journal: {
      wrappers: [{ day: '2027-01-13' }],
      packs: [{ weekStart: '2027-01-06', weekEnd: '2027-01-12', wrappers: packedWrappers }],
    },
    configureServices: ({ weekCountPublisher }) =>
      jest.spyOn(weekCountPublisher, 'publishSnapshot'),
  });

  const { calls } = jest.mocked(services.weekCountPublisher.publishSnapshot).mock;

  expect(calls.map(([snapshot]) => snapshot.weeks[0]?.count)).toEqual([3]);
});

test('returning to the foreground publishes an unchanged snapshot again', async () => {
  const { services, passMinutesInBackground } = await renderApp({ journal: JOURNAL });
  services.weekCountPublisher.snapshot = null;

  await passMinutesInBackground(1);

  expect(getPublishedCount(services)).toBe(2);
});

test('returning to the foreground in a new week publishes that week', async () => {
  const { services, passMinutesInBackground } = await renderApp({
    journal: JOURNAL,
    now: '2027-01-17T23:50',
  });

  await passMinutesInBackground(20);

  expect(services.weekCountPublisher.snapshot?.weeks).toMatchObject([
    { startDay: '2027-01-18', endDay: '2027-01-24', count: 0 },
  ]);
});

test('a journal that is not onboarded deletes the earlier snapshot', async () => {
  const { services } = await renderApp({ configureServices: storeEarlierSnapshot });

  expect(services.weekCountPublisher.snapshot).toBeNull();
});

test('the lock replaces the snapshot with one that has no number', async () => {
  const { services } = await renderApp({
    journal: { ...JOURNAL, settings: { lockOn: true } },
    configureServices: storeEarlierSnapshot,
  });

  expect(services.weekCountPublisher.snapshot).toEqual({
    isLocked: true,
    weeks: [],
    fallbackLine: "Your journal is locked. Open Crinkle to see this week's wrappers.",
  });
});

test('a failed publication deletes the earlier snapshot', async () => {
  const { services } = await renderApp({
    journal: JOURNAL,
    configureServices(fakeServices) {
      storeEarlierSnapshot(fakeServices);
      jest
        .spyOn(fakeServices.weekCountPublisher, 'publishSnapshot')
        .mockRejectedValue(new Error('disk is full'));
    },
  });

  expect(services.weekCountPublisher.snapshot).toBeNull();
});
