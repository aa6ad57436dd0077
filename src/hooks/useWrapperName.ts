import { useTranslation } from 'react-i18next';

import type { Wrapper } from '@schemas/wrapper';

/** For example "Cherry lolly". */
export function useWrapperName({ shape, flavour }: Pick<Wrapper, 'shape' | 'flavour'>): string {
  const { t } = useTranslation();
  return t('common.wrapperName', {
    flavour: t(`common.flavour.${flavour}`),
    shape: t(`common.shape.${shape}`),
  });
}
