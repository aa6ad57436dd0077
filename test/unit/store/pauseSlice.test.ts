import { getEndedPauses, getRemainingMilliseconds } from '@domain/pauses';
import type { PauseMinutes } from '@schemas/cravingPause';

import { getValue, type Harness, launchJournal } from './storeHarness';

async function startThreeMinutePause(localTime = '2027-01-11T09:30') {
  const harness = await launchJournal({ pauses: [{ day: '2027-01-05' }] }, localTime);
  await harness.state.startPause(3);
  return harness;
}

/** Returns the stored outcomes of every pause except the one from an earlier day. */
async function readOutcomes(harness: Harness) {
  await harness.restart();
  await harness.state.loadHistory();
  const [earlierPause, ...pauses] = getEndedPauses(harness.state);
  expect(earlierPause?.id).toBe('pause-1');
  return pauses.map(pause => pause.outcome);
}

describe('startPause', () => {
  test('stores the end time, the local day and the part of the day', async () => {
    const { state } = await startThreeMinutePause('2027-01-11T23:59');
    expect(state.runningPause).toEqual({
      id: 'id-1',
      startedAt: '2027-01-11T23:59:00.000Z',
      minutes: 3,
      endsAt: '2027-01-12T00:02:00.000Z',
      outcome: 'running',
      part: 'evening',
      day: '2027-01-11',
    });
  });

  test('keeps a pause that is already running', async () => {
    const { state } = await startThreeMinutePause();
    expect(getValue(await state.startPause(10))).toBe(state.runningPause);
  });

  test('rejects another length', async () => {
    const { state } = await launchJournal();
    expect(await state.startPause(4 as PauseMinutes)).toEqual({
      ok: false,
      reason: 'invalidInput',
    });
  });

  test.each([
    [-60, 180_000],
    [1, 120_000],
    [4, 0],
  ])('after %i minutes has %i ms remaining', async (minutes, expectedMilliseconds) => {
    const { state, clock } = await launchJournal();
    const pause = getValue(await state.startPause(3));
    clock.advanceMinutes(minutes);
    const { timestamp } = clock.getLocalDateTime();
    expect(getRemainingMilliseconds(pause, timestamp)).toBe(expectedMilliseconds);
  });
});

describe('finishPause', () => {
  test('records held after the app was in the background past endsAt', async () => {
    const harness = await startThreeMinutePause();
    await harness.advanceTo('2027-01-11T09:34');
    await harness.state.finishPause('held');
    expect(await readOutcomes(harness)).toEqual(['held']);
  });

  test('rejects held before endsAt', async () => {
    const { state, clock } = await startThreeMinutePause();
    clock.advanceMinutes(2);
    expect(await state.finishPause('held')).toEqual({ ok: false, reason: 'pauseNotFinished' });
  });

  test.each(['gaveIn', 'abandoned'] as const)('records %s before endsAt', async outcome => {
    const harness = await startThreeMinutePause();
    await harness.state.finishPause(outcome);
    expect(await readOutcomes(harness)).toEqual([outcome]);
  });

  test('reports that no pause is running after the first call', async () => {
    const { state } = await startThreeMinutePause();
    await state.finishPause('gaveIn');
    expect(await state.finishPause('gaveIn')).toEqual({ ok: false, reason: 'notFound' });
  });

  test('archives a pause under the year in which it started', async () => {
    const harness = await launchJournal({}, '2027-12-31T23:59');
    await harness.state.startPause(3);
    harness.clock.advanceMinutes(3);
    await harness.state.finishPause('held');
    expect(Object.keys(harness.state.archivedPauses)).toEqual(['2027']);
  });
});

test('a cold start before endsAt resumes the pause', async () => {
  const harness = await startThreeMinutePause();
  await harness.restart('2027-01-11T09:32');
  expect(harness.state).toMatchObject({ runningPause: { id: 'id-1' }, unconfirmedPause: null });
});

describe('a cold start after endsAt', () => {
  async function restartAfterEnd() {
    const harness = await startThreeMinutePause();
    await harness.restart('2027-01-11T09:33');
    return harness;
  }

  test('records abandoned', async () => {
    expect(await readOutcomes(await restartAfterEnd())).toEqual(['abandoned']);
  });

  test('offers the pause for correction', async () => {
    const { state } = await restartAfterEnd();
    expect(state).toMatchObject({ runningPause: null, unconfirmedPause: { id: 'id-1' } });
  });

  test.each(['held', 'gaveIn'] as const)('lets the user correct it to %s', async outcome => {
    const harness = await restartAfterEnd();
    await harness.state.correctPauseOutcome(outcome);
    expect(await readOutcomes(harness)).toEqual([outcome]);
  });

  test.each<[string, (harness: Harness) => unknown]>([
    ['a correction', harness => harness.state.correctPauseOutcome('gaveIn')],
    ['a dismissal', harness => harness.state.dismissUnconfirmedPause()],
    ['a new pause', harness => harness.state.startPause(5)],
    ['another restart', harness => harness.restart()],
  ])('offers no correction after %s', async (_name, runStep) => {
    const harness = await restartAfterEnd();
    await runStep(harness);
    expect(await harness.state.correctPauseOutcome('held')).toEqual({
      ok: false,
      reason: 'notFound',
    });
  });

  test('keeps the pause running, and is ready, if the commit fails', async () => {
    const harness = await startThreeMinutePause();
    harness.clock.advanceMinutes(3);
    harness.storage.setRejectWrites(true);
    await harness.state.loadJournal();
    expect(harness.state).toMatchObject({
      status: 'ready',
      runningPause: { id: 'id-1' },
      unconfirmedPause: null,
    });
  });
});
