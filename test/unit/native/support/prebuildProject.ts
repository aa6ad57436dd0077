import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '../../../..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'modules',
  'plugins',
  'targets',
  'src/assets/app',
];

/** Registers hooks that run `expo prebuild` in a temporary copy of the project, and delete it. */
export function setUpPrebuiltProject(platform: 'android' | 'ios', appleTeamId?: string) {
  const root = realpathSync(mkdtempSync(path.join(tmpdir(), 'crinkle-prebuild-')));

  function runExpoScript(scriptName: string, scriptArguments: string[]) {
    const scriptPath = path.join(REPOSITORY_ROOT, 'node_modules/expo/bin', scriptName);
    return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
      cwd: root,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        APPLE_TEAM_ID: appleTeamId,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        NODE_ENV: 'development',
      },
    });
  }

  beforeAll(() => {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(REPOSITORY_ROOT, input), path.join(root, input), { recursive: true });
    }
    symlinkSync(
      path.join(REPOSITORY_ROOT, 'node_modules'),
      path.join(root, 'node_modules'),
      'junction'
    );
    runExpoScript('cli', ['prebuild', '--no-install', '--platform', platform]);
  });

  afterAll(() => rmSync(root, { recursive: true }));

  return {
    root,
    readFile: (relativePath: string) => readFileSync(path.join(root, relativePath), 'utf8'),
    getAutolinkedModules(): { packageName: string; packageRoot?: string }[] {
      const autolinkingPlatform = platform === 'ios' ? 'apple' : platform;
      return JSON.parse(
        runExpoScript('autolinking', ['resolve', '--json', '--platform', autolinkingPlatform])
      ).modules;
    },
  };
}
