import { act, fireEvent, screen } from '@testing-library/react-native';

import { listFormIds } from '@/lib/database/formSummaryRepository';
import { completeForm, renameForm } from '@/lib/domain/form/formLifecycle';

import { buildForm, buildTemplate, environment } from '../support/builders';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestContext, storeForm } from '../support/services';

const template = buildTemplate();
const draft = renameForm(environment, buildForm(template), 'Boiler');
const completedForm = completeForm(
  environment,
  renameForm(environment, buildForm(template), 'Harbor Café')
);

let context;
beforeEach(async () => {
  context = await createTestContext();
  await storeForm(context, draft);
  await storeForm(context, completedForm);
});

it('shows a retry screen when the database fails to open, and keeps the forms', async () => {
  renderApp({
    ...context,
    openConnection: jest
      .fn(context.openConnection)
      .mockRejectedValueOnce(new Error('unable to open database file')),
  });

  await pressControl('Try again');

  expect(await screen.findByText('Boiler')).toBeOnTheScreen();
});

it('shows an error, and not an empty list, when the forms cannot be read', async () => {
  await (await context.openConnection()).execute('ALTER TABLE forms RENAME TO unreadable_forms');

  renderApp(context);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

it('filters by status', async () => {
  renderApp(context);

  await pressControl('Complete 1', 'radio');

  expect(screen.getByText('Harbor Café')).toBeOnTheScreen();
  expect(screen.queryByText('Boiler')).toBeNull();
});

it('offers to show all forms when a search finds none', async () => {
  renderApp(context);
  const searchInput = await screen.findByLabelText('Search forms');
  await act(async () => fireEvent.changeText(searchInput, 'crane'));

  await pressControl('Show all forms');

  expect(await screen.findByText('Boiler')).toBeOnTheScreen();
});

it('deletes every match of the filter after "Select all", on unloaded pages too', async () => {
  for (let index = 0; index < 69; index += 1) await storeForm(context, buildForm(template));
  renderApp(context);
  await pressControl('Draft 70', 'radio');

  for (const name of ['Select forms', 'Select all', 'Delete selected', 'Delete']) {
    await pressControl(name);
  }

  expect(await screen.findByText('70 forms deleted')).toBeOnTheScreen();
  expect(await context.database.read((connection) => listFormIds(connection, {}))).toEqual([
    completedForm.id,
  ]);
});

it('locks a Complete form until Edit is pressed', async () => {
  renderApp(context);

  await pressControl(/Harbor Café/);
  expect(await screen.findByLabelText('Field')).toHaveProp('readOnly', true);

  await pressControl('Edit');
  expect(screen.getByLabelText('Field')).toHaveProp('readOnly', false);
});

it('renames a form from Form detail', async () => {
  renderApp(context, `/form/${draft.id}`);
  await pressControl('More actions');
  await pressControl('Rename');

  fireEvent.changeText(await screen.findByLabelText('Form title'), 'Plant room');
  await pressControl('Save');

  expect(await screen.findByText('Plant room')).toBeOnTheScreen();
});

it('deletes a draft from Form fill', async () => {
  renderApp(context, `/form/${draft.id}/fill`);

  for (const name of ['More actions', 'Delete', 'Delete']) await pressControl(name);

  expect(await screen.findByText('Harbor Café')).toBeOnTheScreen();
  expect(screen.queryByText('Boiler')).toBeNull();
});

it('continues a draft from Form detail', async () => {
  renderApp(context, `/form/${draft.id}`);

  await pressControl('Continue filling in');

  expect(await screen.findByLabelText('Field')).toHaveProp('readOnly', false);
});

it('hides the tab bar only while forms are being selected', async () => {
  renderApp(context);

  await pressControl('Select forms');
  expect(screen.queryByRole('tab', { name: 'Settings' })).toBeNull();

  await pressControl('Close');
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});
