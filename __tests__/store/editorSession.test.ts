import { getErrorCode } from '@/lib/domain/errors';
import { loadTemplate } from '@/lib/services/templates';
import { EditorSession } from '@/store/editorSession';
import { useToastStore } from '@/store/toastStore';

import { buildField, buildTemplate } from '../support/builders';
import {
  createSourceImage,
  createTestContext,
  limitDatabaseSize,
  listStoredFiles,
} from '../support/services';

const template = buildTemplate();
let context;
let session: EditorSession;

beforeEach(async () => {
  context = await createTestContext();
  const imageSources = {
    ...context.imageSources,
    pickImages: async () => [await createSourceImage(context)],
  };
  session = new EditorSession({ ...context, imageSources }, template);
});

it('returns the first issue and stores nothing while the template is invalid', async () => {
  session.updateSettings({ name: '' });
  expect(await session.save()).toMatchObject({ path: ['name'], message: 'Enter a name' });
  await expect(loadTemplate(context, template.id)).rejects.toMatchObject({
    code: 'templateNotFound',
  });
});

it('saves once the issue is corrected', async () => {
  session.updateSettings({ name: '' });
  await session.save();
  session.updateSettings({ name: 'Boiler service' });
  expect(await session.save()).toBeNull();
  expect(session.hasUnsavedChanges()).toBe(false);
});

it('stores a trimmed name and no blank footer item', async () => {
  session.updateSettings({ name: ' Boiler service ', footerItems: [{ text: ' ', align: 'left' }] });
  await session.save();
  expect(await loadTemplate(context, template.id)).toMatchObject({
    name: 'Boiler service',
    footerItems: [],
  });
});

it('keeps the changes as unsaved when the disk is full', async () => {
  session.setTemplate(buildTemplate({ fields: Array.from({ length: 200 }, () => buildField()) }));
  await limitDatabaseSize(context);
  expect(await session.save().catch(getErrorCode)).toBe('notEnoughSpace');
  expect(session.hasUnsavedChanges()).toBe(true);
});

it('restores the previous template on Undo', () => {
  session.setTemplateWithUndo({ ...template, sections: [] }, 'Deleted');
  useToastStore.getState().toast.action.onPress();
  expect(session.getTemplate()).toBe(template);
});

it('withdraws Undo at the next change, which it would otherwise revert', () => {
  session.setTemplateWithUndo({ ...template, sections: [] }, 'Deleted');
  session.updateSettings({ name: 'Renamed' });
  expect(useToastStore.getState().toast).toBeNull();
});

it('deletes a logo that was not saved when it closes', async () => {
  await session.chooseLogo();
  await session.close();
  expect(await listStoredFiles(context)).toEqual([]);
});

it('keeps only the saved one of several picked logos', async () => {
  await session.chooseLogo();
  await session.chooseLogo();
  await session.save();
  await session.close();
  expect(await listStoredFiles(context)).toEqual([session.getTemplate().header.logoPath]);
});
