import { createSampleForm } from '@/dev/node/sampleForms';

import { createPrintContext, printForm } from '../../support/pdf';

it.each([
  ['Vehicle inspection', '10 of 11 passed (91%)'],
  ['Work order', 'Tax 26.90 Total 363.13'],
  ['Work order', 'Labor, hours 1.5 85.55 128.33'],
  ['Property condition', 'Rooms · Row 1 · Kitchen · The oven door seal is torn.'],
  ['Incident report', 'Loader 6 Employee Sprained left wrist Doctor Quayside clinic'],
  ['Site safety inspection', '2 flagged items'],
  ['Temperature log', 'Dairy 07:10 7.5 °C Expected 5'],
  ['Daily site log', 'Total labor hours 66'],
  ['Delivery note', 'Copper pipe, 3 m 6 4 -2'],
  ['Timesheet', 'Total hours 26.75 h'],
  ['Expense report', 'Attachments Scan 1 · Supplier’s slip'],
  ['Cleaning checklist', 'Supplies to reorder Bin liners, Hand soap'],
  ['Client intake', 'Client’s signature Signed 8 Jan 2027, 09:41'],
])('prints the sample %s with "%s"', async (templateName, expectedText) => {
  const context = await createPrintContext();

  const { text } = await printForm(context, await createSampleForm(context, templateName));

  expect(text).toContain(expectedText);
});
