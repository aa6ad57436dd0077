import type { RefObject } from 'react';
import type { ViewInstance } from 'react-native';

export interface ImageShareRequest {
  /** A mounted, opaque view with `collapsable={false}`. */
  viewRef: RefObject<ViewInstance | null>;
  /** Includes the `.png` extension. */
  fileName: string;
  pixelWidth: number;
  pixelHeight: number;
}

export interface ImageSharing {
  /** Deletes the previous PNG, captures the view as a PNG and opens the system share sheet. */
  shareViewAsImage(request: ImageShareRequest): Promise<void>;
  deleteSharedImages(): Promise<void>;
}
