import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

interface SourceFile {
  /** Relative to `android/app/src`. */
  relativePath: string;
  contents: string;
}

export const withAndroidSourceFile: ConfigPlugin<SourceFile> = (config, sourceFile) =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const { platformProjectRoot } = modConfig.modRequest;
      const filePath = path.join(platformProjectRoot, 'app/src', sourceFile.relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, sourceFile.contents);
      return modConfig;
    },
  ]);
