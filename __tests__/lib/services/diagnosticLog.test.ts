import { createSharingFixture, getInstant } from '@/__tests__/support/sharing';
import { AppError } from '@/lib/domain/errors';
import { loadDiagnosticLog, shareDiagnosticLog } from '@/lib/services/diagnosticLog';
import { recordError } from '@/lib/services/diagnostics';
import { saveSettings } from '@/lib/services/settings';

it('shares the version, time, operation and error code without a subscription', async () => {
  const { context, sharedFiles } = await createSharingFixture();
  await recordError(context, 'generatePdf', new AppError('printFailed', 'pageCount=0'));

  await shareDiagnosticLog(context);

  expect(String(sharedFiles[0].bytes)).toContain(
    `Fieldquill 1.0.0 (1)\n\n${getInstant(0)} generatePdf\nAppError (printFailed)`
  );
});

it('omits the error message, which can quote form content', async () => {
  const { context } = await createSharingFixture();
  await recordError(context, 'saveAnswer', new Error('Confidential\n    at Confidential (site)'));
  const [event] = await loadDiagnosticLog(context);
  expect(event.description).not.toContain('Confidential');
});

it('keeps the newest 100 events, newest first', async () => {
  const { context } = await createSharingFixture();
  const operations = Array.from({ length: 105 }, (_, index) => `operation${index}`);
  for (const operation of operations) await recordError(context, operation, new Error());

  const events = await loadDiagnosticLog(context);

  expect(events.map(({ operation }) => operation)).toEqual(operations.slice(5).reverse());
});

it('erases the log when diagnostics are switched off', async () => {
  const { context } = await createSharingFixture();
  await recordError(context, 'saveAnswer', new Error());
  await saveSettings(context, { diagnosticsEnabled: false });
  expect(await loadDiagnosticLog(context)).toEqual([]);
});

it('records nothing while diagnostics are off', async () => {
  const { context } = await createSharingFixture();
  await saveSettings(context, { diagnosticsEnabled: false });
  await recordError(context, 'saveAnswer', new Error());
  expect(await loadDiagnosticLog(context)).toEqual([]);
});
