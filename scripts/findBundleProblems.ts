export const MAX_ANDROID_BYTE_COUNT = 6_500_000;

const APP_SOURCE = '/src/App.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

export interface Bundle {
  platform: 'android' | 'ios';
  fileName: string;
  byteCount: number;
  /** The source map's paths, which start with a slash at the project root. */
  sources: string[];
}

export function findBundleProblems({ platform, fileName, byteCount, sources }: Bundle): string[] {
  const problems = sources
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map(source => `${source} must not be in a production bundle`);

  // If the format of the paths changed, the pattern above would match nothing and pass.
  if (!sources.includes(APP_SOURCE)) {
    problems.push(`sources must include ${APP_SOURCE}`);
  }
  if (!fileName.endsWith('.hbc')) {
    problems.push(`the bundle must be Hermes bytecode (.hbc), received ${fileName}`);
  }
  if (platform === 'android' && byteCount >= MAX_ANDROID_BYTE_COUNT) {
    problems.push(`byteCount must be under ${MAX_ANDROID_BYTE_COUNT}, received ${byteCount}`);
  }
  return problems;
}
