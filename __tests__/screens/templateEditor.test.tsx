import { fireEvent, screen } from '@testing-library/react-native';

import { listFields } from '@/lib/domain/template/template';
import { createForm } from '@/lib/services/forms';
import { loadTemplate, saveTemplate } from '@/lib/services/templates';

import { buildField, buildTemplate } from '../support/builders';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/services';

const hours = buildField({ label: 'Hours', type: 'number' });
const total = buildField({
  label: 'Total',
  type: 'calculation',
  calculation: { operation: 'sum', operandFieldIds: [hours.id] },
});
const template = buildTemplate({ fields: [hours, total], numberPrefix: 'T-' });
let context;

beforeEach(async () => {
  context = await createTestContext();
  await saveTemplate(context, template);
  renderApp(context, `/template/${template.id}/edit`);
  await screen.findByText('Hours');
});

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function saveAndLoadTemplate() {
  await pressControl('Save');
  await screen.findByText('No forms yet');
  return loadTemplate(context, template.id);
}

it('keeps the type after Add another', async () => {
  await pressControl('Add field to Section');
  await pressControl('Pass / Fail');
  await typeText('Label', 'Brakes');
  await pressControl('Add another');
  await screen.findByText('Added “Brakes”');
  await typeText('Label', 'Horn');
  await pressControl('Add');

  expect(listFields(await saveAndLoadTemplate()).slice(2)).toMatchObject([
    { label: 'Brakes', type: 'passFail' },
    { label: 'Horn', type: 'passFail' },
  ]);
});

it('asks before closing the field sheet discards typed text', async () => {
  await pressControl('Add field to Section');
  await pressControl('Text');
  await typeText('Label', 'Site');
  await pressControl('Close');
  await pressControl('Keep editing');

  expect(await screen.findByDisplayValue('Site')).toBeOnTheScreen();
});

it('names the dependent rule before a deletion, and restores both on Undo', async () => {
  await pressControl('Hours actions');
  await pressControl('Delete');
  expect(
    await screen.findByText('“Total” will lose a field from its calculation.')
  ).toBeOnTheScreen();
  await pressControl('Delete anyway');
  await pressControl('Undo');

  expect(listFields(await saveAndLoadTemplate())).toEqual([hours, total]);
});

it('leads from Save to the first problem on another tab', async () => {
  await pressControl('Header and footer', 'tab');
  await typeText('Subtitle', 'x'.repeat(121));
  await pressControl('Fields', 'tab');
  await pressControl('Save');

  expect(await screen.findByText('Use at most 120 characters')).toBeOnTheScreen();
});

it('opens the sheet of an incomplete calculation from Save', async () => {
  await pressControl('Total actions');
  await pressControl('Move up');
  await pressControl('Move anyway');
  await pressControl('Save');

  expect(await screen.findByDisplayValue('Total')).toBeOnTheScreen();
});

it('inserts a footer token at the cursor and shows it in the miniature', async () => {
  await pressControl('Header and footer', 'tab');
  await typeText('Footer item 1', 'Issued .');
  fireEvent(screen.getByLabelText('Footer item 1'), 'selectionChange', {
    nativeEvent: { selection: { start: 7, end: 7 } },
  });
  await pressControl('Date');

  expect(await screen.findByText('Issued 8 Jan 2027.')).toBeOnTheScreen();
});

it('stores no form and takes no number in Preview', async () => {
  await pressControl('Preview');
  await typeText('Hours', '7.5');
  expect(await screen.findByText('7.50')).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Back');

  expect(await screen.findByText('No forms yet')).toBeOnTheScreen();
  expect((await createForm(context, template.id)).sequenceNumber).toBe(1);
});
