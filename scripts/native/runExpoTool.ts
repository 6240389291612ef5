import { execFileSync } from 'node:child_process';

/** Nothing is signed; the checks only verify that the value reaches every target. */
export const PLACEHOLDER_TEAM_ID = 'ABCDE12345';

/** Runs an installed command offline and returns its standard output. Throws when it fails. */
export function runExpoTool(commandLine: string[], workingDirectory: string): string {
  return execFileSync('npx', ['--no', '--', ...commandLine], {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      APPLE_TEAM_ID: PLACEHOLDER_TEAM_ID,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
