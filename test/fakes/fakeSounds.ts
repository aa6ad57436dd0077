import type { SoundName, Sounds } from '@services/sounds';

export interface FakeSounds extends Sounds {
  playedSounds: SoundName[];
}

export function createFakeSounds(): FakeSounds {
  const sounds: FakeSounds = {
    playedSounds: [],
    playSound(name) {
      sounds.playedSounds.push(name);
    },
  };
  return sounds;
}
