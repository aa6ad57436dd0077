import { captureRef } from 'react-native-view-shot';

import type { ImageSharing } from '@services/imageSharing';

import { useDebugState } from '../debug/debugState';

/** Captures the real PNG and shows it in `ShareSheet`. A share resolves when the sheet closes. */
export function createBrowserImageSharing(): ImageSharing {
  return {
    async shareViewAsImage({ viewRef, fileName, pixelWidth, pixelHeight }) {
      const dataUri = await captureRef(viewRef, {
        format: 'png',
        result: 'data-uri',
        width: pixelWidth,
        height: pixelHeight,
      });
      await new Promise<void>(close => {
        useDebugState.setState({ sharedImage: { fileName, dataUri }, shareSheet: { close } });
      });
      useDebugState.setState({ shareSheet: null });
    },
    async deleteSharedImages() {
      useDebugState.setState({ sharedImage: null });
    },
  };
}
