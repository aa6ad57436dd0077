export async function measureMilliseconds(operation: () => unknown): Promise<number> {
  const startTime = performance.now();
  await operation();
  return performance.now() - startTime;
}

export function getMedian(values: readonly number[]): number {
  const median = [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
  if (median === undefined) throw new RangeError('values must not be empty');
  return median;
}

/** The durations in milliseconds of one run of each operation. */
export type Sample<Name extends string> = Record<Name, number>;

export interface Timing {
  app: number;
  baseline: number;
}

/** Alternates the two sides, so that a change of machine load affects both. Returns medians. */
export async function compareSamples<AppName extends string, BaselineName extends string>(
  sampleCount: number,
  sampleApp: () => Promise<Sample<AppName>>,
  sampleBaseline: () => Promise<Sample<BaselineName>>
): Promise<(appName: AppName, baselineName: BaselineName) => Timing> {
  const appSamples: Sample<AppName>[] = [];
  const baselineSamples: Sample<BaselineName>[] = [];
  for (let index = 0; index < sampleCount; index += 1) {
    appSamples.push(await sampleApp());
    baselineSamples.push(await sampleBaseline());
  }
  return (appName, baselineName) => ({
    app: getMedian(appSamples.map(sample => sample[appName])),
    baseline: getMedian(baselineSamples.map(sample => sample[baselineName])),
  });
}

export async function measureMean<Input>(
  inputs: readonly Input[],
  operation: (input: Input) => unknown
): Promise<number> {
  const total = await measureMilliseconds(async () => {
    for (const input of inputs) await operation(input);
  });
  return total / inputs.length;
}
