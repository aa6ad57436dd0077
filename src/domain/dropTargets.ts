import type { DayPart } from '@schemas/calendar';

/** The gap that opens for the dragged wrapper. */
const GAP_WIDTH = 44;
/** On a full line, the items on each side of the gap move this far into the row's padding. */
const FULL_LINE_SHIFT = 14;

export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

interface DropZoneItem {
  id: string;
  frame: Frame;
}

export interface PartDropZone {
  kind: 'part';
  part: DayPart;
  frame: Frame;
  /** The part's wrappers in display order, without the dragged one. */
  items: DropZoneItem[];
  /** The dragged wrapper's index in the part, or -1 if it comes from another part. */
  sourceIndex: number;
}

/** A day that accepts no wrapper. */
export interface DayDropZone {
  kind: 'readOnlyDay' | 'futureDay';
  frame: Frame;
}

export type DropZone = PartDropZone | DayDropZone;

/** The screen as measured at the start of a drag. */
export interface DragGeometry {
  /** The centre of the dragged wrapper. */
  origin: Point;
  viewport: Frame;
  startScrollOffset: number;
  zones: DropZone[];
}

export function getCenter({ x, y, width, height }: Frame): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the dragged wrapper's centre, kept inside the viewport and corrected for scrolling. */
export function getDropPoint(
  { origin, viewport, startScrollOffset }: DragGeometry,
  translation: Point,
  scrollOffset: number
): Point {
  'worklet';
  const viewportBottom = viewport.y + viewport.height;
  const visibleY = Math.min(Math.max(origin.y + translation.y, viewport.y), viewportBottom);
  return { x: origin.x + translation.x, y: visibleY + scrollOffset - startScrollOffset };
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
function getNearestLine({ items }: PartDropZone, point: Point): DropZoneItem[] {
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
  'worklet';
  const line = getNearestLine(zone, point);
  const lineStartIndex = line[0] ? zone.items.indexOf(line[0]) : 0;
  return lineStartIndex + line.filter(({ frame }) => getCenter(frame).x < point.x).length;
}

/** Maps the id of each item that makes room at `point` to its horizontal shift. */
export function getItemShifts(zone: PartDropZone, point: Point): Record<string, number> {
  'worklet';
  const line = getNearestLine(zone, point);
  const lastFrame = line.at(-1)?.frame;
  if (!lastFrame || getInsertionIndex(zone, point) === zone.sourceIndex) return {};

  const freeWidth = zone.frame.x + zone.frame.width - (lastFrame.x + lastFrame.width);
  const isLineFull = freeWidth < GAP_WIDTH;
  const shifts: Record<string, number> = {};
  for (const { id, frame } of line) {
    if (getCenter(frame).x >= point.x) shifts[id] = isLineFull ? FULL_LINE_SHIFT : GAP_WIDTH;
    else if (isLineFull) shifts[id] = -FULL_LINE_SHIFT;
  }
  return shifts;
}
