import type { Acceleration, Accelerometer } from '@services/accelerometer';

import { createEmitter, type Emitter } from './createEmitter';

export type FakeAccelerometer = Accelerometer & Emitter<Acceleration>;

export function createFakeAccelerometer(): FakeAccelerometer {
  return createEmitter<Acceleration>();
}
