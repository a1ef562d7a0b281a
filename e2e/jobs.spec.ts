import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

async function fillInputs(app: AppPage, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) await app.getInput(label).fill(value);
}

async function signAndReadPdf(app: AppPage, signatureLabel: string) {
  await app.signField(signatureLabel);
  await app.pressButton('Finish');
  await app.pressButton('Make PDF');
  return (await app.readPreviewedPdf()).join(' ');
}

test("a driver's inspection records a failed brake", async ({ app }) => {
  await app.startForm('Vehicle inspection');
  await fillInputs(app, { 'Vehicle ID': 'Van 12', Odometer: '84210' });
  await app.getOption('Trip', 'Before trip').click();
  await app.pressButton('Next');
  await app.getOption('Brakes', 'Fail').click();
  await fillInputs(app, { 'Brakes: note': 'Pedal sinks to the floor.' });
  await app.takePhotos('Brakes');
  await app.pressButton('Brakes: photo 1');
  await fillInputs(app, { Caption: 'Fluid under the axle' });
  await app.pressButton('Done');
  await app.pressButton('Pass the rest');
  await app.pressButton('Next');
  await app.getOption('Safe to drive', 'No').click();
  await fillInputs(app, { 'Defects reported to': 'Workshop' });
  await app.pressButton('Next');
  await fillInputs(app, { 'Driver’s name': 'Test driver' });

  const text = await signAndReadPdf(app, 'Driver’s signature');

  expect(text).toMatch(
    /10 of 11 passed \(91%\).*1 flagged item.*Brakes.*Pedal sinks to the floor\..*Fluid under the axle/
  );
});

test('an incident report asks about an injury only when someone was hurt', async ({ app }) => {
  await app.startForm('Incident report');
  await fillInputs(app, { Location: 'Loading bay', 'What happened': 'A pallet tipped over.' });
  await app.getOption('Type of incident', 'Injury or illness').click();
  await expect(app.getText('Section 1 of 3')).toBeVisible();
  await app.getOption('Was anyone hurt?', 'Yes').click();
  await app.getOption('Were there witnesses?', 'No').click();
  await app.pressButton('Next');
  await fillInputs(app, { 'Name of person': 'Test worker', Injury: 'Bruised foot' });
  await app.getOption('Treatment', 'First aid').click();
  await app.pressButton('Next');
  await fillInputs(app, { 'Action taken right away': 'Cordoned off the bay.' });
  await app.pressButton(/^Section 3 of 4/);
  await app.pressButton(/^Sign-off/);
  await fillInputs(app, { 'Reported by': 'Test reporter' });

  const text = await signAndReadPdf(app, 'Reporter’s signature');

  expect(text).toContain('Bruised foot');
  expect(text).not.toMatch(/Treated at|Name of witness/);
});

test('a move-in report repeats a room', async ({ app }) => {
  await app.startForm('Property condition');
  await fillInputs(app, { 'Property address': '14 Alder Road', 'Inspected by': 'Test inspector' });
  await app.getOption('Inspection type', 'Move-in').click();
  await app.pressButton('Next');
  await fillInputs(app, { Room: 'Kitchen' });
  await app.pressButton('Add row');
  await expect(app.getInput('Room')).toBeEmpty();
  await fillInputs(app, { Room: 'Bedroom' });
  await app.pressButton('Finish');
  await app.pressButton('Floor Rooms · Row 1 · Kitchen');
  await app.getOption('Floor', 'Fail').click();
  await app.pressButton('Pass the rest');
  await app.pressButton('Next');
  await app.pressButton('Pass the rest');
  await app.pressButton('Next');

  const text = await signAndReadPdf(app, 'Inspector’s signature');

  expect(text).toMatch(/Room Kitchen.*Floor Fail.*Room Bedroom.*Floor Pass/);
});

test('a repair order totals its line items', async ({ app }) => {
  await app.startForm('Work order');
  await fillInputs(app, { Customer: 'Harbor Café', 'Work carried out': 'Replaced the pump.' });
  await app.pressButton('Next');
  await fillInputs(app, { Item: 'Circulation pump', Quantity: '1', 'Unit price': '164' });
  await app.chooseMenuItem('Duplicate', 'Row 1 actions');
  await expect(app.getControl(/^Row 1 Circulation pump/)).toBeVisible();
  await fillInputs(app, { Item: 'Labor', Quantity: '1,5', 'Unit price': '85.55' });
  await app.pressButton('Next');
  await fillInputs(app, { 'Tax rate': '8' });
  await app.pressButton('Next');
  await app.getOption('Job status', 'Finished').click();
  await fillInputs(app, { Technician: 'Test technician' });

  const text = await signAndReadPdf(app, 'Technician’s signature');

  expect(text).toMatch(
    /WO-0001.*Labor 1\.5 85\.55 128\.33.*Subtotal 292\.33.*Tax 23\.39 Total 315\.72/
  );
});

test('a cooling log accepts and flags an unsafe reading', async ({ app }) => {
  await app.startForm('Temperature log');
  await fillInputs(app, { Location: 'Main kitchen' });
  await app.getOption('Unit', '°F').click();
  await app.getControl('Food cooling', 'checkbox').click();
  await app.pressButton('Next');
  await fillInputs(app, { Food: 'Soup', 'After 2 hours (°F)': '68', 'After 6 hours (°F)': '48' });
  await expect(app.getText('Expected 41 or less')).toBeVisible();
  await app.pressButton('Next');
  await fillInputs(app, { 'Checked by': 'Test cook' });

  const text = await signAndReadPdf(app, 'Signature');

  expect(text).toMatch(/1 flagged item.*After 6 hours.*48 °F/);
});
