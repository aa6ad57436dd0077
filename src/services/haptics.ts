export type HapticType = 'selection' | 'light' | 'medium' | 'success' | 'warning';

export interface Haptics {
  /** Never throws: a device without a vibration motor does nothing. */
  playHaptic(type: HapticType): void;
}
