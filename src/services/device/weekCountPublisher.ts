import { requireVoiceAndWatchModule } from '@modules/voice-and-watch';

import type { WeekCountPublisher } from '../weekCountPublisher';

export function createDeviceWeekCountPublisher(): WeekCountPublisher {
  return {
    publishSnapshot: async snapshot =>
      requireVoiceAndWatchModule().publishSnapshot(JSON.stringify(snapshot)),
    deleteSnapshot: async () => requireVoiceAndWatchModule().deleteSnapshot(),
  };
}
