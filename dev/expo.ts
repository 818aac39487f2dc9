import { spawn, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { PROJECT_DIR } from './paths';

/** Expo needs neither the network nor a display with these. */
export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export const spawnExpo = (workspace: 'dev' | 'mobile', args: string[]): ChildProcess =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: join(PROJECT_DIR, workspace),
    env: { ...process.env, ...EXPO_ENV },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
