import { BUILT_IN_TEMPLATES } from '@/assets/templates';
import { listFormIds } from '@/lib/database/formSummaryRepository';
import { listTemplateSummaries } from '@/lib/database/templateRepository';
import { createForm, loadForm } from '@/lib/services/forms';
import { startServices } from '@/lib/services/startup';
import { loadTemplate } from '@/lib/services/templates';

import { createTestContext } from '../../support/services';

const [firstTemplate] = BUILT_IN_TEMPLATES;
const listNames = async ({ database }) =>
  (await database.read(listTemplateSummaries)).map(({ name }) => name);
const EXPECTED_NAMES = BUILT_IN_TEMPLATES.map(({ name }) => name);

/** Makes the stored template and the flag older than the bundled template, and relaunches. */
async function simulateAppUpdate(context) {
  await context.database.write((connection) =>
    connection.run("UPDATE templates SET version = 0, name = 'Old' WHERE id = ?", [
      firstTemplate.id,
    ])
  );
  await context.flags.setItem('seededTemplateVersions', '0');
  return startServices(context);
}

it('seeds the twelve ready-made templates in their bundled order', async () => {
  expect(await listNames(await createTestContext())).toEqual(EXPECTED_NAMES);
  expect(EXPECTED_NAMES).toHaveLength(12);
});

it('seeds no forms', async () => {
  const { database } = await createTestContext();
  expect(await database.read((connection) => listFormIds(connection, {}))).toEqual([]);
});

it('adds nothing on a second launch', async () => {
  expect(await listNames(await startServices(await createTestContext()))).toEqual(EXPECTED_NAMES);
});

it('seeds an empty database even if the flag is already set', async () => {
  const { flags } = await createTestContext();
  expect(await listNames(await createTestContext({ flags }))).toEqual(EXPECTED_NAMES);
});

it('updates a template whose bundled version is higher', async () => {
  const context = await simulateAppUpdate(await createTestContext());
  expect((await loadTemplate(context, firstTemplate.id)).name).toBe(firstTemplate.name);
});

it("keeps a form's templateId when its template is updated", async () => {
  const context = await createTestContext();
  const { id } = await createForm(context, firstTemplate.id);

  expect((await loadForm(await simulateAppUpdate(context), id)).templateId).toBe(firstTemplate.id);
});

it('still launches when a full disk prevents a template update', async () => {
  const context = await createTestContext();
  await context.database.write((connection) =>
    connection.run("UPDATE templates SET version = 0, name = 'Old'", [])
  );
  await context.flags.removeItem('seededTemplateVersions');
  (await context.openConnection()).run = () =>
    Promise.reject(new Error('database or disk is full'));

  expect((await loadTemplate(await startServices(context), firstTemplate.id)).name).toBe('Old');
});
