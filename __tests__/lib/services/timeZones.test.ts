import { readPdfPages } from '@/dev/node/pdfText';
import { requireNodeModule } from '@/dev/node/requireNodeModule';
import { formatValue } from '@/lib/domain/template/formatValue';
import { exportCsv } from '@/lib/services/csvExport';
import { generatePdf } from '@/lib/services/pdfs';

import {
  answerField,
  buildField,
  buildForm,
  buildTemplate,
  environment,
} from '../../support/builders';
import { createTestContext, storeForm } from '../../support/services';

// Jest gives tests a copy of process.env, in which TZ has no effect.
const { env } = requireNodeModule('node:process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
afterEach(() => (env.TZ = originalTimeZone));

const date = buildField({ type: 'date' });
const form = answerField(buildForm(buildTemplate({ fields: [date] })), date, '2026-03-01');

describe.each([
  ['America/Los_Angeles', 480],
  ['Pacific/Auckland', -780],
])('the date 2026-03-01 in %s', (timeZone, offsetMinutes) => {
  let context;
  beforeEach(async () => {
    env.TZ = timeZone;
    expect(new Date(2026, 2, 1).getTimezoneOffset()).toBe(offsetMinutes);
    context = await createTestContext();
    await storeForm(context, form);
  });

  it('is 1 March on screen', () => {
    expect(formatValue(date, '2026-03-01', environment.locale)).toBe('1 Mar 2026');
  });

  it('is 1 March in the PDF', async () => {
    const { filePath } = await generatePdf(context, form.id);
    const [page] = await readPdfPages(await context.documentFiles.readFile(filePath));
    expect(page.text).toContain('1 Mar 2026');
  });

  it('is 1 March in CSV', async () => {
    expect(Buffer.from(await exportCsv(context, [form.id])).toString()).toContain('"2026-03-01"');
  });
});

it('shows a time that a daylight change skips as it was stored', () => {
  env.TZ = 'America/Los_Angeles';
  expect(
    formatValue(buildField({ type: 'datetime' }), '2026-03-08T02:30', environment.locale)
  ).toBe('8 Mar 2026, 02:30');
});
