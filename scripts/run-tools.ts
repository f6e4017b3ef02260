import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Runs an executable of an installed package and returns its standard output. */
export function runTool(name: string, args: string[], workingDirectory = PROJECT_ROOT): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules', '.bin', name), args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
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
