export interface SeededRandom {
  /** Returns an integer from 0 to `limit - 1`. */
  getInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createUuid(): string;
}

/** A linear congruential generator with the constants of Numerical Recipes. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed >>> 0;

  function getInteger(limit: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  }

  function getHexDigits(digitCount: number): string {
    return getInteger(16 ** digitCount)
      .toString(16)
      .padStart(digitCount, '0');
  }

  return {
    getInteger,
    pickItem(items) {
      const item = items[getInteger(items.length)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
    createUuid: () =>
      `${getHexDigits(8)}-${getHexDigits(4)}-4${getHexDigits(3)}-a${getHexDigits(3)}-` +
      `${getHexDigits(6)}${getHexDigits(6)}`,
  };
}
