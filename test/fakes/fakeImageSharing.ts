import type { ImageShareRequest, ImageSharing } from '@services/imageSharing';

export interface FakeImageSharing extends ImageSharing {
  shouldFail: boolean;
  shareRequests: ImageShareRequest[];
  /** The PNG that is on disk: the last one shared, until it is deleted. */
  storedFileName: string | null;
}

export function createFakeImageSharing(): FakeImageSharing {
  const imageSharing: FakeImageSharing = {
    shouldFail: false,
    shareRequests: [],
    storedFileName: null,
    async shareViewAsImage(request) {
      if (request.viewRef.current === null) {
        throw new Error(`viewRef of ${request.fileName} must refer to a mounted view`);
      }
      if (imageSharing.shouldFail) {
        throw new Error(`Simulated failure to share ${request.fileName}`);
      }
      imageSharing.shareRequests.push(request);
      imageSharing.storedFileName = request.fileName;
    },
    async deleteSharedImages() {
      imageSharing.storedFileName = null;
    },
  };
  return imageSharing;
}
