import { Linking } from 'react-native';

import { findVoiceAndWatchModule } from '@modules/voice-and-watch';

import type { VoiceAssistant } from '../voiceAssistant';

const LAY_WRAPPER_URL_PATTERN = /^crinkle:\/\/lay\/?(?:[?#]|$)/i;

/**
 * Routes `crinkle://lay` and Siri's request to `layWrapper`. The system asks for the week's count
 * while JavaScript is not running, so native code answers that from the published snapshot.
 */
export function createDeviceVoiceAssistant(): VoiceAssistant {
  let isInitialUrlHandled = false;

  return {
    connect(actions) {
      let isConnected = true;

      function handleUrl(url: string | null | undefined): void {
        if (url && LAY_WRAPPER_URL_PATTERN.test(url)) {
          actions.layWrapper();
        }
      }

      void Linking.getInitialURL().then(url => {
        if (isConnected && !isInitialUrlHandled) {
          isInitialUrlHandled = true;
          handleUrl(url);
        }
      });
      const urlSubscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      const siriSubscription = findVoiceAndWatchModule()?.addListener('onLayWrapperRequest', () =>
        actions.layWrapper()
      );

      return () => {
        isConnected = false;
        urlSubscription.remove();
        siriSubscription?.remove();
      };
    },
  };
}
