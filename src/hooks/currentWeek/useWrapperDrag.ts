import { useRef, useState } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import {
  findDropZone,
  getCenter,
  getDropPoint,
  getInsertionIndex,
  getItemShifts,
  type DragGeometry,
  type DropZone,
  type Point,
} from '@domain/dropTargets';
import { listSectionDays, type SectionDay, type WeekSections } from '@domain/weekSections';
import { DAY_PARTS, type DayPart } from '@schemas/calendar';
import type { Wrapper } from '@schemas/wrapper';

import { VIEWPORT_KEY, type ViewFrames } from './useViewFrames';
import { useWrapperActions } from './useWrapperActions';

export interface DragSource {
  wrapper: Wrapper;
  sectionDay: SectionDay;
  size: number;
}

export interface ActiveDrag extends DragSource {
  /** Differs between two drags of the same wrapper. */
  id: number;
  /** It has no zones unless the wrapper is dated today. */
  geometry: DragGeometry;
  /** The pointer is up and the move, if any, is saved. */
  isReleased: boolean;
}

interface DropPreview {
  part: DayPart;
  itemShifts: Record<string, number>;
}

export interface WrapperDrag {
  activeDrag: ActiveDrag | null;
  /** The distance that the pointer has moved. */
  translation: SharedValue<Point>;
  /** The id of the wrapper under the pointer. A second pointer starts no drag while it is set. */
  heldWrapperId: SharedValue<string | null>;
  dropPreview: DerivedValue<DropPreview | null>;
  startDrag: (source: DragSource) => void;
  releaseDrag: (endTranslation: Point, isCanceled: boolean) => void;
  /** Ends the drag of a wrapper that unmounts under the pointer, as today's do at midnight. */
  abortDrag: (wrapperId: string) => void;
  clearDrag: (drag: ActiveDrag) => void;
}

function measureDropZones(
  { measureFrame }: ViewFrames,
  sections: WeekSections,
  { wrapper, sectionDay }: DragSource
): DropZone[] {
  const partZones = DAY_PARTS.flatMap((part): DropZone[] => {
    const frame = measureFrame(part);
    const partWrappers = sectionDay.wrappers.filter(item => item.part === part);
    const sourceIndex = partWrappers.findIndex(({ id }) => id === wrapper.id);
    const items = partWrappers
      .filter(({ id }) => id !== wrapper.id)
      .flatMap(({ id }) => {
        const itemFrame = measureFrame(id);
        return itemFrame ? [{ id, frame: itemFrame }] : [];
      });
    return frame ? [{ kind: 'part', part, frame, items, sourceIndex }] : [];
  });
  const dayZones = listSectionDays(sections).flatMap(({ day, isFuture }): DropZone[] => {
    const frame = measureFrame(day);
    return frame ? [{ kind: isFuture ? 'futureDay' : 'readOnlyDay', frame }] : [];
  });
  return [...partZones, ...dayZones];
}

/** Holds the one drag of the screen. React renders at its start, its release and its end only. */
export function useWrapperDrag(
  sections: WeekSections,
  viewFrames: ViewFrames,
  scrollOffset: SharedValue<number>
): WrapperDrag {
  const { moveWrapper, rejectMove } = useWrapperActions();
  const [activeDrag, setActiveDrag] = useState<ActiveDrag | null>(null);
  // A quick flick ends before React has rendered its start, so the handlers read this ref.
  const heldDragRef = useRef<ActiveDrag | null>(null);
  const dragCountRef = useRef(0);
  const translation = useSharedValue<Point>({ x: 0, y: 0 });
  const heldWrapperId = useSharedValue<string | null>(null);

  const heldGeometry = activeDrag?.isReleased ? undefined : activeDrag?.geometry;
  const dropPreview = useDerivedValue(() => {
    if (!heldGeometry) {
      return null;
    }
    const point = getDropPoint(heldGeometry, translation.get(), scrollOffset.get());
    const zone = findDropZone(heldGeometry.zones, point);
    return zone?.kind === 'part'
      ? { part: zone.part, itemShifts: getItemShifts(zone, point) }
      : null;
  });

  function startDrag(source: DragSource): void {
    const frame = viewFrames.measureFrame(source.wrapper.id);
    const viewport = viewFrames.measureFrame(VIEWPORT_KEY);
    if (!frame || !viewport) {
      return;
    }
    dragCountRef.current += 1;
    heldDragRef.current = {
      ...source,
      id: dragCountRef.current,
      geometry: {
        origin: getCenter(frame),
        viewport,
        startScrollOffset: scrollOffset.get(),
        zones: source.sectionDay.isToday ? measureDropZones(viewFrames, sections, source) : [],
      },
      isReleased: false,
    };
    setActiveDrag(heldDragRef.current);
  }

  async function dropWrapper(drag: ActiveDrag, endTranslation: Point): Promise<void> {
    const point = getDropPoint(drag.geometry, endTranslation, scrollOffset.get());
    const zone = findDropZone(drag.geometry.zones, point);
    if (!drag.sectionDay.isToday) {
      rejectMove(drag.sectionDay.isFuture ? 'futureDay' : 'readOnlyDay');
    } else if (zone?.kind === 'part') {
      await moveWrapper(drag.wrapper, { part: zone.part, index: getInsertionIndex(zone, point) });
    } else if (zone) {
      rejectMove(zone.kind);
    }
  }

  function markReleased(drag: ActiveDrag): void {
    setActiveDrag(current => (current === drag ? { ...drag, isReleased: true } : current));
  }

  function releaseDrag(endTranslation: Point, isCanceled: boolean): void {
    const drag = heldDragRef.current;
    heldDragRef.current = null;
    if (drag && isCanceled) {
      markReleased(drag);
    } else if (drag) {
      void dropWrapper(drag, endTranslation).then(() => markReleased(drag));
    }
  }

  function abortDrag(wrapperId: string): void {
    const drag = heldDragRef.current;
    if (drag?.wrapper.id === wrapperId) {
      heldDragRef.current = null;
      heldWrapperId.set(null);
      rejectMove('readOnlyDay');
      markReleased(drag);
    }
  }

  function clearDrag(drag: ActiveDrag): void {
    setActiveDrag(current => (current === drag ? null : current));
  }

  return {
    activeDrag,
    translation,
    heldWrapperId,
    dropPreview,
    startDrag,
    releaseDrag,
    abortDrag,
    clearDrag,
  };
}
