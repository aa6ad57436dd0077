import type { SystemSettings } from '@services/systemSettings';

export interface FakeSystemSettings extends SystemSettings {
  openCount: number;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const systemSettings: FakeSystemSettings = {
    openCount: 0,
    async openAppSettings() {
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
}
