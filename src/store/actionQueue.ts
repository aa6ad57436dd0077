export interface ActionQueue {
  /**
   * Runs `task` after every earlier task has settled. If the latest task with a `deduplicationKey`
   * has the same key and has not settled, its result is returned and `task` does not run.
   */
  enqueue<Result>(task: () => Promise<Result>, deduplicationKey?: string): Promise<Result>;
}

export function createActionQueue(): ActionQueue {
  let tail: Promise<void> = Promise.resolve();
  let latestKeyedTask: { key: string; result: Promise<unknown> } | null = null;

  return {
    enqueue<Result>(task: () => Promise<Result>, deduplicationKey?: string) {
      if (latestKeyedTask && latestKeyedTask.key === deduplicationKey) {
        return latestKeyedTask.result as Promise<Result>;
      }
      const result = tail.then(task);
      if (deduplicationKey !== undefined) latestKeyedTask = { key: deduplicationKey, result };
      const releaseKey = (): void => {
        if (latestKeyedTask?.result === result) latestKeyedTask = null;
      };
      tail = result.then(releaseKey, releaseKey);
      return result;
    },
  };
}
