import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import crinkle from '@assets/sounds/crinkle.wav';
import rustle from '@assets/sounds/rustle.wav';
import shake from '@assets/sounds/shake.wav';

import type { SoundName, Sounds } from '../sounds';

const SOURCES: Record<SoundName, number> = { crinkle, shake, rustle };

export function createDeviceSounds(): Sounds {
  const players: Partial<Record<SoundName, AudioPlayer>> = {};

  async function playFromStart(name: SoundName): Promise<void> {
    // The default mode would stop other apps' audio, so nothing plays unless this call succeeds.
    await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
    const player = (players[name] ??= createAudioPlayer(SOURCES[name]));
    await player.seekTo(0);
    player.play();
  }

  return {
    playSound(name) {
      playFromStart(name).catch(() => {
        // Feedback is optional, so an unavailable audio session is not an error.
      });
    },
  };
}
