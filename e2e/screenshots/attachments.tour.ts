import { LIMITS } from '@/lib/domain/limits';

import { test } from './support/fixtures';

async function pickLibraryPhotos(app, fieldLabel: string, photoCount: number) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(`${fieldLabel}: Library`),
  ]);
  await fileChooser.setFiles(Array(photoCount).fill('assets/icons/icon.png'));
}

test('photos and signatures', async ({ app, captureScreen }) => {
  await app.startForm('Vehicle inspection');
  await app.getDeviceControl('Camera denied').check();
  await app.pressButton('Photos: Camera');
  await captureScreen('photo-camera-denied', 'Camera access is off');
  await app.getDeviceControl('Camera denied').uncheck();

  await app.pressButton('Photos: Camera');
  await app.pressButton('Take photo');
  await captureScreen('photo-camera', '1 photo');
  await app.pressButton('Done');
  await app.getDeviceControl('Scanner unavailable').check();
  await app.pressButton('Photos: Scan');
  await captureScreen('photo-scanner-dialog', "The scanner isn't ready");
  await app.pressButton('Take photo and crop');
  await app.pressButton('Photos: photo 2');
  await captureScreen('photo-viewer', 'Photo 2 of 2');
  await app.pressButton('Done');

  await app.pressButton(/^Section 1 of/);
  await app.pressButton(/^Sign-off/);
  await app.pressButton('Driver’s signature: Tap to sign');
  await captureScreen('signature-empty', 'Clear');
  await app.drawSignature();
  await captureScreen('signature-drawn', 'Clear');
  await app.pressButton('Done');
  await app.getInput('Driver’s name').fill('Test driver');
  await captureScreen('signature-changed-after-signing', 'Sign again');
});

test('the photo limit and a missing image', async ({ app, page, captureScreen }) => {
  await app.startForm('Vehicle inspection');
  await pickLibraryPhotos(app, 'Photos', LIMITS.attachmentCount);
  await captureScreen('photo-limit-dialog', 'OK');
  await app.pressButton('OK');

  await page.evaluate(() => caches.delete('documents'));
  await page.reload();
  await captureScreen('photo-missing', 'Image missing');
});

test('a failed camera and hidden images at the limit', async ({ app, page, captureScreen }) => {
  await app.startForm('Vehicle inspection');
  await app.pressButton('Next');
  await app.getOption('Brakes', 'Fail').click();
  await app.pressButton('Brakes: Camera');
  await app.getControl('Simulated camera view', 'img').dispatchEvent('error');
  await captureScreen('photo-camera-error', 'Try again');
  await app.pressButton('Done');

  await pickLibraryPhotos(app, 'Brakes', LIMITS.attachmentCount);
  await app.pressButton('OK');
  await app.getOption('Brakes', 'Pass').click();
  await app.getOption('Steering', 'Fail').click();
  await app.pressButton('Steering: Camera');
  await captureScreen('photo-hidden-dialog', /^Remove \d+ hidden images$/);
});
