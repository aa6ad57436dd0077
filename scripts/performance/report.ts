import type { Timing } from './timing';

const BYTES_PER_KILOBYTE = 1000;

export interface ReportRow {
  measure: string;
  app: string;
  baseline: string;
  result: string;
  target: string;
  isMet: boolean;
}

function formatMilliseconds(milliseconds: number): string {
  return `${Number(milliseconds.toPrecision(3))} ms`;
}

function formatKilobytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_KILOBYTE).toFixed(1)} KB`;
}

function formatTiming({ app, baseline }: Timing): Pick<ReportRow, 'app' | 'baseline'> {
  return { app: formatMilliseconds(app), baseline: formatMilliseconds(baseline) };
}

export function checkSpeedup(measure: string, timing: Timing, minSpeedup: number): ReportRow {
  const speedup = timing.baseline / timing.app;
  return {
    measure,
    ...formatTiming(timing),
    result: `${speedup.toFixed(1)}× faster`,
    target: `≥ ${minSpeedup}× faster`,
    isMet: speedup >= minSpeedup,
  };
}

export function checkDurationRatio(measure: string, timing: Timing, maxRatio: number): ReportRow {
  const ratio = timing.app / timing.baseline;
  return {
    measure,
    ...formatTiming(timing),
    result: `${ratio.toFixed(2)}× as long`,
    target: `≤ ${maxRatio}× as long`,
    isMet: ratio <= maxRatio,
  };
}

export function checkSize(
  measure: string,
  appBytes: number,
  baselineBytes: number,
  maxKilobytes: number
): ReportRow {
  return {
    measure,
    app: formatKilobytes(appBytes),
    baseline: formatKilobytes(baselineBytes),
    result: formatKilobytes(appBytes),
    target: `≤ ${maxKilobytes} KB`,
    isMet: appBytes <= maxKilobytes * BYTES_PER_KILOBYTE,
  };
}

export function formatMarkdownTable(rows: readonly ReportRow[]): string {
  const header = ['Measure', 'Crinkle', 'Baseline', 'Result', 'Target', 'Met'];
  const body = rows.map(({ measure, app, baseline, result, target, isMet }) => [
    measure,
    app,
    baseline,
    result,
    target,
    isMet ? 'yes' : 'NO',
  ]);
  const widths = header.map((title, column) =>
    Math.max(title.length, ...body.map(cells => cells[column]?.length ?? 0))
  );
  return [header, widths.map(width => '-'.repeat(width)), ...body]
    .map(
      cells => `| ${cells.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join(' | ')} |`
    )
    .join('\n');
}
