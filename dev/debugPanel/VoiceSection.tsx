import { type ReactElement, useState } from 'react';

import type { DebugController } from '../debug/createDebugController';
import { DebugButton } from './DebugButton';
import { DebugSection } from './DebugSection';

export function VoiceSection({ controller }: { controller: DebugController }): ReactElement {
  const [spokenLine, setSpokenLine] = useState<string>();
  return (
    <DebugSection title='Voice actions' status={spokenLine}>
      <DebugButton label='Say “Lay a wrapper”' onPress={controller.requestLayWrapper} />
      <DebugButton
        label='Say “Wrappers this week”'
        onPress={() => setSpokenLine(controller.requestWeekCount().spokenLine)}
      />
    </DebugSection>
  );
}
