import { useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewInstance } from 'react-native';

import { useAsyncAction } from '@hooks/useAsyncAction';
import { useServices } from '@hooks/useServices';
import { useToast } from '@hooks/useToast';
import type { Day } from '@schemas/calendar';

export const PACK_IMAGE_SIZE = { pixelWidth: 1080, pixelHeight: 1440 };

interface PackSharing {
  /** For the view that becomes the image. */
  viewRef: RefObject<ViewInstance | null>;
  shareImage: () => void;
}

export function usePackSharing(weekStart: Day): PackSharing {
  const { t } = useTranslation();
  const { imageSharing } = useServices();
  const { showToast, hideToast } = useToast();
  const viewRef = useRef<ViewInstance>(null);
  const fileName = t('packDetail.imageFileName', { day: weekStart });

  const { runAction: shareImage } = useAsyncAction(() => {
    hideToast();
    return imageSharing
      .shareViewAsImage({ viewRef, fileName, ...PACK_IMAGE_SIZE })
      .catch(() => showToast({ message: t('packDetail.shareFailed') }));
  });

  return { viewRef, shareImage };
}
