import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function SectionLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText role='heading' variant='labelMedium' color='onSurfaceVariant'>
      {text}
    </AppText>
  );
}
