import { useState } from 'react';
import type { ViewInstance } from 'react-native';

import type { Frame } from '@domain/dropTargets';
import type { DayRange } from '@schemas/calendar';

/** The key of the view that all frames are relative to. */
export const SCREEN_KEY = 'screen';
/** The key of the visible area of the scroll view. */
export const VIEWPORT_KEY = 'viewport';

/** Returns the key of the section of `range`, with its heading. */
export function getSectionKey({ startDay }: DayRange): string {
  return `section-${startDay}`;
}

/** Measures views by key: a wrapper id, a part of today, a day, or one of the keys above. */
export interface ViewFrames {
  /** Call it from the view's `ref`. */
  registerView: (key: string, view: ViewInstance | null) => void;
  /** Returns undefined if no view has the key. */
  measureFrame: (key: string) => Frame | undefined;
}

function createViewFrames(): ViewFrames {
  const viewsByKey = new Map<string, ViewInstance>();
  return {
    registerView(key, view) {
      if (view) {
        viewsByKey.set(key, view);
      } else {
        viewsByKey.delete(key);
      }
    },
    measureFrame(key) {
      const rect = viewsByKey.get(key)?.getBoundingClientRect();
      const screenRect = viewsByKey.get(SCREEN_KEY)?.getBoundingClientRect();
      if (!rect || !screenRect) {
        return undefined;
      }
      const { x, y, width, height } = rect;
      return { x: x - screenRect.x, y: y - screenRect.y, width, height };
    },
  };
}

export function useViewFrames(): ViewFrames {
  const [viewFrames] = useState(createViewFrames);
  return viewFrames;
}
