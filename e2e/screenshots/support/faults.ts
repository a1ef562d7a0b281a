import type { Page } from '@playwright/test';

// The browser's SQLite runs in a worker, so each statement passes through `postMessage`.

/** Holds back database statements until the returned function is called. */
export async function pauseDatabase(page: Page) {
  const handle = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const pendingCalls = [];
    Worker.prototype.postMessage = function (...parameters) {
      pendingCalls.push(() => postMessage.apply(this, parameters));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      pendingCalls.forEach((call) => call());
    };
  });
  return () => handle.evaluate((resume) => resume());
}

function rejectStatements() {
  Worker.prototype.postMessage = () => {
    throw new Error('simulated disk I/O error');
  };
}

export async function failDatabase(page: Page) {
  await page.evaluate(rejectStatements);
}

export async function relaunchWithFailingDatabase(page: Page) {
  await page.addInitScript(rejectStatements);
  await page.goto('/');
}

/** Holds back print requests until the returned function is called. */
export async function pausePrinter(page: Page) {
  let resume: () => void;
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  await page.route('/print', (route) => resumed.then(() => route.continue()));
  return resume;
}

/** Answers print requests with bytes that are not a PDF. */
export async function failPrinter(page: Page) {
  await page.route('/print', (route) => route.fulfill({ body: 'not a PDF' }));
}
