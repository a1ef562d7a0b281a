import { expect } from '@playwright/test';

import type { AppPage } from './AppPage';

/** Answers every required field except the odometer and the signature, and stops on the last section. */
export async function fillVehicleInspection(app: AppPage, { odometer = '', remarks = '' } = {}) {
  await app.getInput('Vehicle ID').fill('Van 12');
  await app.getInput('Odometer').fill(odometer);
  await app.getOption('Trip', 'Before trip').click();
  await app.pressButton('Next');
  await app.pressButton('Pass the rest');
  await app.pressButton('Next');
  await app.getOption('Safe to drive', 'Yes').click();
  await app.getInput('Remarks').fill(remarks);
  await app.pressButton('Next');
  await app.getInput('Driver’s name').fill('Test driver');
}

/** From the Forms tab to Form detail of a Complete form. */
export async function completeVehicleInspection(
  app: AppPage,
  { templateName = 'Vehicle inspection', remarks = '' } = {}
) {
  await app.startForm(templateName);
  await fillVehicleInspection(app, { odometer: '84210', remarks });
  await app.signField('Driver’s signature');
  await app.pressButton('Finish');
  await expect(app.getControl('Make PDF')).toBeVisible();
}
