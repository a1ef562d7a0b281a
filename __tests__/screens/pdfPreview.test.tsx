import { act, screen, waitFor } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { generatePdf, loadFormWithPdf } from '@/lib/services/pdfs';

import { buildForm, buildTemplate } from '../support/builders';
import { createBlankPagePrinter } from '../support/pdf';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestContext, storeForm } from '../support/services';

let context, form;

beforeEach(async () => {
  context = await createTestContext({
    pdfPrinter: createBlankPagePrinter(),
    shareSheet: { shareFile: jest.fn() },
  });
  form = await storeForm(context, buildForm(buildTemplate()));
});

const openPreview = () => renderApp(context, `/form/${form.id}/pdf`);
const getViewerProps = () => screen.UNSAFE_getByType(Pdf).props;

it('generates and shows the PDF when the form has none', async () => {
  openPreview();
  await screen.findByText('Page 1 of 1');

  const { pdfDocument } = await loadFormWithPdf(context, form.id);
  expect(getViewerProps().source.uri).toContain(pdfDocument.filePath);
});

it('shows the PDF after a retry of a failed first print', async () => {
  context.pdfPrinter.printHtml.mockRejectedValueOnce(new Error('renderer crashed'));
  openPreview();

  await pressControl('Try again');

  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

it('keeps the previous PDF on screen when Regenerate fails', async () => {
  const previous = await generatePdf(context, form.id);
  context.pdfPrinter.printHtml.mockRejectedValueOnce(new Error('renderer crashed'));
  openPreview();

  await pressControl('Regenerate');

  expect(await screen.findByText("The PDF couldn't be made")).toBeOnTheScreen();
  expect(getViewerProps().source.uri).toContain(previous.filePath);
});

it('enlarges the pages with the Zoom in button', async () => {
  openPreview();
  await pressControl('Zoom in');
  expect(getViewerProps().scale).toBe(2);
});

it('shares the PDF when the viewer has failed', async () => {
  await context.billing.purchase();
  openPreview();
  await screen.findByText('Page 1 of 1');
  await act(async () => getViewerProps().onError(new Error('cannot open document')));
  await screen.findByText("The pages can't be shown here");

  await pressControl('Share');

  await waitFor(() => expect(context.shareSheet.shareFile).toHaveBeenCalledTimes(1));
});
