import { parse } from 'papaparse';

import { exportCsv } from '@/lib/services/csvExport';

import {
  answerField,
  appendRow,
  attachImage,
  buildField,
  buildForm,
  buildSection,
  buildTemplate,
} from '../../support/builders';
import { createTestContext, storeForm } from '../../support/services';

async function exportText(...forms) {
  const context = await createTestContext();
  for (const form of forms) await storeForm(context, form);
  return Buffer.from(
    await exportCsv(
      context,
      forms.map(({ id }) => id)
    )
  ).toString();
}

const exportRecords = async (...forms) => parse(await exportText(...forms), { header: true }).data;

function buildAnsweredForm(properties, value, options) {
  const field = buildField({ label: 'Answer', ...properties });
  return answerField(buildForm(buildTemplate({ fields: [field] })), field, value, options);
}

it('writes a byte order mark, a header and one record for a form', async () => {
  expect(await exportText(buildAnsweredForm({ type: 'number', unit: '°C' }, -18))).toBe(
    '\ufeff"Form","Template","Status","Created","Completed","Answer"\r\n' +
      '"Test template · 8 Jan 2027","Test template","Draft","2027-01-08T09:41",,-18'
  );
});

it.each([
  [{ type: 'multiline' }, 'José, "A"\nB', 'José, "A"\nB'],
  [{ type: 'number' }, 1234567.5, '1234567.5'],
  [{ type: 'number' }, 0.0000001, '0.0000001'],
  [{ type: 'date' }, '2026-03-01', '2026-03-01'],
  [{ type: 'checkbox' }, null, 'No'],
  [{ type: 'passFail' }, 'notApplicable', 'N/A'],
  [{ type: 'multiChoice', options: ['A', 'B'] }, ['A', 'B'], 'A, B'],
])('exports %j with %j as %j', async (properties, value, expected) => {
  expect(await exportRecords(buildAnsweredForm(properties, value))).toMatchObject([
    { Answer: expected },
  ]);
});

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1+1', '\t=1+1', '=1+1\nB'])(
  'keeps the text %j from being a formula',
  async (text) => {
    expect(await exportRecords(buildAnsweredForm({ type: 'multiline' }, text))).toMatchObject([
      { Answer: `'${text}` },
    ]);
  }
);

it('keeps a label from being a formula', async () => {
  expect(await exportText(buildAnsweredForm({ label: '=A1' }, 'a'))).toContain(`"'=A1"`);
});

it("adds a column for a Fail's note", async () => {
  expect(
    await exportRecords(buildAnsweredForm({ type: 'passFail' }, 'fail', { note: 'Worn' }))
  ).toMatchObject([{ Answer: 'Fail', 'Answer (note)': 'Worn' }]);
});

it('exports the time of signing and a later change', async () => {
  const site = buildField();
  const signature = buildField({ type: 'signature', label: 'Signed' });
  const form = answerField(
    attachImage(buildForm(buildTemplate({ fields: [site, signature] })), signature),
    site,
    'Later'
  );

  expect(await exportRecords(form)).toMatchObject([
    { Signed: '2027-01-08T09:41', 'Signed (note)': 'Changed after signing' },
  ]);
});

it('leaves a hidden answer empty', async () => {
  const toggle = buildField({ type: 'checkbox' });
  const hidden = buildField({
    label: 'Hidden',
    visibilityCondition: { fieldId: toggle.id, operator: 'isAnswered' },
  });

  expect(
    await exportRecords(
      answerField(buildForm(buildTemplate({ fields: [toggle, hidden] })), hidden, 'Secret')
    )
  ).toMatchObject([{ Hidden: '' }]);
});

it("writes one record for each row, with the form's other answers", async () => {
  const customer = buildField({ label: 'Customer', defaultRule: 'fixed', defaultValue: 'Depot' });
  const item = buildField({ label: 'Item', defaultRule: 'fixed', defaultValue: 'Pump' });
  const parts = buildSection([item], { title: 'Parts', isRepeatable: true });
  const form = appendRow(
    buildForm(buildTemplate({ sections: [buildSection([customer]), parts] })),
    parts
  );

  expect(await exportRecords(answerField(form, item, 'Valve', { rowIndex: 1 }))).toMatchObject([
    { Customer: 'Depot', Section: 'Parts', Row: '1', Item: 'Pump' },
    { Customer: 'Depot', Section: 'Parts', Row: '2', Item: 'Valve' },
  ]);
});

it('follows field ids across template versions', async () => {
  const site = buildField({ label: 'Site' });
  const removed = buildField({ label: 'Removed', defaultRule: 'fixed', defaultValue: 'Kept' });
  const firstVersion = buildTemplate({ fields: [removed, site] });
  const secondVersion = buildTemplate({
    id: firstVersion.id,
    version: 2,
    fields: [{ ...site, label: 'Location' }],
  });

  expect(
    await exportRecords(
      answerField(buildForm(firstVersion), site, 'Old'),
      answerField(buildForm(secondVersion), site, 'New')
    )
  ).toMatchObject([
    { Location: 'Old', Removed: 'Kept' },
    { Location: 'New', Removed: '' },
  ]);
});

it('gives fields with the same label distinct headers', async () => {
  const section = buildSection([buildField({ label: 'Status' }), buildField({ label: 'Status' })], {
    title: 'Job',
  });
  expect(await exportText(buildForm(buildTemplate({ sections: [section] })))).toContain(
    '"Status","Created","Completed","Job: Status","Job: Status (2)"'
  );
});

it('returns null when it is cancelled', async () => {
  const context = await createTestContext();
  const { id } = await storeForm(context, buildForm(buildTemplate()));
  expect(await exportCsv(context, [id], { signal: AbortSignal.abort() })).toBeNull();
});
