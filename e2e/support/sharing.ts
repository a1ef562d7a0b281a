import { readFile } from 'node:fs/promises';

import type { AppPage } from './AppPage';

/** Starts the trial in the simulated store, from any screen and without the Paywall. */
export async function startTrial(app: AppPage) {
  await app.getDeviceControl('Store mode').selectOption('trial', { force: true });
}

/** Runs `trigger` and returns the file that it passes to the share sheet, which is a download here. */
export async function captureSharedFile(app: AppPage, trigger: () => Promise<unknown>) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download', { timeout: 60_000 }),
    trigger(),
  ]);
  const path = await download.path();
  return {
    fileName: download.suggestedFilename(),
    path,
    bytes: new Uint8Array(await readFile(path)),
  };
}
