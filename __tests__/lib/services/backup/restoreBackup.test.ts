import { rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { raiseFormCounter } from '@/lib/database/formCounterRepository';
import { findLastForm } from '@/lib/database/formRepository';
import { readSettings } from '@/lib/database/settingsRepository';
import { getErrorCode } from '@/lib/domain/errors';
import { renameForm } from '@/lib/domain/form/formLifecycle';
import { createForm, deleteForms, updateStoredForm } from '@/lib/services/forms';
import { saveSettings } from '@/lib/services/settings';
import { saveTemplate } from '@/lib/services/templates';

import { createAbortingOptions, restoreFromPath, writeBackup } from '../../../support/backups';
import { createTestContext, listStoredFiles } from '../../../support/services';
import {
  buildFormWithFiles,
  buildImageBytes,
  readLibrary,
  storeFormWithFiles,
} from '../../../support/transferFiles';
import { forEachWriteFailure } from '../../../support/writeFaults';

const TEMPLATE_FILE_NAME = '00001 template Van check.fqbackup';

let source, target, form, backupPath;
beforeEach(async () => {
  [source, target] = [await createTestContext(), await createTestContext()];
  form = await storeFormWithFiles(
    source,
    buildFormWithFiles({ name: 'Van check', numberPrefix: 'VC-' })
  );
  backupPath = await writeBackup(source);
});

async function listTitles(context) {
  const { templates, forms } = await readLibrary(context);
  return [...templates.map(({ name }) => name), ...forms.map(({ title }) => title)];
}

describe('when the device has changed since the backup', () => {
  const EXPECTED_TITLES = ['Truck check', 'Van check (copy)', 'Truck 3', 'Van 12 (copy)'];

  beforeEach(async () => {
    await saveTemplate(source, { ...form.template, name: 'Truck check' });
    await updateStoredForm(source, form.id, (storedForm) =>
      renameForm(source, storedForm, 'Truck 3')
    );
    await restoreFromPath(source, backupPath);
  });

  it("keeps the device's versions and adds the backup's as copies", async () => {
    expect(await listTitles(source)).toEqual(EXPECTED_TITLES);
  });

  it("keeps the device's version as the last form", async () => {
    const lastForm = await source.database.read((connection) =>
      findLastForm(connection, form.templateId, null)
    );
    expect(lastForm.title).toBe('Truck 3');
  });

  it('adds nothing the second time', async () => {
    await restoreFromPath(source, backupPath);
    expect(await listTitles(source)).toEqual(EXPECTED_TITLES);
  });

  it('adds a copy again after it was deleted', async () => {
    await deleteForms(source, [(await readLibrary(source)).forms[1].id]);
    await restoreFromPath(source, backupPath);
    expect(await listTitles(source)).toEqual(EXPECTED_TITLES);
  });
});

it('recovers a photo whose file is missing on the device, in a copy of the form', async () => {
  await source.documentFiles.deleteFile(form.content.attachments[0].filePath);
  await restoreFromPath(source, backupPath);
  const { forms } = await readLibrary(source);
  expect(forms.map(({ content }) => content.attachments[0].image)).toEqual([
    null,
    buildImageBytes('photo'),
  ]);
});

it('stores one logo file for a template and its forms', async () => {
  await restoreFromPath(target, backupPath);
  expect((await listStoredFiles(target)).filter((path) => path.endsWith('.png'))).toHaveLength(1);
});

it.each([
  ['damaged', (path) => truncateSync(path, 100)],
  ['missing', (path) => rmSync(path)],
])('names a %s file and restores the rest', async (_state, damageFile) => {
  damageFile(join(backupPath, TEMPLATE_FILE_NAME));
  expect((await restoreFromPath(target, backupPath)).failedFileNames).toEqual([TEMPLATE_FILE_NAME]);
  expect(await listTitles(target)).toEqual(['Van 12']);
});

it('keeps what it has added when aborted', async () => {
  expect((await restoreFromPath(target, backupPath, createAbortingOptions())).isAborted).toBe(true);
  expect(await listTitles(target)).toEqual(['Van check']);
});

it.each([
  { backupNumber: 7, deviceNumber: 3 },
  { backupNumber: 3, deviceNumber: 7 },
])('continues from the larger counter of %j', async ({ backupNumber, deviceNumber }) => {
  const setCounter = (context, lastNumber) =>
    context.database.write((connection) =>
      raiseFormCounter(connection, { prefix: 'VC-', lastNumber })
    );
  await setCounter(source, backupNumber);
  await setCounter(target, deviceNumber);

  await restoreFromPath(target, await writeBackup(source));

  expect((await createForm(target, form.templateId)).sequenceNumber).toBe(8);
});

it('does not reuse a form number from a backup without a manifest', async () => {
  rmSync(join(backupPath, 'fieldquill-backup.json'));
  await restoreFromPath(target, backupPath);
  expect((await createForm(target, form.templateId)).sequenceNumber).toBe(form.sequenceNumber + 1);
});

it('replaces only the settings that still have their default', async () => {
  await saveSettings(source, { pageSize: 'Letter', authorName: 'Backup author' });
  await saveSettings(target, { authorName: 'Device author' });

  await restoreFromPath(target, await writeBackup(source));

  expect(await target.database.read(readSettings)).toMatchObject({
    pageSize: 'Letter',
    authorName: 'Device author',
  });
});

it("keeps the device's records whichever write fails, and completes on a second attempt", async () => {
  const existingForm = buildFormWithFiles({ title: 'Existing form' });
  await storeFormWithFiles(target, existingForm);
  await restoreFromPath(target, backupPath);
  const expectedLibrary = await readLibrary(target);
  const scenario = {
    prepare: (context) => storeFormWithFiles(context, existingForm),
    run: (context) => restoreFromPath(context, backupPath),
  };

  await forEachWriteFailure(scenario, async ({ context, error }) => {
    expect(getErrorCode(error)).toBe('notEnoughSpace');
    await restoreFromPath(context, backupPath);
    expect(await readLibrary(context)).toEqual(expectedLibrary);
  });
});

it('keeps a setting that the user changed back to its default', async () => {
  await saveSettings(source, { pageSize: 'Letter' });
  const letterBackupPath = await writeBackup(source);
  await saveSettings(source, { pageSize: 'A4' });

  await restoreFromPath(source, letterBackupPath);

  expect((await source.database.read(readSettings)).pageSize).toBe('A4');
});
