import { spawn } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Serves the browser entry as a production bundle on `port` while `operation` runs. */
export async function runWithDevServer<Result>(
  port: number,
  operation: (url: string) => Promise<Result>
): Promise<Result> {
  const url = `http://localhost:${port}`;
  const command = [
    '--env-file=dev/expo.env',
    'node_modules/expo/bin/cli',
    'start',
    'dev/browser',
    '--localhost',
    '--no-dev',
    '--port',
    String(port),
  ];
  const server = spawn(process.execPath, command, { stdio: ['ignore', 'ignore', 'inherit'] });
  try {
    while (!(await fetch(`${url}/status`).catch(() => null))) {
      if (server.exitCode !== null) {
        throw new Error(`dev server ended with exitCode=${server.exitCode}`);
      }
      await delay(POLL_INTERVAL_MS);
    }
    return await operation(url);
  } finally {
    server.kill();
  }
}
