import type { ColorSchemeSetting } from '@schemas/settings';
import type { SystemAppearance } from '@services/systemAppearance';

export interface FakeSystemAppearance extends SystemAppearance {
  colorScheme: ColorSchemeSetting;
  backgroundColor: string | null;
}

export function createFakeSystemAppearance(): FakeSystemAppearance {
  const systemAppearance: FakeSystemAppearance = {
    colorScheme: 'system',
    backgroundColor: null,
    setColorScheme(colorScheme) {
      systemAppearance.colorScheme = colorScheme;
    },
    async setBackgroundColor(color) {
      systemAppearance.backgroundColor = color;
    },
  };
  return systemAppearance;
}
