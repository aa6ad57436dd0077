import type { DaySummary } from '@domain/weekSummary';
import type { Wrapper } from '@schemas/wrapper';

/** Lengths are in the units of a square grid of this size. Points are relative to its centre. */
export const CHART_GRID_SIZE = 360;
export const WRAPPER_RING_RADIUS = 83;

/** Limits the drawing only. The labels give the full counts. */
const MAX_DRAWN_WRAPPER_COUNT = 49;
const MIN_WRAPPER_SIZE = 35;
const MAX_WRAPPER_SIZE = 66;

export interface Point {
  x: number;
  y: number;
}

export interface WrapperPlacement extends Point {
  wrapper: Wrapper;
  size: number;
}

interface SquareFrame {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
}

/** `turns` is the fraction of a full circle, clockwise from the top. */
export function getPolarPoint(turns: number, radius: number): Point {
  const angle = 2 * Math.PI * turns;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** The style of a square around `center`, in a chart of `scale` dp per grid unit. */
export function getSquareFrame(center: Point, size: number, scale: number): SquareFrame {
  const offset = (CHART_GRID_SIZE - size) / 2;
  return {
    position: 'absolute',
    left: (offset + center.x) * scale,
    top: (offset + center.y) * scale,
    width: size * scale,
    height: size * scale,
  };
}

/** Spreads each day's wrappers over its sector. Denser ones shrink and alternate between two rings. */
export function getWrapperPlacements(days: readonly DaySummary[]): WrapperPlacement[] {
  const maxCountPerDay = Math.floor(MAX_DRAWN_WRAPPER_COUNT / days.length);
  // A single day has no neighbouring sector to keep clear of.
  const sectorFill = days.length > 1 ? 0.85 : 1;

  return days.flatMap((day, dayIndex) => {
    const wrappers = day.wrappers.slice(0, maxCountPerDay);
    const spacing = (2 * Math.PI * WRAPPER_RING_RADIUS) / (days.length * wrappers.length);
    const size = Math.min(MIN_WRAPPER_SIZE + 0.55 * spacing, MAX_WRAPPER_SIZE);
    const ringOffset = 0.75 * (MAX_WRAPPER_SIZE - size);

    return wrappers.map((wrapper, index) => {
      const sectorOffset = sectorFill * ((index + 0.5) / wrappers.length - 0.5);
      const radius = WRAPPER_RING_RADIUS + (index % 2 === 0 ? ringOffset : -ringOffset);
      return { wrapper, size, ...getPolarPoint((dayIndex + sectorOffset) / days.length, radius) };
    });
  });
}
