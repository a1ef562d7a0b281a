import { listTemplateSummaries } from '@/lib/database/templateRepository';
import { countTemplateForms } from '@/lib/database/templateUsageRepository';
import { createForm, loadForm } from '@/lib/services/forms';
import { copyTemplate, deleteTemplate, loadTemplate, saveTemplate } from '@/lib/services/templates';

import { buildField, buildSection, buildTemplate } from '../../support/builders';
import { createTestContext, listStoredFiles, storeTestImage } from '../../support/services';
import { expectAtomicWrites } from '../../support/writeFaults';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function loadBuiltInTemplate() {
  const [summary] = await context.database.read(listTemplateSummaries);
  return loadTemplate(context, summary.id);
}

async function saveTemplateWithLogo() {
  const { filePath } = await storeTestImage(context, { kind: 'logo' });
  return saveTemplate(
    context,
    buildTemplate({ header: { title: '', subtitle: '', logoPath: filePath } })
  );
}

describe('saveTemplate', () => {
  it('raises the version with each save', async () => {
    const firstVersion = await saveTemplate(context, buildTemplate());
    await saveTemplate(context, firstVersion);
    expect((await loadTemplate(context, firstVersion.id)).version).toBe(2);
  });

  it('leaves an existing form and its logo unchanged', async () => {
    const template = await saveTemplateWithLogo();
    const form = await createForm(context, template.id);

    await saveTemplate(context, buildTemplate({ id: template.id, name: 'Rebuilt' }));

    expect(await loadForm(context, form.id)).toEqual(form);
    expect(await listStoredFiles(context)).toEqual([template.header.logoPath]);
  });

  it('deletes a removed logo that no form uses', async () => {
    const { id } = await saveTemplateWithLogo();
    await saveTemplate(context, buildTemplate({ id }));
    expect(await listStoredFiles(context)).toEqual([]);
  });

  it('refuses a ready-made template', async () => {
    const template = await loadBuiltInTemplate();
    await expect(saveTemplate(context, { ...template, name: 'Changed' })).rejects.toMatchObject({
      code: 'templateReadOnly',
    });
  });

  it('keeps the previous version whichever write fails', async () => {
    const template = buildTemplate();
    const editedTemplate = { ...template, sections: [buildSection([buildField()])] };
    await expectAtomicWrites({
      prepare: (scenarioContext) => saveTemplate(scenarioContext, template),
      run: (scenarioContext) => saveTemplate(scenarioContext, editedTemplate),
    });
  });
});

describe('copyTemplate', () => {
  it('stores an editable copy of a ready-made template', async () => {
    const { id, name, sections } = await loadBuiltInTemplate();
    const copy = await copyTemplate(context, id);
    expect(await loadTemplate(context, copy.id)).toMatchObject({
      name: `${name} (copy)`,
      isBuiltIn: false,
      version: 1,
      sections,
    });
  });

  it('keeps the name of the copy within 80 characters', async () => {
    const { id } = await saveTemplate(context, buildTemplate({ name: 'x'.repeat(80) }));
    expect((await copyTemplate(context, id)).name).toBe(`${'x'.repeat(72)}… (copy)`);
  });
});

describe('deleteTemplate', () => {
  it('keeps its forms and their logo, with a null templateId', async () => {
    const template = await saveTemplateWithLogo();
    const form = await createForm(context, template.id);

    await deleteTemplate(context, template.id);

    expect(await loadForm(context, form.id)).toEqual({ ...form, templateId: null });
    expect(await listStoredFiles(context)).toEqual([template.header.logoPath]);
  });

  it('keeps a logo until the last template that uses it is deleted', async () => {
    const template = await saveTemplateWithLogo();
    const copy = await copyTemplate(context, template.id);
    await deleteTemplate(context, template.id);
    expect(await listStoredFiles(context)).toHaveLength(1);
    await deleteTemplate(context, copy.id);
    expect(await listStoredFiles(context)).toEqual([]);
  });

  it('refuses a ready-made template', async () => {
    const { id } = await loadBuiltInTemplate();
    await expect(deleteTemplate(context, id)).rejects.toMatchObject({ code: 'templateReadOnly' });
  });
});

it('counts only the forms of the given template', async () => {
  const { id } = await loadBuiltInTemplate();
  const copy = await copyTemplate(context, id);
  for (const templateId of [id, copy.id, copy.id]) await createForm(context, templateId);
  expect(await context.database.read((connection) => countTemplateForms(connection, copy.id))).toBe(
    2
  );
});
