import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

import { createTaskQueue } from '@/lib/domain/concurrency';
import { AppError, wrapError } from '@/lib/domain/errors';
import type { ImageConversion } from '@/lib/domain/imageConversions';
import type { ImageProcessor } from '@/lib/ports/imaging';

import { throwWriteError } from './diskSpace';
import { deleteIfExists } from './fileStore';

// Android decodes at full size, which takes about 200 MB for 50 megapixels.
const enqueueConversion = createTaskQueue();

const FORMATS = {
  jpeg: { saveFormat: SaveFormat.JPEG, endBytes: [0xff, 0xd9] },
  png: { saveFormat: SaveFormat.PNG, endBytes: [0x60, 0x82] },
};

async function saveConvertedImage(
  sourceUri: string,
  { maxLongEdge, format, quality }: ImageConversion
): Promise<ImageResult> {
  const manipulation = ImageManipulator.manipulate(sourceUri);
  const nativeObjects: { release: () => void }[] = [manipulation];
  try {
    let image = await manipulation.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxLongEdge) {
      const size = image.width > image.height ? { width: maxLongEdge } : { height: maxLongEdge };
      image = await manipulation.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    return await image
      .saveAsync({ format: FORMATS[format].saveFormat, compress: quality })
      .catch(throwWriteError);
  } catch (error) {
    throw wrapError(error, 'imageUnreadable');
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

/** Converts the image into a temporary file, passes that file to `readFile`, and deletes it. */
async function readConvertedImage<Content>(
  sourceUri: string,
  conversion: ImageConversion,
  readFile: (file: File) => Promise<Content>
): Promise<Content & { width: number; height: number }> {
  const { uri, width, height } = await enqueueConversion(() =>
    saveConvertedImage(sourceUri, conversion)
  );
  const file = new File(uri);
  try {
    // Android reports success for an image that a full disk truncated.
    if ((await file.bytes()).slice(-2).join() !== FORMATS[conversion.format].endBytes.join()) {
      throw new AppError(
        'notEnoughSpace',
        `${conversion.format} of size=${file.size} has no end marker`
      );
    }
    return { ...(await readFile(file)), width, height };
  } finally {
    deleteIfExists(file);
  }
}

export const imageProcessor: ImageProcessor = {
  convertImage: (sourceUri, conversion) =>
    readConvertedImage(sourceUri, conversion, async (file) => ({ bytes: await file.bytes() })),
  convertToBase64: (sourceUri, conversion) =>
    readConvertedImage(sourceUri, conversion, async (file) => ({ base64: await file.base64() })),
};
