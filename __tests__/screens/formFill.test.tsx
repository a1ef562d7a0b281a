import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { loadForm } from '@/lib/services/forms';

import { buildField, buildForm, buildTemplate, getEvaluatedField } from '../support/builders';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestContext, storeForm } from '../support/services';

it('opens Form detail once the missing field is answered and Finish is pressed', async () => {
  const field = buildField({ label: 'Site', required: true });
  const context = await createTestContext();
  const form = await storeForm(context, buildForm(buildTemplate({ fields: [field] })));
  renderApp(context, `/form/${form.id}/fill`);
  await pressControl('Finish');
  await pressControl(/Site/);
  fireEvent.changeText(await screen.findByLabelText('Site'), 'abc');
  await waitFor(async () =>
    expect(getEvaluatedField(await loadForm(context, form.id), field).value).toBe('abc')
  );
  await pressControl('Finish');
  expect(await screen.findByText('No PDF yet')).toBeOnTheScreen();
});
