import { setCaption } from '@/lib/domain/form/attachments';

import {
  answerField,
  attachImage,
  buildField,
  buildForm,
  buildTemplate,
} from '../../support/builders';
import {
  createPrintContext,
  getTextBox,
  PAGE_SIZES,
  printForm,
  readPdfImages,
} from '../../support/pdf';
import { storeTestImage } from '../../support/services';

const POINTS_PER_INCH = 72;

describe.each(PAGE_SIZES)('images on %s', (pageSize) => {
  let pdf, images, logo, landscapePhoto, portraitPhoto, thirdPhoto, scan, receiptScan, signatures;

  beforeAll(async () => {
    const context = await createPrintContext();
    const types = ['text', 'photo', 'photo', 'signature', 'signature'];
    const fields = types.map((type) => buildField({ type }));
    const [textField, photoField, scanField, firstSignature, secondSignature] = fields;
    const storedLogo = await storeTestImage(context, { kind: 'logo', width: 600, height: 100 });
    const header = { title: '', subtitle: '', logoPath: storedLogo.filePath };
    let form = buildForm(buildTemplate({ fields, header }));
    async function addImage(field, kind, width, height) {
      form = attachImage(form, field, {
        kind,
        ...(await storeTestImage(context, { kind, width, height })),
      });
    }
    await addImage(photoField, 'photo', 2000, 1500);
    await addImage(photoField, 'photo', 1500, 2000);
    await addImage(photoField, 'photo', 2000, 500);
    form = {
      ...form,
      content: setCaption(form.content, form.content.attachments[1].id, '<i>Dent'),
    };
    await addImage(scanField, 'scan', 2000, 1400);
    await addImage(scanField, 'scan', 500, 2000);
    await addImage(firstSignature, 'signature', 1000, 100);
    form = answerField(form, textField, 'Typed between the signatures');
    await addImage(secondSignature, 'signature', 400, 300);
    pdf = await printForm(context, form, { pageSize });
    images = await readPdfImages(pdf.bytes);
    [logo, landscapePhoto, portraitPhoto, thirdPhoto, scan, receiptScan, ...signatures] = images;
  });

  it('prints each image once, with its aspect ratio', () => {
    const distortions = images.map(
      (image) => image.width / image.height / (image.pixelWidth / image.pixelHeight)
    );
    expect(distortions).toEqual(Array(8).fill(expect.closeTo(1, 1)));
  });

  it('prints the logo at the top right of page 1', () => {
    expect(logo.pageIndex).toBe(0);
    expect(logo.left).toBeGreaterThan(pdf.pages[0].width / 2);
  });

  it('prints photos two to a row', () => {
    expect(portraitPhoto.left).toBeGreaterThan(landscapePhoto.left + landscapePhoto.width);
    expect(thirdPhoto.left).toBeCloseTo(landscapePhoto.left);
  });

  it('numbers photos and prints their captions', () => {
    expect(pdf.text).toContain('Photo 1 Photo 2 · <i>Dent Photo 3');
  });

  it('reduces photos to between 200 and 300 ppi', () => {
    for (const { pixelWidth, width } of [landscapePhoto, portraitPhoto, thirdPhoto]) {
      expect((pixelWidth / width) * POINTS_PER_INCH).toBeGreaterThan(200);
      expect((pixelWidth / width) * POINTS_PER_INCH).toBeLessThan(300);
    }
  });

  it('prints a scan at full width with all its pixels', () => {
    expect(scan.width).toBeGreaterThan(500);
    expect(scan.pixelWidth).toBe(2000);
  });

  it('fits a tall scan and its caption on one page', () => {
    const caption = getTextBox(pdf.pages, 'Scan 2');
    expect(caption.pageIndex).toBe(receiptScan.pageIndex);
    expect(caption.baseline).toBeGreaterThan(receiptScan.bottom);
  });

  it('prints signatures side by side', () => {
    expect(Math.abs(signatures[1].bottom - signatures[0].bottom)).toBeLessThan(1);
    expect(signatures[1].left).toBeGreaterThan(signatures[0].left + signatures[0].width);
  });

  it('marks only the signature that an edit followed', () => {
    const signedText = 'Field Signed 8 Jan 2027, 09:41';
    expect(pdf.text).toContain(`${signedText} Changed after signing ${signedText} Draft`);
  });
});

it('keeps the transparency of a signature, so that the white page shows through', async () => {
  const context = await createPrintContext();
  const field = buildField({ type: 'signature' });
  const image = await storeTestImage(context, { kind: 'signature', color: '#00000010' });

  const { bytes } = await printForm(
    context,
    attachImage(buildForm(buildTemplate({ fields: [field] })), field, image)
  );

  expect(
    Buffer.from(bytes)
      .toString('latin1')
      .match(/\/SMask \d/g)
  ).toHaveLength(1);
});

describe('images that are not printed', () => {
  let pdf;
  beforeAll(async () => {
    const context = await createPrintContext();
    const fields = ['photo', 'passFail', 'signature'].map((type) => buildField({ type }));
    const [photoField, check, signatureField] = fields;
    await context.documentFiles.writeFile('images/damaged.jpg', new Uint8Array([1, 2, 3]));
    const header = { title: '', subtitle: '', logoPath: 'images/"><b>missing.png' };
    let form = attachImage(buildForm(buildTemplate({ fields, header })), photoField);
    form = attachImage(form, photoField, { filePath: 'images/damaged.jpg' });
    form = attachImage(answerField(form, check, 'fail'), check, await storeTestImage(context));
    form = attachImage(answerField(form, check, 'pass'), signatureField);
    pdf = await printForm(context, form);
  });

  it.each([
    ['a missing logo', 'Logo not available'],
    ['a missing photo', 'Image not available Photo 1'],
    ['an unreadable photo', 'Image not available Photo 2'],
    ['a missing signature', 'Signature not available'],
  ])('labels the placeholder of %s', (_description, expectedText) => {
    expect(pdf.text).toContain(expectedText);
  });

  it('leaves out the photo of a Fail that became a Pass', async () => {
    expect(await readPdfImages(pdf.bytes)).toEqual([]);
  });
});
