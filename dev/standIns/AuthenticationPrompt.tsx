import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useDebugState } from '../debug/debugState';
import { DebugButton } from '../debugPanel/DebugButton';
import { debugStyles } from '../debugPanel/debugStyles';
import { SystemSheet } from './SystemSheet';

export function AuthenticationPrompt(): ReactElement | null {
  const prompt = useDebugState(state => state.authenticationPrompt);
  if (!prompt) {
    return null;
  }
  return (
    <SystemSheet title='Authentication prompt' onClose={() => prompt.respond('cancelled')}>
      <Text style={debugStyles.text}>{prompt.message}</Text>
      <DebugButton label='Pass authentication' onPress={() => prompt.respond('success')} />
      <DebugButton label='Fail authentication' onPress={() => prompt.respond('failed')} />
      <DebugButton label='Cancel authentication' onPress={() => prompt.respond('cancelled')} />
    </SystemSheet>
  );
}
