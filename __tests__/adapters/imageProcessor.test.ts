import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { randomUUID } from 'node:crypto';

import { imageProcessor } from '@/lib/adapters/imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0x00, 0xff, 0xd9]);

const convertPhoto = () =>
  imageProcessor.convertImage('file:///photo.heic', {
    maxLongEdge: 2000,
    format: 'jpeg',
    quality: 0.8,
  });

function mockManipulator({ width = 800, height = 600, savedBytes = JPEG_BYTES } = {}) {
  const outputDirectory = Paths.cache.createDirectory(randomUUID());
  const image = {
    width,
    height,
    release: jest.fn(),
    async saveAsync() {
      const savedFile = new File(outputDirectory, `${randomUUID()}.jpg`);
      savedFile.write(savedBytes);
      return { uri: savedFile.uri, width, height };
    },
  };
  const manipulation = {
    renderAsync: jest.fn().mockResolvedValue(image),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReset().mockReturnValue(manipulation);
  return { manipulation, outputDirectory };
}

it('returns the bytes and size of the saved image', async () => {
  mockManipulator();
  expect(await convertPhoto()).toEqual({ bytes: JPEG_BYTES, width: 800, height: 600 });
});

it.each([
  [4000, 3000, { width: 2000 }],
  [3000, 4000, { height: 2000 }],
])('resizes %i x %i by its long edge only', async (width, height, expectedSize) => {
  const { manipulation } = mockManipulator({ width, height });
  await convertPhoto();
  expect(manipulation.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not upscale a small image', async () => {
  const { manipulation } = mockManipulator();
  await convertPhoto();
  expect(manipulation.resize).not.toHaveBeenCalled();
});

it('deletes the saved file', async () => {
  const { outputDirectory } = mockManipulator();
  await convertPhoto();
  expect(outputDirectory.list()).toEqual([]);
});

it('reports a truncated image as a full disk', async () => {
  mockManipulator({ savedBytes: JPEG_BYTES.slice(0, 3) });
  await expect(convertPhoto()).rejects.toMatchObject({ code: 'notEnoughSpace' });
});

it('reports a decoding error as an unreadable image', async () => {
  const { manipulation } = mockManipulator();
  manipulation.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));
  await expect(convertPhoto()).rejects.toMatchObject({ code: 'imageUnreadable' });
});

it('releases one image before it decodes the next', async () => {
  const { manipulation } = mockManipulator();
  await Promise.all([convertPhoto(), convertPhoto()]);
  const [firstReleaseOrder] = manipulation.release.mock.invocationCallOrder;
  const [, secondDecodeOrder] = ImageManipulator.manipulate.mock.invocationCallOrder;
  expect(firstReleaseOrder).toBeLessThan(secondDecodeOrder);
});
