import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, IOSConfig } from 'expo/config-plugins';

const FILE_NAME = 'CrinkleAppIntents.swift';

/** Xcode extracts Siri phrases from the app target only, so the intents cannot be in the pod. */
const withAppIntents: ConfigPlugin = config =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: FILE_NAME,
    contents: readFileSync(path.join(__dirname, 'ios', FILE_NAME), 'utf8'),
    overwrite: true,
  });

export default withAppIntents;
