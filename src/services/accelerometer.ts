/** Acceleration in g, gravity included. Positive `x` means that the right edge is tilted down. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

export interface Accelerometer {
  /** Returns the function that unsubscribes `listener`. The sensor runs only while subscribed. */
  subscribe(listener: (acceleration: Acceleration) => void): () => void;
}
