import { completeForm, renameForm, replaceContent } from '@/lib/domain/form/formLifecycle';
import { removeRow } from '@/lib/domain/form/rows';
import { purchaseSubscription } from '@/lib/services/entitlement';
import { createForm, deleteForms, duplicateForm, updateStoredForm } from '@/lib/services/forms';
import { createFormWriter } from '@/lib/services/formWriter';
import { attachImages } from '@/lib/services/imageCapture';
import { generatePdf } from '@/lib/services/pdfs';
import { saveSettings } from '@/lib/services/settings';
import { copyTemplate, deleteTemplate } from '@/lib/services/templates';
import { FormSession } from '@/store/formSession';

import {
  answerField,
  appendRow,
  attachImage,
  buildField,
  buildForm,
  buildSection,
  buildTemplate,
  getAddress,
} from '../../support/builders';
import { createBlankPagePrinter } from '../../support/pdf';
import { createSourceImage, storeForm } from '../../support/services';
import { expectAtomicWrites, forEachWriteFailure } from '../../support/writeFaults';

const item = buildField({ defaultRule: 'fixed', defaultValue: 'Pump' });
const photo = buildField({ type: 'photo' });
const section = buildSection([item, photo], { isRepeatable: true });
const template = buildTemplate({ sections: [section], numberPrefix: 'WO-' });
const form = attachImage(attachImage(appendRow(buildForm(template), section), photo), photo, {
  rowIndex: 1,
});

async function createFixture(context) {
  for (const { filePath } of form.content.attachments) {
    await context.documentFiles.writeFile(filePath, new Uint8Array(100));
  }
  await storeForm(context, form);
  await generatePdf(context, form.id);
}

/** Runs `edit` in Form fill, leaves the screen, and throws the failure that the screen showed. */
async function runInSession(context, edit) {
  const session = new FormSession(context, form, createFormWriter(context, form));
  await edit(session);
  const { failure } = session.status.getState();
  await session.close();
  if (failure) throw failure.error;
}

const USE_CASES = {
  createForm: (context) => createForm(context, template.id),
  duplicateForm: (context) => duplicateForm(context, form.id),
  copyTemplate: (context) => copyTemplate(context, template.id),
  deleteTemplate: (context) => deleteTemplate(context, template.id),
  generatePdf: (context) => generatePdf(context, form.id),
  deleteForms: (context) => deleteForms(context, [form.id]),
  renameForm: (context) =>
    updateStoredForm(context, form.id, (stored) => renameForm(context, stored, 'Boiler')),
  saveSettings: (context) =>
    saveSettings(context, { pageSize: 'Letter', diagnosticsEnabled: false }),
  setAnswer: (context) =>
    runInSession(context, (session) =>
      session.updateForm((open) => answerField(open, item, 'Valve'))
    ),
  removeRow: (context) =>
    runInSession(context, (session) =>
      session.updateForm((open) =>
        replaceContent(context, open, removeRow(open.content, open.content.rows[0]))
      )
    ),
  completeForm: (context) =>
    runInSession(context, (session) => session.updateForm((open) => completeForm(context, open))),
  attachImages: (context) =>
    runInSession(context, async (session) =>
      attachImages(context, session, { ...getAddress(form, photo), kind: 'photo' }, [
        await createSourceImage(context),
      ])
    ),
};

it.each(Object.entries(USE_CASES))(
  '%s leaves the old or the new state whichever write fails',
  async (_name, run) => {
    await expectAtomicWrites({
      prepare: createFixture,
      run,
      overrides: { pdfPrinter: createBlankPagePrinter() },
    });
  }
);

it('purchaseSubscription succeeds with the old or the new cache whichever write fails', async () => {
  await forEachWriteFailure(
    { run: purchaseSubscription },
    ({ state, oldState, newState, error }) => {
      expect(error).toBeNull();
      expect([oldState, newState]).toContainEqual(state);
    }
  );
});
