import type { Services } from './services';

/** Returns `services` with a call to `onOpen` before each share sheet and each file picker. */
export function observeSystemSheets(services: Services, onOpen: () => void): Services {
  const { documents, imageSharing } = services;
  return {
    ...services,
    documents: {
      ...documents,
      pickFile() {
        onOpen();
        return documents.pickFile();
      },
      pickDirectory() {
        onOpen();
        return documents.pickDirectory();
      },
    },
    imageSharing: {
      ...imageSharing,
      shareViewAsImage(request) {
        onOpen();
        return imageSharing.shareViewAsImage(request);
      },
    },
  };
}
