import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageShareRequest, ImageSharing } from '../imageSharing';
import { deleteCacheDirectory, replaceCachedFile } from './cacheDirectory';

const CACHE_DIRECTORY_NAME = 'shared-images';

/** view-shot takes points and returns a path on iOS; it takes pixels and returns a URI on Android. */
async function captureView(request: ImageShareRequest): Promise<File> {
  const isIos = Platform.OS === 'ios';
  const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
  const location = await captureRef(request.viewRef, {
    format: 'png',
    result: 'tmpfile',
    width: request.pixelWidth / pixelsPerUnit,
    height: request.pixelHeight / pixelsPerUnit,
  });
  return new File(isIos ? `file://${location}` : location);
}

/** The PNG outlives the call, because the receiving app may read it after the sheet closes. */
async function captureAndShare(request: ImageShareRequest): Promise<void> {
  const capture = await captureView(request);
  const image = await replaceCachedFile(CACHE_DIRECTORY_NAME, request.fileName, capture);
  await shareAsync(image.uri, { mimeType: 'image/png', UTI: 'public.png' });
}

export function createDeviceImageSharing(): ImageSharing {
  let pendingShare: Promise<void> | null = null;

  return {
    shareViewAsImage(request) {
      // A concurrent share would delete the PNG of the open sheet, and expo-sharing rejects it.
      pendingShare ??= captureAndShare(request).finally(() => {
        pendingShare = null;
      });
      return pendingShare;
    },
    deleteSharedImages: async () => deleteCacheDirectory(CACHE_DIRECTORY_NAME),
  };
}
