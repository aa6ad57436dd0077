import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, withPlugins } from 'expo/config-plugins';

const SHARED_FILE_NAME = 'WeekCountSnapshot.swift';

/** The watch target cannot link the module's pod, so it compiles a copy of the snapshot type. */
const withSharedSnapshotSource: ConfigPlugin = config =>
  withDangerousMod(config, [
    'ios',
    async modConfig => {
      const { projectRoot } = modConfig.modRequest;
      await copyFile(
        path.join(projectRoot, 'modules/voice-and-watch/ios', SHARED_FILE_NAME),
        path.join(projectRoot, 'targets/watch', SHARED_FILE_NAME)
      );
      return modConfig;
    },
  ]);

/** Adds targets/watch to the Xcode project. Without `ios.appleTeamId` it cannot be signed. */
const withWatchApp: ConfigPlugin = config =>
  config.ios?.appleTeamId
    ? withPlugins(config, [
        withSharedSnapshotSource,
        require.resolve('@bacons/apple-targets/app.plugin'),
      ])
    : config;

export default withWatchApp;
