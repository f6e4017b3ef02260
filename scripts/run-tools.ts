import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export function getToolPath(name: string): string {
  return path.join(PROJECT_ROOT, 'node_modules', '.bin', name);
}

export function runExpo(args: string[], workingDirectory = PROJECT_ROOT): void {
  execFileSync(getToolPath('expo'), args, {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

export async function runInTemporaryDirectory(
  task: (directory: string) => Promise<void> | void,
): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'sheaf-check-'));
  try {
    await task(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
