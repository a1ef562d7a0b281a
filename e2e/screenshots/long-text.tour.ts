import {
  answerField,
  appendRow,
  buildField,
  buildForm,
  buildSection,
  buildTemplate,
} from '@/__tests__/support/builders';
import { LIMITS } from '@/lib/domain/limits';

import { test } from './support/fixtures';
import { createFormFile } from './support/sampleFiles';
import { pickImportFile } from '../support/importFile';

const FILLER = ' of the north loading bay and its Betriebssicherheitsverordnungsprüfbescheinigung';

function padText(text: string, length: number) {
  return text.padEnd(length, FILLER).trim();
}

/** A draft whose names, labels and options have their maximum length. */
function buildLongForm() {
  const buildLongField = (label: string, properties = {}) =>
    buildField({ label: padText(label, LIMITS.fieldLabelLength), required: true, ...properties });
  const location = buildLongField('Location');
  const defect = buildLongField('Defect');
  const options = ['Good', 'Poor'].map((option) => padText(option, LIMITS.optionLength));
  const rowSection = buildSection([defect, buildLongField('Repaired', { type: 'checkbox' })], {
    title: padText('Defects', LIMITS.sectionTitleLength),
    isRepeatable: true,
  });
  const fields = [
    location,
    buildLongField('Load', { type: 'number', unit: 'kilonewtons a square' }),
    buildLongField('Condition', { type: 'singleChoice', options }),
  ];
  const template = buildTemplate({
    name: padText('Inspection', LIMITS.templateNameLength),
    description: padText('Checks', LIMITS.templateDescriptionLength),
    sections: [
      buildSection(fields, { title: padText('Survey', LIMITS.sectionTitleLength) }),
      rowSection,
    ],
  });
  const form = answerField(buildForm(template), location, padText('Ramp', LIMITS.formTitleLength));
  return appendRow(answerField(form, defect, padText('Crack', 300)), rowSection);
}

test('very long text', async ({ app, captureScreen }) => {
  await pickImportFile(app, await createFormFile(buildLongForm()));
  await captureScreen('long-import', 'Form');
  await app.getControl('Add its template to My templates', 'switch').check();
  await app.pressButton('Import');
  await captureScreen('long-detail', 'No PDF yet');
  await app.pressButton('More actions');
  await captureScreen('long-menu', 'Duplicate');
  await app.pressButton('Delete');
  await captureScreen('long-dialog', 'Cancel');
  await app.pressButton('Cancel');

  await app.pressButton('Back');
  await captureScreen('long-templates', /^Inspection of/);
  await app.getText(/^Inspection of/).click();
  await captureScreen('long-editor', 'Add section');
  await app.pressButton('Back');

  await app.openTab('Forms');
  await captureScreen('long-forms', /missing$/);
  await app.pressButton(/Draft \d+ missing/);
  await captureScreen('long-fill', /^Survey of/);
  await app.pressButton('Finish');
  await captureScreen('long-missing-sheet', 'Tap one to fill it in.');
  await app.pressButton(/^Condition of/);
  await captureScreen('long-fill-options', /^Good of/);
  await app.pressButton('Next');
  await captureScreen('long-fill-rows', 'Row 2');
});
