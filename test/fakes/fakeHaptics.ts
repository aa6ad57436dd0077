import type { Haptics, HapticType } from '@services/haptics';

export interface FakeHaptics extends Haptics {
  playedHaptics: HapticType[];
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    playedHaptics: [],
    playHaptic(type) {
      haptics.playedHaptics.push(type);
    },
  };
  return haptics;
}
