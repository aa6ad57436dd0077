import { LAUNCH_KEYS } from '@storage/storageKeys';
import { pickJournal } from '@store/journalState';

import { launchEntries, launchJournal } from './storeHarness';

test('a fresh install has the default settings', async () => {
  const { state } = await launchEntries({});
  expect(state.settings).toEqual({
    onboarded: false,
    window: 'system',
    icing: 'rose',
    clearingDay: 0,
    reminderOn: false,
    reminderWeekday: 0,
    reminderTime: '18:00',
    haptics: true,
    sounds: true,
    tiltLight: true,
    lockOn: false,
    lastTiedWeekStart: null,
  });
});

describe('completeOnboarding', () => {
  test('stores the clearing day, which is also the weekday of the reminder', async () => {
    const harness = await launchEntries({});
    await harness.state.completeOnboarding(3);
    await harness.restart();
    expect(harness.state.settings).toMatchObject({
      onboarded: true,
      clearingDay: 3,
      reminderWeekday: 3,
    });
  });

  test('writes every launch key in the first commit', async () => {
    const harness = await launchEntries({});
    await harness.state.completeOnboarding(0);
    expect(harness.getWrittenKeys()).toEqual(expect.arrayContaining([...LAUNCH_KEYS]));
  });

  test('sets firstUseDay to its own day, not the day of the launch', async () => {
    const harness = await launchEntries({});
    harness.clock.setLocalTime('2027-01-14T09:30');
    await harness.state.completeOnboarding(0);
    expect(harness.state.firstUseDay).toBe('2027-01-14');
  });

  test('changes only the clearing day on a replay', async () => {
    const harness = await launchJournal({ wrappers: [{ day: '2027-01-11' }] });
    const journal = pickJournal(harness.state);
    await harness.state.completeOnboarding(3);
    expect(pickJournal(harness.state)).toEqual({
      ...journal,
      settings: { ...journal.settings, clearingDay: 3 },
    });
  });
});

describe('updateSettings', () => {
  test('stores each of two concurrent changes', async () => {
    const harness = await launchJournal();
    const { updateSettings } = harness.state;
    await Promise.all([updateSettings({ icing: 'sky' }), updateSettings({ sounds: false })]);
    await harness.restart();
    expect(harness.state.settings).toMatchObject({ icing: 'sky', sounds: false });
  });

  test('rejects a value that could not be read back', async () => {
    const { state } = await launchJournal();
    const result = await state.updateSettings({ reminderTime: '6 pm' });
    expect(result).toEqual({ ok: false, reason: 'invalidInput' });
  });
});
