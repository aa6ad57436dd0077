// Checks the output of `npm run export:production` in dist/.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findBundleProblems, MAX_ANDROID_BYTE_COUNT } from './findBundleProblems';

const EXPORT_DIRECTORY = path.join(__dirname, '../dist');
const PLATFORMS = ['android', 'ios'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = metadataSchema.parse(readExportedJson('metadata.json'));

for (const platform of PLATFORMS) {
  const fileName = fileMetadata[platform].bundle;
  const byteCount = statSync(path.join(EXPORT_DIRECTORY, fileName)).size;
  const { sources } = sourceMapSchema.parse(readExportedJson(`${fileName}.map`));
  const limit = platform === 'android' ? ` (limit ${MAX_ANDROID_BYTE_COUNT})` : '';
  console.log(`${platform}: ${byteCount} bytes${limit}, ${sources.length} modules`);

  for (const problem of findBundleProblems({ platform, fileName, byteCount, sources })) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
