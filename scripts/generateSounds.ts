// Synthesizes src/assets/sounds/*.wav. The random source is seeded, so every run writes the same bytes.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { SoundName } from '@services/sounds';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/sounds');
const SAMPLE_RATE = 44_100;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTE_COUNT = 44;
const MAX_SAMPLE_VALUE = 32_767;
const FADE_SECONDS = 0.02;

type Range = readonly [min: number, max: number];

/** A sound is a scatter of grains. A grain is a decaying noise burst through a resonator. */
interface SoundParameters {
  seed: number;
  durationSeconds: number;
  grainCount: number;
  /** The grains cluster into this many evenly spaced groups. */
  groupCount: number;
  decaySeconds: Range;
  frequencyHertz: Range;
  /** A narrow band rings like a hard sweet, and a wide band hisses like paper. */
  bandwidthHertz: number;
  peakAmplitude: number;
}

const SOUNDS: Record<SoundName, SoundParameters> = {
  crinkle: {
    seed: 11,
    durationSeconds: 0.32,
    grainCount: 46,
    groupCount: 2,
    decaySeconds: [0.0006, 0.003],
    frequencyHertz: [1800, 5600],
    bandwidthHertz: 1600,
    peakAmplitude: 0.32,
  },
  rustle: {
    seed: 23,
    durationSeconds: 0.45,
    grainCount: 260,
    groupCount: 1,
    decaySeconds: [0.004, 0.016],
    frequencyHertz: [900, 3600],
    bandwidthHertz: 1400,
    peakAmplitude: 0.2,
  },
  shake: {
    seed: 37,
    durationSeconds: 0.62,
    grainCount: 44,
    groupCount: 4,
    decaySeconds: [0.0004, 0.001],
    frequencyHertz: [1300, 3400],
    bandwidthHertz: 70,
    peakAmplitude: 0.34,
  },
};

/** The Park-Miller generator. Returns values in the open interval (0, 1). */
function createRandomSource(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function interpolate([min, max]: Range, fraction: number): number {
  return min + (max - min) * fraction;
}

function synthesizeGrain(sound: SoundParameters, getRandom: () => number): number[] {
  const decaySeconds = interpolate(sound.decaySeconds, getRandom());
  const angle = (2 * Math.PI * interpolate(sound.frequencyHertz, getRandom())) / SAMPLE_RATE;
  const poleRadius = Math.exp((-Math.PI * sound.bandwidthHertz) / SAMPLE_RATE);
  const gain = Math.sin(angle) * interpolate([0.15, 1], getRandom() ** 2);
  const lengthSeconds = 6 * decaySeconds + 2 / sound.bandwidthHertz;

  const samples: number[] = [];
  for (let index = 0; index < lengthSeconds * SAMPLE_RATE; index += 1) {
    const noise = (2 * getRandom() - 1) * Math.exp(-index / SAMPLE_RATE / decaySeconds);
    const feedback =
      2 * poleRadius * Math.cos(angle) * (samples[index - 1] ?? 0) -
      poleRadius ** 2 * (samples[index - 2] ?? 0);
    samples.push(gain * noise + feedback);
  }
  return samples;
}

function synthesizeSound(sound: SoundParameters): number[] {
  const getRandom = createRandomSource(sound.seed);
  const sampleCount = Math.round(sound.durationSeconds * SAMPLE_RATE);
  const samples = new Array<number>(sampleCount).fill(0);

  for (let grainIndex = 0; grainIndex < sound.grainCount; grainIndex += 1) {
    const groupIndex = grainIndex % sound.groupCount;
    // The mean of two uniform values makes each group swell and fade.
    const position = (groupIndex + (getRandom() + getRandom()) / 2) / sound.groupCount;
    const startIndex = Math.floor(0.88 * position * sampleCount);
    synthesizeGrain(sound, getRandom)
      .slice(0, sampleCount - startIndex)
      .forEach((value, offset) => {
        const index = startIndex + offset;
        samples[index] = (samples[index] ?? 0) + value * (1 - position / 2);
      });
  }

  const scale = sound.peakAmplitude / Math.max(...samples.map(Math.abs));
  return samples.map(
    (value, index) =>
      value * scale * Math.min(1, (sampleCount - 1 - index) / (FADE_SECONDS * SAMPLE_RATE))
  );
}

/** Encodes `samples`, each from -1 to 1, as 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(WAV_HEADER_BYTE_COUNT + dataByteCount);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Format chunk size
  buffer.writeUInt16LE(1, 20); // PCM
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE, 24);
  buffer.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataByteCount, 40);
  samples.forEach((value, index) =>
    buffer.writeInt16LE(
      Math.round(value * MAX_SAMPLE_VALUE),
      WAV_HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE
    )
  );
  return buffer;
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(synthesizeSound(sound)));
}
