import { requireNodeModule } from '@/dev/node/requireNodeModule';
import { loadForm } from '@/lib/services/forms';
import { createFormWriter } from '@/lib/services/formWriter';
import { attachImages } from '@/lib/services/imageCapture';
import { storeImage } from '@/lib/services/images';
import { runSystemPicker } from '@/lib/services/pendingImages';
import { startServices } from '@/lib/services/startup';
import { FormSession } from '@/store/formSession';

import { answerField, buildField, buildForm, buildTemplate } from '../../support/builders';
import {
  createSourceImage,
  createTestContext,
  listStoredFiles,
  storeForm,
  storeTestImage,
} from '../../support/services';

const sharp = requireNodeModule('sharp');

const site = buildField();
const photo = buildField({ type: 'photo' });
const target = { fieldId: photo.id, rowId: null, kind: 'photo' };
const form = answerField(buildForm(buildTemplate({ fields: [site, photo] })), site, 'Depot');

let context;
let session;
beforeEach(async () => {
  context = await createTestContext();
  await storeForm(context, form);
  session = new FormSession(context, form, createFormWriter(context, form));
});

const readMetadata = async ({ filePath }) =>
  sharp(Buffer.from(await context.documentFiles.readFile(filePath))).metadata();

it('stores a rotated 4000×3000 JPEG with GPS tags upright, at 1500×2000 and without tags', async () => {
  const jpeg = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: 'gray' },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  await context.cacheFiles.writeFile('source.jpg', jpeg);

  const metadata = await readMetadata(
    await storeImage(context, context.cacheFiles.getUri('source.jpg'), 'photo')
  );

  expect(metadata).toMatchObject({ format: 'jpeg', width: 1500, height: 2000 });
  expect(metadata.exif).toBeUndefined();
});

it('does not enlarge a small photo', async () => {
  expect(await storeTestImage(context, { width: 400, height: 300 })).toMatchObject({
    width: 400,
    height: 300,
  });
});

it.each(['signature', 'logo'])('keeps the transparency of a %s', async (kind) => {
  expect(
    await readMetadata(await storeTestImage(context, { kind, color: 'transparent' }))
  ).toMatchObject({ format: 'png', hasAlpha: true });
});

it('stores the first 20 of 22 images and reports 2 as skipped', async () => {
  const sourceUris = await Promise.all(
    Array.from({ length: 22 }, () => createSourceImage(context, { width: 8, height: 8 }))
  );

  expect(await attachImages(context, session, target, sourceUris)).toBe(2);
  expect(await listStoredFiles(context)).toHaveLength(20);
});

it('deletes the source images even if one is unreadable', async () => {
  await context.cacheFiles.writeFile('broken.jpg', new Uint8Array(3));
  const sourceUris = [context.cacheFiles.getUri('broken.jpg'), await createSourceImage(context)];

  await expect(attachImages(context, session, target, sourceUris)).rejects.toMatchObject({
    code: 'imageUnreadable',
  });
  expect(await context.cacheFiles.listFiles('.')).toEqual([]);
});

it('stores the images after an unreadable one', async () => {
  const sourceUris = [context.cacheFiles.getUri('missing.jpg'), await createSourceImage(context)];

  await attachImages(context, session, target, sourceUris).catch(() => undefined);

  expect(session.getForm().content.attachments).toHaveLength(1);
});

it('discards an image whose row was removed during its conversion', async () => {
  await attachImages(context, session, { ...target, rowId: context.createId() }, [
    await createSourceImage(context),
  ]);

  expect(session.getForm().content.attachments).toEqual([]);
  expect(await listStoredFiles(context)).toEqual([]);
});

it('finishes only after the image of a pending picker is stored', async () => {
  void session
    .runTask(async () => [await createSourceImage(context)])
    .then((sourceUris) =>
      session.runTask(() => attachImages(context, session, target, sourceUris))
    );

  await session.finish();

  expect(await loadForm(context, form.id)).toMatchObject({
    status: 'complete',
    content: { attachments: [target] },
  });
});

describe('when the process ends while a picker is open', () => {
  const openPicker = () =>
    new Promise(
      (resolve) => void runSystemPicker(context, form.id, target, () => new Promise(resolve))
    );

  it('keeps the draft and its answers', async () => {
    await openPicker();
    expect(await loadForm(await startServices(context), form.id)).toEqual(form);
  });

  it("attaches the picker's result at the next launch", async () => {
    await openPicker();
    context.imageSources.takePendingImages = async () => [await createSourceImage(context)];

    const { content } = await loadForm(await startServices(context), form.id);

    expect(content.attachments).toMatchObject([target]);
  });
});
