import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { replacePdfDocument } from '@/lib/database/pdfRepository';
import { recordError } from '@/lib/services/diagnostics';
import { writeNewFile } from '@/lib/services/storedFiles';

import { buildForm, buildTemplate } from '../support/builders';
import { pressControl, renderApp } from '../support/renderApp';
import { storeForm } from '../support/services';
import { createSharingFixture } from '../support/sharing';

/** Opens Form detail of a form that has a current PDF. */
async function renderFormDetail(context) {
  const { id, updatedAt } = await storeForm(context, buildForm(buildTemplate()));
  const filePath = await writeNewFile(context, 'pdf', new TextEncoder().encode('%PDF-'));
  await context.database.write((connection) =>
    replacePdfDocument(connection, {
      id: context.createId(),
      formId: id,
      filePath,
      pageSize: 'A4',
      authorName: '',
      pageCount: 1,
      createdAt: updatedAt,
      sourceUpdatedAt: updatedAt,
    })
  );
  renderApp(context, `/form/${id}`);
}

async function subscribeFromFormDetail(context) {
  await renderFormDetail(context);
  await pressControl('Share PDF');
  await screen.findByText('7-day free trial');
  await pressControl('Subscribe');
}

it('shares once after a double tap', async () => {
  const { context, billing, sharedFiles } = await createSharingFixture();
  billing.setMode('normal');
  await renderFormDetail(context);
  const button = await screen.findByRole('button', { name: 'Share PDF' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByRole('button', { name: 'Share PDF', busy: false });
  expect(sharedFiles).toHaveLength(1);
});

describe('Paywall', () => {
  it('resumes the share after a failed purchase is retried', async () => {
    const { context, billing, sharedFiles } = await createSharingFixture();
    billing.setPurchaseOutcome('failed');
    await subscribeFromFormDetail(context);
    await screen.findByText("The store didn't respond");

    billing.setPurchaseOutcome('approved');
    await pressControl('Try again');

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
  });

  it('shares only once a pending purchase is approved', async () => {
    const { context, billing, sharedFiles } = await createSharingFixture();
    billing.setPurchaseOutcome('pending');
    await subscribeFromFormDetail(context);
    await screen.findByText('Awaiting approval');
    expect(sharedFiles).toEqual([]);

    billing.setMode('trial');
    await pressControl('Check again');

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
  });

  it('disables Subscribe while offline and loads the price on retry', async () => {
    const { context, conditions } = await createSharingFixture();
    conditions.isOnline = false;
    renderApp(context, '/paywall');
    await screen.findByText("You're offline");
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();

    conditions.isOnline = true;
    await pressControl('Try again');

    expect(await screen.findByText('$4.99 a month')).toBeOnTheScreen();
  });

  it('launches into its loading state while the store has not answered', async () => {
    const { context, billing } = await createSharingFixture();
    jest.spyOn(billing, 'getStatus').mockReturnValue(new Promise(() => undefined));
    jest.spyOn(billing, 'getOffer').mockReturnValue(new Promise(() => undefined));
    renderApp(context, '/paywall');
    expect(await screen.findByText('Getting the price from the store…')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    const { context } = await createSharingFixture();
    renderApp(context, '/paywall');
    await pressControl('Restore purchases');
    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('shows the renewal date that the launch refresh found', async () => {
    const { context, billing } = await createSharingFixture();
    billing.setMode('normal');
    renderApp(context, '/settings');
    expect(await screen.findByText('Renews 8 Feb 2027')).toBeOnTheScreen();
  });

  it("opens the store's page from Manage subscription", async () => {
    const { context, billing } = await createSharingFixture();
    const openUrl = jest.fn(async () => undefined);
    renderApp({ ...context, openUrl }, '/settings');
    await pressControl('Manage subscription');
    expect(openUrl).toHaveBeenCalledWith(billing.manageUrl());
  });

  it('sends the error log without a subscription', async () => {
    const { context, sharedFiles } = await createSharingFixture();
    await recordError(context, 'generatePdf', new Error());
    renderApp(context, '/settings');

    await pressControl('Error log');
    await pressControl('Send log');

    await waitFor(() =>
      expect(sharedFiles).toMatchObject([{ fileName: 'Fieldquill error log.txt' }])
    );
  });
});
