import type { DayPart } from '@schemas/calendar';

export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

export interface PartDropZone {
  kind: 'part';
  part: DayPart;
  frame: Frame;
  /** The part's wrappers in display order, without the dragged one. */
  items: { id: string; frame: Frame }[];
}

/** A day that accepts no wrapper. */
export interface DayDropZone {
  kind: 'readOnlyDay' | 'futureDay';
  frame: Frame;
}

export type DropZone = PartDropZone | DayDropZone;

export function getCenter({ x, y, width, height }: Frame): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function findDropZone(zones: readonly DropZone[], point: Point): DropZone | undefined {
  'worklet';
  return zones.find(
    ({ frame }) =>
      point.x >= frame.x &&
      point.x < frame.x + frame.width &&
      point.y >= frame.y &&
      point.y < frame.y + frame.height
  );
}

/** Returns the items on the line nearest to `point`. The items of a line share their centre's y. */
function getNearestLine({ items }: PartDropZone, point: Point): PartDropZone['items'] {
  'worklet';
  let nearestY = Infinity;
  for (const { frame } of items) {
    const { y } = getCenter(frame);
    if (Math.abs(y - point.y) < Math.abs(nearestY - point.y)) nearestY = y;
  }
  return items.filter(({ frame }) => nearestY >= frame.y && nearestY < frame.y + frame.height);
}

/** Returns the index in `zone.items` at which a wrapper dropped at `point` is inserted. */
export function getInsertionIndex(zone: PartDropZone, point: Point): number {
  const line = getNearestLine(zone, point);
  const lineStartIndex = line[0] ? zone.items.indexOf(line[0]) : 0;
  return lineStartIndex + line.filter(({ frame }) => getCenter(frame).x < point.x).length;
}

/** Maps the id of each item that makes room at `point` to its direction: -1 left, 1 right. */
export function getShiftDirections(zone: PartDropZone, point: Point): Record<string, number> {
  'worklet';
  const directions: Record<string, number> = {};
  for (const { id, frame } of getNearestLine(zone, point)) {
    directions[id] = getCenter(frame).x < point.x ? -1 : 1;
  }
  return directions;
}
