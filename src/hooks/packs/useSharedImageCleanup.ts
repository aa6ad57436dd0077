import { useEffect } from 'react';

import { useServices } from '@hooks/useServices';

/** Deletes the PNG that the last share left for the receiving app to read. */
export function useSharedImageCleanup(): void {
  const { imageSharing } = useServices();

  useEffect(() => {
    // After a failure, the next share or launch deletes the file.
    imageSharing.deleteSharedImages().catch(() => {});
  }, [imageSharing]);
}
