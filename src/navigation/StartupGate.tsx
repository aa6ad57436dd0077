import type { ReactElement } from 'react';

import { ModalHost } from '@components/templates/ModalHost';
import { useStartup } from '@hooks/startup/useStartup';
import { RecoveryScreen } from '@screens/RecoveryScreen';

import { LoadedJournal } from './LoadedJournal';

/** Draws nothing, under the splash screen, until the fonts and the stored theme have loaded. */
export function StartupGate(): ReactElement | null {
  const status = useStartup();

  if (status === 'loading') {
    return null;
  }
  if (status === 'ready') {
    return <LoadedJournal />;
  }
  return (
    <ModalHost>
      <RecoveryScreen cause={status} />
    </ModalHost>
  );
}
