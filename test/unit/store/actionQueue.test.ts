import { createActionQueue } from '@store/actionQueue';

test('starts a task only after the previous one has settled', async () => {
  const queue = createActionQueue();
  const events: string[] = [];
  const runTask = async (name: string) => {
    events.push(`${name} started`);
    await Promise.resolve();
    events.push(`${name} ended`);
  };
  await Promise.all(['a', 'b'].map(name => queue.enqueue(() => runTask(name))));
  expect(events).toEqual(['a started', 'a ended', 'b started', 'b ended']);
});

test('continues after a task rejects', async () => {
  const queue = createActionQueue();
  await expect(queue.enqueue(() => Promise.reject(new Error('failed')))).rejects.toThrow();
  expect(await queue.enqueue(() => Promise.resolve(1))).toBe(1);
});

test.each([
  [['on', 'on'], 1],
  [['on', undefined, 'on'], 2],
  [['on', 'off', 'on'], 3],
])('runs concurrent tasks with the keys %j %i times', async (keys, expectedCount) => {
  const queue = createActionQueue();
  const task = jest.fn(() => Promise.resolve());
  await Promise.all(keys.map(key => queue.enqueue(task, key)));
  expect(task).toHaveBeenCalledTimes(expectedCount);
});

test('runs a task again once the one with the same key has settled', async () => {
  const queue = createActionQueue();
  const task = jest.fn(() => Promise.resolve());
  await queue.enqueue(task, 'save');
  await queue.enqueue(task, 'save');
  expect(task).toHaveBeenCalledTimes(2);
});
