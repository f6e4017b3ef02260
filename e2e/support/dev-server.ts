import { spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const PORT = 8081;
const START_TIMEOUT_MS = 120_000;

export const DEV_SERVER_URL = `http://localhost:${PORT}`;

async function isServerRunning(): Promise<boolean> {
  const response = await fetch(`${DEV_SERVER_URL}/status`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts `npm run dev` unless it is running. The returned function stops only a server that it started. */
export async function startDevServer(): Promise<() => void> {
  if (await isServerRunning()) return () => undefined;

  const server = spawn('npm', ['run', 'dev', '--', '--port', String(PORT)], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
    // A process group of its own lets one signal stop npm, Expo and the Metro workers.
    detached: true,
  });
  function stopServer(): void {
    const isRunning = server.exitCode === null && server.signalCode === null;
    if (server.pid && isRunning) process.kill(-server.pid);
  }
  process.once('exit', stopServer);

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isServerRunning())) {
    if (server.exitCode !== null) throw new Error(`npm run dev exited with ${server.exitCode}`);
    if (Date.now() > deadline) throw new Error(`No dev server after ${START_TIMEOUT_MS} ms`);
    await delay(500);
  }
  return stopServer;
}
