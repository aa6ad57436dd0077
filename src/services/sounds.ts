export type SoundName = 'crinkle' | 'rustle' | 'shake';

export interface Sounds {
  /** Never throws, respects the silent switch and mixes with other apps' audio. */
  playSound(name: SoundName): void;
}
