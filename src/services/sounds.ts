export type SoundName = 'crinkle' | 'rustle' | 'rattle';

export interface Sounds {
  /** Never throws, respects the silent switch and mixes with other apps' audio. */
  playSound(name: SoundName): void;
}
