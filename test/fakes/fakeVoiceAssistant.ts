import type { VoiceActions, VoiceAssistant } from '@services/voiceAssistant';

export interface FakeVoiceAssistant extends VoiceAssistant {
  /** A request made before the app connects is delivered when it does, as on a cold start. */
  requestLayWrapper(): void;
  requestWeekCount(): ReturnType<VoiceActions['wrappersThisWeek']>;
}

export function createFakeVoiceAssistant(): FakeVoiceAssistant {
  let connectedActions: VoiceActions | null = null;
  let hasPendingRequest = false;
  return {
    connect(actions) {
      connectedActions = actions;
      if (hasPendingRequest) {
        hasPendingRequest = false;
        actions.layWrapper();
      }
      return () => {
        connectedActions = null;
      };
    },
    requestLayWrapper() {
      hasPendingRequest = connectedActions === null;
      connectedActions?.layWrapper();
    },
    requestWeekCount() {
      if (connectedActions === null) {
        throw new Error('requestWeekCount was called before VoiceAssistant.connect');
      }
      return connectedActions.wrappersThisWeek();
    },
  };
}
