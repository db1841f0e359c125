import { spawn, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';

// Without all three, the Expo CLI contacts Expo's servers.
const STAY_LOCAL = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const runExpo = (
  workspace: 'dev' | 'mobile',
  args: string[],
  env: Record<string, string>,
): ChildProcess =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: join(__dirname, '../..', workspace),
    env: { ...process.env, ...STAY_LOCAL, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
