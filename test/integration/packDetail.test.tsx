import { screen } from '@testing-library/react-native';

import { TEN_WRAPPERS } from '@test/fixtures/weekWrappers';

import { openPackDetail } from './support/openPackDetail';
import { pressButton } from './support/pressControl';

const ARCHIVE_KEY = 'archivedWrappers:pack-2027-01-11';
const DAMAGED_PACK = { storageEntries: { [ARCHIVE_KEY]: '{' } };
const EMPTY_PACK = { journal: { packs: [{ weekStart: '2027-01-11' }] } };

describe('contents', () => {
  test('every day of the pack has a row', async () => {
    await openPackDetail();

    expect(screen.getAllByRole('heading', { name: /day 1[1-7]$/ })).toHaveLength(7);
    expect(screen.getAllByText('A bare day')).toHaveLength(2);
  });

  test('a day before the first use is not an empty day', async () => {
    await openPackDetail({ journal: { ...EMPTY_PACK.journal, firstUseDay: '2027-01-13' } });

    expect(screen.getAllByText('Before your journal began')).toHaveLength(2);
  });

  test('pressing a wrapper shows its tag', async () => {
    await openPackDetail();

    await pressButton('White bar, quiet library');

    expect(screen.getByText('quiet library')).toBeOnTheScreen();
  });

  test('the summary details are those of the pack', async () => {
    await openPackDetail();

    expect(screen.getByRole('img', { name: 'Noon: 5 wrappers' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Top flavour: Cherry' })).toBeOnTheScreen();
  });

  test('an empty pack has a card and no tag switch', async () => {
    await openPackDetail(EMPTY_PACK);

    expect(screen.getByRole('img', { name: /Platter of 0 wrappers/ })).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('a progress indicator shows while the archive is loading', async () => {
    await openPackDetail({
      configureServices({ storage }) {
        const { getItem } = storage;
        storage.getItem = key => (key === ARCHIVE_KEY ? new Promise(() => {}) : getItem(key));
      },
    });

    expect(screen.getByLabelText('Unfolding the pack')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('acceptance check 9: unpacking returns the wrappers to the current week and removes the pack', async () => {
    await openPackDetail();

    await pressButton('Untie');
    await pressButton('Untie');

    expect(screen.getByText('10 wrappers are back on the table')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /^From 11 – 17 Jan/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /quiet library/ })).toBeOnTheScreen();
    await pressButton('Drawer');
    expect(screen.getByText('Your drawer is empty.')).toBeOnTheScreen();
  });

  test('the wrappers of the current week merge into its days', async () => {
    await openPackDetail({ now: '2027-01-17T22:00' });

    await pressButton('Untie');
    await pressButton('Untie');

    expect(screen.getByRole('button', { name: /corner shop/ })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: /^From/ })).toBeNull();
  });

  test('cancelling keeps the pack', async () => {
    const { services } = await openPackDetail();

    await pressButton('Untie');
    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: '11 – 17 Jan' })).toBeOnTheScreen();
    expect(services.storage.entries.has(ARCHIVE_KEY)).toBe(true);
  });

  test('a failed save keeps the dialog open', async () => {
    const { services } = await openPackDetail();
    services.storage.setRejectWrites(true);

    await pressButton('Untie');
    await pressButton('Untie');

    expect(screen.getByText('Untie this pack?')).toBeOnTheScreen();
    expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
  });

  test('the button is available with large text', async () => {
    await openPackDetail({ fontScale: 2 });

    expect(screen.getByRole('button', { name: 'Untie' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test.each([
    [0, /^It holds no wrappers/],
    [1, /^The 1 wrapper inside is deleted/],
    [10, /^The 10 wrappers inside are deleted/],
  ])('the dialog gives the wrapper count %i', async (count, expectedMessage) => {
    const packs = [{ weekStart: '2027-01-11', wrappers: TEN_WRAPPERS.slice(0, count) }];
    await openPackDetail({ journal: { packs } });

    await pressButton('Delete pack');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('confirming deletes the pack and returns to the list', async () => {
    const { services } = await openPackDetail();

    await pressButton('Delete pack');
    await pressButton('Delete');

    expect(screen.getByText('Your drawer is empty.')).toBeOnTheScreen();
    expect(services.storage.entries.has(ARCHIVE_KEY)).toBe(false);
  });

  test('cancelling keeps the pack', async () => {
    const { services } = await openPackDetail();

    await pressButton('Delete pack');
    await pressButton('Cancel');

    expect(services.storage.entries.has(ARCHIVE_KEY)).toBe(true);
  });
});

describe('a damaged pack', () => {
  test('can be neither shared nor restored', async () => {
    await openPackDetail(DAMAGED_PACK);

    expect(screen.getByRole('heading', { name: "This pack won't unfold" })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Untie|Share/ })).toBeNull();
  });

  test('opens after a successful retry', async () => {
    const { services } = await openPackDetail({
      configureServices: ({ storage }) => storage.setUnreadableKeys([ARCHIVE_KEY]),
    });
    services.storage.setUnreadableKeys([]);

    await pressButton('Try again');

    expect(screen.getByRole('img', { name: /Platter of 10 wrappers/ })).toBeOnTheScreen();
  });

  test('reports a failed retry', async () => {
    await openPackDetail(DAMAGED_PACK);

    await pressButton('Try again');

    expect(screen.getByText("It still couldn't be read")).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await openPackDetail(DAMAGED_PACK);

    await pressButton('Delete pack');
    await pressButton('Delete');

    expect(screen.getByText('Your drawer is empty.')).toBeOnTheScreen();
  });
});
