import type { AppPage } from './support/AppPage';
import { EditorPage } from './support/EditorPage';
import { expect, test } from './support/fixtures';
import { listAxeViolations, listLayoutProblems, waitForStableLayout } from './support/screenChecks';

test.use({ viewport: { width: 360, height: 720 } });

async function expectAccessibleScreen(app: AppPage, expectedText: string) {
  await expect(app.getText(expectedText)).toBeVisible();
  await waitForStableLayout(app.page);
  expect.soft(await listAxeViolations(app.page), expectedText).toEqual([]);
  expect.soft(await listLayoutProblems(app.page), expectedText).toEqual([]);
}

test('the form screens pass axe and the layout checks at 360 dp', async ({ app }) => {
  await app.startForm('Vehicle inspection');
  await expectAccessibleScreen(app, 'Before trip');
  await app.pressButton('Finish');
  await expectAccessibleScreen(app, 'Keep as draft');
  await app.pressButton('Close');
  await app.chooseMenuItem('Details');
  await expectAccessibleScreen(app, 'No PDF yet');
  await app.pressButton('Share PDF');
  await expectAccessibleScreen(app, 'Monthly plan');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await expectAccessibleScreen(app, 'New form');
});

test('Settings and the template screens pass axe and the layout checks at 360 dp', async ({
  app,
}) => {
  await app.openTab('Settings');
  await expectAccessibleScreen(app, 'No backup yet');
  await app.openTab('Templates');
  await expectAccessibleScreen(app, 'Ready-made');
  await new EditorPage(app).copyToEdit('Vehicle inspection');
  await expectAccessibleScreen(app, 'Add section');
});
