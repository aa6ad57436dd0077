import {
  findDropZone,
  getDropPoint,
  getInsertionIndex,
  getItemShifts,
  type PartDropZone,
} from '@domain/dropTargets';

const ITEM_SIZE = 50;
const COLUMN_COUNT = 4;

/** A part with `itemCount` items named by their index, on lines of four that fill its width. */
function createZone(itemCount: number, sourceIndex = -1): PartDropZone {
  const items = Array.from({ length: itemCount }, (_, index) => ({
    id: String(index),
    frame: {
      x: (index % COLUMN_COUNT) * ITEM_SIZE,
      y: Math.floor(index / COLUMN_COUNT) * ITEM_SIZE,
      width: ITEM_SIZE,
      height: ITEM_SIZE,
    },
  }));
  const frame = { x: 0, y: 0, width: COLUMN_COUNT * ITEM_SIZE, height: 3 * ITEM_SIZE };
  return { kind: 'part', part: 'noon', frame, items, sourceIndex };
}

describe('getDropPoint', () => {
  const geometry = {
    origin: { x: 100, y: 200 },
    viewport: { x: 0, y: 100, width: 390, height: 500 },
    startScrollOffset: 40,
    zones: [],
  };

  test('adds the distance scrolled since the start', () => {
    expect(getDropPoint(geometry, { x: 10, y: 20 }, 70)).toEqual({ x: 110, y: 250 });
  });

  test('never reaches content below the viewport', () => {
    expect(getDropPoint(geometry, { x: 0, y: 900 }, 40).y).toBe(600);
  });
});

test('findDropZone returns no zone for a point beside every frame', () => {
  expect(findDropZone([createZone(1)], { x: 201, y: 10 })).toBeUndefined();
});

test.each([
  ['in an empty part', 0, { x: 120, y: 20 }, 0],
  ["before an item's centre", 6, { x: 70, y: 20 }, 1],
  ["after an item's centre", 6, { x: 80, y: 20 }, 2],
  ['at the start of the second line', 6, { x: 5, y: 70 }, 4],
  ['below the last line', 6, { x: 190, y: 140 }, 6],
])('getInsertionIndex handles a point %s', (_, itemCount, point, expectedIndex) => {
  expect(getInsertionIndex(createZone(itemCount), point)).toBe(expectedIndex);
});

describe('getItemShifts', () => {
  test('moves only the following items of a line with free width', () => {
    expect(getItemShifts(createZone(6), { x: 50, y: 70 })).toEqual({ 5: 44 });
  });

  test('moves the items of a full line apart', () => {
    expect(getItemShifts(createZone(6), { x: 100, y: 20 })).toEqual({
      0: -14,
      1: -14,
      2: 14,
      3: 14,
    });
  });

  test("moves nothing at the dragged wrapper's own index", () => {
    expect(getItemShifts(createZone(3, 1), { x: 50, y: 20 })).toEqual({});
  });
});
