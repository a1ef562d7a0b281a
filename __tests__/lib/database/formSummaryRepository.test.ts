import { countFormsByStatus, listFormSummaries } from '@/lib/database/formSummaryRepository';
import { completeForm, renameForm } from '@/lib/domain/form/formLifecycle';
import { updateStoredForm } from '@/lib/services/forms';

import {
  answerField,
  buildField,
  buildForm,
  buildTemplate,
  environment,
} from '../../support/builders';
import { createTestContext, storeForm } from '../../support/services';

const toggle = buildField({ type: 'checkbox' });
const notes = buildField({ visibilityCondition: { fieldId: toggle.id, operator: 'isEmpty' } });
const template = buildTemplate({ fields: [toggle, notes] });
const buildTitledForm = (title) => renameForm(environment, buildForm(template), title);
const boilerForm = answerField(buildTitledForm('Boiler'), notes, 'Pump SEIZED');

let context;
beforeEach(async () => {
  context = await createTestContext();
  for (const form of [
    completeForm(environment, buildTitledForm('ÉMILE')),
    buildTitledForm("100% O'Neil"),
    boilerForm,
  ]) {
    await storeForm(context, form);
  }
});

async function listTitles(filter, page = { offset: 0, limit: 10 }) {
  const summaries = await context.database.read((connection) =>
    listFormSummaries(connection, filter, page)
  );
  return summaries.map(({ title }) => title);
}

it('lists the newest form first', async () => {
  expect(await listTitles({})).toEqual(['Boiler', "100% O'Neil", 'ÉMILE']);
});

it('returns the requested page', async () => {
  expect(await listTitles({}, { offset: 1, limit: 1 })).toEqual(["100% O'Neil"]);
});

it.each([
  ['émile', ['ÉMILE']],
  ['emile', ['ÉMILE']],
  ['%', ["100% O'Neil"]],
  ['o’neil', ["100% O'Neil"]],
  ['_', []],
  ['seized', ['Boiler']],
  [' pump  boiler ', ['Boiler']],
])('finds %j', async (searchText, expected) => {
  expect(await listTitles({ searchText })).toEqual(expected);
});

it('stops finding an answer once it is hidden', async () => {
  await updateStoredForm(context, boilerForm.id, (form) => answerField(form, toggle, true));
  expect(await listTitles({ searchText: 'seized' })).toEqual([]);
});

it('filters by status', async () => {
  expect(await listTitles({ status: 'complete' })).toEqual(['ÉMILE']);
});

it('counts the matches of each status', async () => {
  expect(
    await context.database.read((connection) =>
      countFormsByStatus(connection, { searchText: 'boiler' })
    )
  ).toEqual({ draft: 1, complete: 0 });
});
