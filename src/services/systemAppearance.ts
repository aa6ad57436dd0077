import type { ColorSchemeSetting } from '@schemas/settings';

/** The parts of the screen that the operating system draws: keyboard, navigation bar, root view. */
export interface SystemAppearance {
  setColorScheme(colorScheme: ColorSchemeSetting): void;
  setBackgroundColor(color: string): Promise<void>;
}
