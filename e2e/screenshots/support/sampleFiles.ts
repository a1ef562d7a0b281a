import { test } from '@playwright/test';
import { subDays } from 'date-fns';

import { createNodeDevice } from '@/dev/node/nodeDevice';
import { createSampleForm } from '@/dev/node/sampleForms';
import type { Form } from '@/lib/domain/form/form';
import { startServices } from '@/lib/services/startup';
import { encodeFormArchive } from '@/lib/transfer/formArchive';

import type { AppPage } from '../../support/AppPage';
import { importFile } from '../../support/importFile';

function createDevice(ageInDays = 0) {
  return createNodeDevice(test.info().outputPath('device'), {
    getCurrentTime: () => subDays(new Date(), ageInDays),
  });
}

/** For a form without images. */
export async function createFormFile(form: Form) {
  return { name: 'Form.fqform', bytes: await encodeFormArchive(await createDevice(), form) };
}

/** A Complete form of a ready-made template. */
export async function createSampleFile(templateName: string, ageInDays = 0) {
  const context = await startServices(await createDevice(ageInDays));
  const form = await createSampleForm(context, templateName);
  return { name: `${templateName}.fqform`, bytes: await encodeFormArchive(context, form) };
}

/** Imports one form a day, the last one from today, and ends on the Forms tab. */
export async function importSampleForms(app: AppPage, templateNames: string[]) {
  for (const [index, templateName] of templateNames.entries()) {
    await importFile(app, await createSampleFile(templateName, templateNames.length - 1 - index));
    await app.pressButton('Back');
  }
  await app.openTab('Forms');
}
