import { expect } from '@playwright/test';

import type { AppPage } from './AppPage';

const HANDLE_PREFIX = 'drag-handle:';

/** Drives the template editor. */
export class EditorPage {
  private readonly app: AppPage;

  constructor(app: AppPage) {
    this.app = app;
  }

  /** Opens the Fields tab of a new template. */
  async startBlank(templateName: string) {
    await this.app.openTab('Templates');
    await this.app.pressButton('New blank');
    await this.rename(templateName);
  }

  async copyToEdit(templateName: string) {
    await this.app.openTab('Templates');
    await this.app.chooseMenuItem('Copy to edit', `${templateName} actions`);
  }

  async rename(templateName: string) {
    await this.app.openTab('Details');
    await this.app.getInput('Template name').fill(templateName);
    await this.app.openTab('Fields');
  }

  async chooseLogo(imagePath: string) {
    await this.app.openTab('Header and footer');
    const fileChooser = this.app.page.waitForEvent('filechooser');
    await this.app.pressButton('Choose logo');
    await (await fileChooser).setFiles(imagePath);
    await expect(this.app.getControl('Remove logo')).toBeVisible();
  }

  /** Leaves the Add section sheet open. */
  async startSection(title: string) {
    await this.app.pressButton('Add section');
    await this.app.getInput('Section title').fill(title);
  }

  /** Leaves the Add field sheet open. */
  async startField(sectionTitle: string, typeName: string, label: string) {
    await this.app.pressButton(`Add field to ${sectionTitle}`);
    await this.app.pressButton(typeName);
    await this.app.getInput('Label').fill(label);
  }

  /** From a template without fields to the review of the pasted lines. */
  async pasteList(lines: string[]) {
    await this.app.pressButton('Paste a list');
    await this.app.getInput('Questions').fill(lines.join('\n'));
    await this.app.pressButton('Next');
  }

  async addList(lines: string[]) {
    await this.pasteList(lines);
    await this.app.pressButton(/^Add \d+ field/);
  }

  /** Drags the row `name` by its handle onto the row `targetName`. */
  async dragRow(name: string, targetName: string) {
    const { page } = this.app;
    const handle = page.getByTestId(HANDLE_PREFIX + name);
    await handle.hover();
    const { x, y, width, height } = await page
      .getByTestId(HANDLE_PREFIX + targetName)
      .boundingBox();
    await page.mouse.down();
    // The list stops taking pointer events once the drag has begun.
    await expect(handle).toHaveCSS('pointer-events', 'none');
    await page.mouse.move(x + width / 2, y + height / 2, { steps: 25 });
    await page.mouse.up();
  }

  /** The section titles and field labels that are rendered, in order. */
  async listRowNames() {
    const testIds = await this.app.page
      .getByTestId(new RegExp(`^${HANDLE_PREFIX}`))
      .evaluateAll((handles) => handles.map((handle) => handle.dataset.testid));
    return testIds.map((testId) => testId.slice(HANDLE_PREFIX.length));
  }

  async save() {
    await this.app.pressButton('Save');
    await expect(this.app.getControl('My templates', 'heading')).toBeVisible();
  }
}
