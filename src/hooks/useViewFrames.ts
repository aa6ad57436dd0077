import { useState } from 'react';
import type { ViewInstance } from 'react-native';

import type { Frame } from '@domain/dropTargets';

/** The key of the visible area of the scroll view. */
export const VIEWPORT_KEY = 'viewport';

/** Measures views by key: a wrapper id, a part of today, a day, or `VIEWPORT_KEY`. */
export interface ViewFrames {
  /** Call it from the view's `ref`. */
  registerView: (key: string, view: ViewInstance | null) => void;
  /** Returns the frame relative to the window, or undefined if no view has the key. */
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
      // A worklet can receive a plain object, but not a DOMRect.
      return rect && { x: rect.x, y: rect.y, width: rect.width, height: rect.height };
    },
  };
}

export function useViewFrames(): ViewFrames {
  const [viewFrames] = useState(createViewFrames);
  return viewFrames;
}
