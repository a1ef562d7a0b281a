import { test } from './support/fixtures';

test('Templates tab', async ({ app, captureScreen }) => {
  await app.openTab('Templates');
  await captureScreen('templates-empty', 'Start blank');
  await app.getText('Work order').click();
  await captureScreen('templates-ready-made', 'Use template');
  await app.pressButton('Back');

  await app.chooseMenuItem('Copy', 'Work order actions');
  await captureScreen('templates-full', 'Work order (copy)');
  await app.pressButton('Work order (copy) actions');
  await captureScreen('templates-menu', 'Export answers');
  await app.pressButton('Delete');
  await captureScreen('templates-delete-dialog', 'Cancel');
  await app.pressButton('Cancel');

  await app.chooseMenuItem('Export answers', 'Work order actions');
  await captureScreen('templates-no-answers-dialog', 'No answers to export yet');
});
