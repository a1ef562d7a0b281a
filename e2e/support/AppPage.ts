import { expect, type Locator, type Page } from '@playwright/test';

import { readPdfPages } from '../../dev/node/pdfText';

/** Drives the app by accessible names, as a user of a screen reader would. */
export class AppPage {
  readonly page: Page;
  private readonly phone: Locator;

  constructor(page: Page) {
    this.page = page;
    this.phone = page.getByRole('main');
  }

  getControl(name: string | RegExp, role = 'button') {
    return this.phone.getByRole(role, { name, exact: true });
  }

  /** Ignores the screens that are covered by another screen or by a sheet. */
  getText(text: string | RegExp) {
    return this.phone
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }

  getInput(label: string) {
    return this.getControl(label, 'textbox');
  }

  getOption(label: string, option: string) {
    return this.getControl(label, 'radiogroup').getByRole('radio', { name: option, exact: true });
  }

  /** A control of the simulated device, beside the phone frame. */
  getDeviceControl(label: string) {
    return this.page.getByRole('complementary').getByLabel(label);
  }

  async pressButton(name: string | RegExp) {
    await this.getControl(name).click();
  }

  async openTab(name: string) {
    await this.getControl(name, 'tab').click();
  }

  async chooseMenuItem(item: string, menuName = 'More actions') {
    await this.pressButton(menuName);
    await this.pressButton(item);
  }

  /** Waits until the database has run every queued statement. */
  async waitForWrites() {
    await expect(this.page.locator('body')).toHaveAttribute('data-is-database-busy', 'false');
  }

  /** From the Forms tab. */
  async startForm(templateName: string) {
    await this.pressButton(/^(Choose a template|New form)$/);
    await expect(this.getControl('Ready-made', 'heading')).toBeAttached();
    await this.scrollTo(this.getText(templateName));
    await this.getText(templateName).click();
    await expect(this.getText(/^Section 1 of/)).toBeVisible();
  }

  /** Scrolls down until a virtualized list has rendered `locator`. */
  async scrollTo(locator: Locator) {
    await expect(async () => {
      if ((await locator.count()) > 0) return;
      await this.phone.hover();
      await this.page.mouse.wheel(0, 400);
      expect(await locator.count()).toBeGreaterThan(0);
    }).toPass({ intervals: [100], timeout: 30_000 });
  }

  async drawSignature() {
    const { x, y, height } = await this.getControl('Signature pad', 'img').boundingBox();
    const { mouse } = this.page;
    const baseline = y + height * 0.58;
    await mouse.move(x + 50, baseline);
    await mouse.down();
    for (let step = 1; step <= 24; step += 1) {
      await mouse.move(
        x + 50 + step * 5 + Math.sin(step * 0.8) * 14,
        baseline - (1 - Math.cos(step * 0.8)) * (36 - step * 0.7)
      );
    }
    await mouse.up();
  }

  async signField(label: string) {
    await this.pressButton(new RegExp(`^${label}: (Tap to sign|Sign again)$`));
    await this.drawSignature();
    await this.pressButton('Done');
    await expect(this.getControl(`${label}: Sign again`)).toBeVisible();
  }

  async takePhotos(label: string, count = 1) {
    await this.pressButton(`${label}: Camera`);
    for (let index = 0; index < count; index += 1) await this.pressButton('Take photo');
    await this.pressButton('Done');
  }

  /** The text of each page of the PDF that the preview shows. */
  async readPreviewedPdf() {
    const bytes = await this.getControl('PDF pages', 'document').evaluate(
      async (viewer) => new Uint8Array(await (await fetch(viewer.dataset.uri)).arrayBuffer()),
      undefined,
      { timeout: 60_000 }
    );
    return (await readPdfPages(bytes)).map(({ text }) => text);
  }
}
