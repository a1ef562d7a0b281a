import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { createLocale } from '@/lib/domain/locale';
import { loadForm } from '@/lib/services/forms';

import {
  answerField,
  buildField,
  buildForm,
  buildSection,
  buildTemplate,
  getEvaluatedField,
} from '../support/builders';
import { pressControl, renderApp } from '../support/renderApp';
import { createSourceImage, createTestContext, storeForm } from '../support/services';

let context;
let formId;
beforeEach(async () => {
  context = await createTestContext();
});

async function openForm(template) {
  formId = (await storeForm(context, buildForm(template))).id;
  renderApp(context, `/form/${formId}/fill`);
  await screen.findByText(/^Section 1 of/);
}

const openFormWith = (...fields) => openForm(buildTemplate({ fields }));
const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

function expectStoredField(field, expected) {
  return waitFor(async () =>
    expect(getEvaluatedField(await loadForm(context, formId), field)).toMatchObject(expected)
  );
}

describe('a number field', () => {
  const reading = buildField({ type: 'number', label: 'Reading', max: 41 });

  it('stores 2.5 for "2,5" in German, after leaving, returning and Finish', async () => {
    context.locale = createLocale('de-DE');
    await openFormWith(reading);

    await typeText('Reading', '2,5');
    fireEvent(screen.getByLabelText('Reading'), 'blur');
    fireEvent(screen.getByDisplayValue('2,5'), 'focus');
    await pressControl('Finish');

    expect(await screen.findByText('No PDF yet')).toBeOnTheScreen();
    await expectStoredField(reading, { value: 2.5 });
  });

  it('stores null and shows the range for "48" under a maximum of 41', async () => {
    await openFormWith(reading);

    await typeText('Reading', '4');
    await typeText('Reading', '48');

    expect(screen.getByText('Enter 41 or less')).toBeOnTheScreen();
    await expectStoredField(reading, { value: null, isInvalid: true });
  });

  it('changes the sign with the ± key', async () => {
    await openFormWith(reading);

    await typeText('Reading', '18');
    await pressControl('Change the sign of Reading');

    await expectStoredField(reading, { value: -18 });
  });
});

describe('a datetime field', () => {
  const visit = buildField({
    type: 'datetime',
    label: 'Visit',
    defaultRule: 'fixed',
    defaultValue: '2020-01-01T00:00',
  });

  it("stores the choice of the platform's picker", async () => {
    const pickedDate = new Date(2026, 2, 1, 14, 30);
    if (Platform.OS === 'android') mockAndroidDialogDateChange(pickedDate);
    await openFormWith(visit);

    await pressControl(/^Visit: /);
    if (Platform.OS === 'ios') {
      fireEvent(await screen.findByTestId('date-time-picker'), 'change', {
        nativeEvent: { timestamp: pickedDate.getTime() },
      });
      await pressControl('Done');
    }

    await expectStoredField(visit, { value: '2026-03-01T14:30' });
  });

  it.each([
    ['Set Visit to now', '2027-01-08T09:41'],
    ['Clear Visit', null],
  ])('stores the result of "%s"', async (buttonName, value) => {
    await openFormWith(visit);

    await pressControl(buttonName);

    await expectStoredField(visit, { value });
  });
});

it('finds an option of a long list by search', async () => {
  await openFormWith(
    buildField({
      type: 'singleChoice',
      label: 'Bay',
      options: Array.from({ length: 30 }, (_, index) => `Bay ${index + 1}`),
    })
  );

  await typeText('Search Bay', '27');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Bay 27');
});

it('offers a recent answer for the focused field', async () => {
  const site = buildField({ label: 'Site' });
  const template = buildTemplate({ fields: [site] });
  await storeForm(context, answerField(buildForm(template), site, 'Depot 3'));
  await openForm(template);

  fireEvent(screen.getByLabelText('Site'), 'focus');
  await pressControl('Depot 3');

  await expectStoredField(site, { value: 'Depot 3' });
});

it('renders one input for a keystroke in a 500-field form', async () => {
  await openFormWith(
    ...Array.from({ length: 500 }, (_, index) =>
      buildField({ label: `Question ${index}`, required: true })
    )
  );
  const listInputProps = () => screen.getAllByLabelText(/^Question/).map(({ props }) => props);
  const propsBefore = listInputProps();

  await typeText('Question 3', 'a');

  expect(listInputProps().filter((props) => !propsBefore.includes(props))).toMatchObject([
    { value: 'a' },
  ]);
});

it('skips a hidden section when the pager is swiped', async () => {
  const toggle = buildField({ type: 'checkbox' });
  const hiddenSection = buildSection([buildField()], {
    visibilityCondition: { fieldId: toggle.id, operator: 'isAnswered' },
  });
  await openForm(
    buildTemplate({
      sections: [
        buildSection([toggle]),
        hiddenSection,
        buildSection([buildField()], { title: 'Sign-off' }),
      ],
    })
  );

  fireEvent(screen.getByTestId('pager'), 'pageScrollStateChanged', {
    nativeEvent: { pageScrollState: 'dragging' },
  });
  fireEvent(screen.getByTestId('pager'), 'pageSelected', { nativeEvent: { position: 1 } });

  expect(await screen.findByText('Sign-off')).toBeOnTheScreen();
});

it("stores the signature that the phone's pad returns", async () => {
  const signature = buildField({ type: 'signature', label: 'Signature' });
  const imageUri = await createSourceImage(context);
  await openFormWith(signature);

  await pressControl('Signature: Tap to sign');
  await act(async () => screen.UNSAFE_getByProps({ trimWhitespace: true }).props.onOK(imageUri));

  expect(await screen.findByText('Signed 8 Jan 2027, 09:41')).toBeOnTheScreen();
  await expectStoredField(signature, { attachments: [{ kind: 'signature' }] });
});

describe('a photo field', () => {
  const photos = buildField({ type: 'photo', label: 'Photos' });

  it('offers a cropped photo when the scanner is unavailable', async () => {
    const imageUri = await createSourceImage(context);
    context.imageSources.scanPages = () => Promise.reject(new Error('module download failed'));
    context.imageSources.takeCroppedPhoto = async () => [imageUri];
    await openFormWith(photos);

    await pressControl('Photos: Scan');
    await pressControl('Take photo and crop');

    expect(
      await screen.findByRole('button', { name: 'Photos: Scan', busy: false })
    ).toBeOnTheScreen();
    await expectStoredField(photos, { attachments: [{ kind: 'scan' }] });
  });

  it('shows "Not enough space" and not "Saved" when the file cannot be written', async () => {
    const imageUri = await createSourceImage(context);
    context.imageSources.pickImages = async () => [imageUri];
    context.documentFiles.writeFile = () => Promise.reject(new Error('ENOSPC'));
    await openFormWith(photos);

    await pressControl('Photos: Library');

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
    expect(screen.queryByText('Saved')).toBeNull();
    await expectStoredField(photos, { attachments: [] });
  });

  it('reads the camera permission again when the user returns', async () => {
    context.cameraPermission.request = async () => false;
    AppState.addEventListener.mockClear();
    await openFormWith(photos);
    await pressControl('Photos: Camera');
    await screen.findByText('Camera access is off');

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'))
    );

    expect(screen.queryByText('Camera access is off')).toBeNull();
  });
});
